import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/state/appContext';
import { contentColumn, spacing } from '@/theme/tokens';

import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';

import { navigateBack } from './navigateBack';

export interface ScreenHeaderProps {
  title: string;
  /** A tab has a large title, no back button, and the tab bar below it. */
  isTab?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, actions }: ScreenHeaderProps) {
  const { t } = useLocalizer();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />}
      <Text
        role="heading"
        aria-level={1}
        variant={isTab ? 'largeTitle' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  tabHeader: { paddingLeft: spacing.lg, paddingTop: spacing.sm },
  title: { flex: 1 },
});
