import { Redirect } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { InfoRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { BrandMark } from '@/components/text/BrandMark';
import { Text } from '@/components/text/Text';
import { useLocalizer } from '@/state/appContext';
import { useSettings, useUpdateSettings } from '@/state/useSettings';
import { spacing } from '@/theme/tokens';

import { CurrencyRow, LanguageRow } from '../settings/PreferenceRows';

import { OnboardingSignIn } from './OnboardingSignIn';

const FEATURES = [
  { key: 'price', icon: 'pricetag-outline' },
  { key: 'compare', icon: 'podium-outline' },
  { key: 'history', icon: 'document-text-outline' },
] as const;

export function OnboardingScreen() {
  const { t } = useLocalizer();
  const { isOnboarded } = useSettings();
  const updateSettings = useUpdateSettings();
  if (isOnboarded) return <Redirect href="/" />;

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('onboarding.start')}
            onPress={() => updateSettings({ isOnboarded: true })}
          />
          <OnboardingSignIn />
        </>
      }
    >
      <View style={styles.brand}>
        <BrandMark size={88} />
        <Text role="heading" aria-level={1} variant="result">
          Sobra
        </Text>
        <Text variant="field" tone="secondary" align="center">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <View style={styles.features}>
        {FEATURES.map(({ key, icon }) => (
          <InfoRow
            key={key}
            icon={icon}
            title={t(`onboarding.features.${key}.title`)}
            subtitle={t(`onboarding.features.${key}.detail`)}
          />
        ))}
      </View>
      <RowGroup>
        <CurrencyRow />
        <LanguageRow />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
  features: { paddingHorizontal: spacing.lg },
});
