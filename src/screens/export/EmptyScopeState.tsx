import { router } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import type { ReportScope } from '@/logic/reportScope';
import { useLocalizer } from '@/state/appContext';

interface EmptyScopeStateProps {
  scope: ReportScope;
  onSelectAllDates: () => void;
}

export function EmptyScopeState({ scope, onSelectAllDates }: EmptyScopeStateProps) {
  const { t } = useLocalizer();
  const isHistoryEmpty = scope.kind === 'period' && scope.range === null;
  const key = isHistoryEmpty ? 'noHistory' : 'noMatch';
  return (
    <EmptyState
      icon={isHistoryEmpty ? 'document-outline' : 'calendar-outline'}
      title={t(`exportScreen.${key}.title`)}
      message={t(`exportScreen.${key}.message`)}
      action={{
        label: t(`exportScreen.${key}.action`),
        onPress: isHistoryEmpty ? () => router.dismissTo('/') : onSelectAllDates,
      }}
    />
  );
}
