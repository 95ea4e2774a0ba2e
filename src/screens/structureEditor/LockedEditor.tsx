import { router } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useLocalizer } from '@/state/appContext';

export function LockedEditor() {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('structures.locked.editorTitle')}
      message={t('structures.locked.message')}
      action={{
        label: t('premium.upgrade'),
        onPress: () => router.navigate({ pathname: '/paywall', params: { next: 'back' } }),
      }}
    />
  );
}
