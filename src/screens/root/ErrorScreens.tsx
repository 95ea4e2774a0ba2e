import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { reportError } from '@/services/crashReporter';
import { useLocalizer, useServices } from '@/state/appContext';
import type { StartupFailure } from '@/state/loadApp';
import { usePalette } from '@/theme/usePalette';

interface ErrorPageProps {
  failure: StartupFailure | 'render';
  onRetry: () => void;
}

/** Does not use Screen, because the navigator may not be mounted. */
export function ErrorPage({ failure, onRetry }: ErrorPageProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: palette.page }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="alert-circle-outline"
        accent="red"
        title={t(`common.failures.${failure}.title`)}
        message={t(`common.failures.${failure}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  useEffect(() => reportError(crashReporter, 'render', error), [crashReporter, error]);
  return <ErrorPage failure="render" onRetry={() => void retry()} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
