import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { navigateBack } from '../layout/navigateBack';

import { EmptyState } from './EmptyState';

export function LoadingState() {
  const { t } = useLocalizer();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.text.secondary}
      style={styles.loading}
    />
  );
}

export function ReadErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon="alert-circle-outline"
      accent="red"
      title={t('common.readFailed.title')}
      message={t('common.readFailed.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** For a link to a record or a route that does not exist. */
export function NotFoundState() {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: navigateBack }}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: spacing.xxl } });
