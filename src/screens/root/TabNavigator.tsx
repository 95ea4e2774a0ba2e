import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';
import { contentColumn, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const TABS = [
  { route: 'index', label: 'calculator', icon: 'calculator' },
  { route: 'platforms', label: 'platforms', icon: 'storefront' },
  { route: 'structures', label: 'structures', icon: 'layers' },
  { route: 'history', label: 'history', icon: 'time' },
  { route: 'settings', label: 'settings', icon: 'settings' },
] as const;

/** Tabs take the width of their labels, which the default bar would clip on a narrow phone. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const activeRoute = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderTopColor: palette.separator,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const isActive = route === activeRoute;
          const tone = isActive ? 'blue' : 'secondary';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.1}>
                {t(`common.tabs.${label}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator() {
  const { isOnboarded } = useSettings();
  if (!isOnboarded) return <Redirect href="/onboarding" />;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
