import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { LoadingState, NotFoundState, ReadErrorState } from '@/components/feedback/QueryStates';
import { Screen } from '@/components/layout/Screen';
import { findNewestInScope } from '@/db/reportRepository';
import { parseReportScope } from '@/logic/reportScope';
import { useDatabase, useLocalizer } from '@/state/appContext';

import { ExportForm } from './ExportForm';

export function ExportScreen() {
  const { t } = useLocalizer();
  const database = useDatabase();
  const scope = parseReportScope(useLocalSearchParams());
  const subjectQuery = useQuery({
    queryKey: ['calculations', 'exportSubject', scope],
    queryFn:
      scope && scope.kind !== 'period' ? () => findNewestInScope(database, scope) : skipToken,
  });
  const subject = subjectQuery.data ?? null;

  if (scope && (scope.kind === 'period' || subject)) {
    return <ExportForm key={JSON.stringify(scope)} initialSelection={{ scope, subject }} />;
  }
  return (
    <Screen title={t('common.export')}>
      {subjectQuery.isLoading && <LoadingState />}
      {subjectQuery.isError && <ReadErrorState onRetry={() => void subjectQuery.refetch()} />}
      {(!scope || subjectQuery.isSuccess) && <NotFoundState />}
    </Screen>
  );
}
