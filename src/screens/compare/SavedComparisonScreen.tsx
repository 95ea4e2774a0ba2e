import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { MissingRecordScreen } from '@/components/history/MissingRecordScreen';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { ValueRow } from '@/components/layout/ValueRow';
import { listComparisonGroup } from '@/db/calculationRepository';
import { restoreComparisonRows } from '@/logic/comparison/savedComparison';
import { useDatabase, useLocalizer } from '@/state/appContext';

import { ComparisonHeading } from './ComparisonHeading';
import { ComparisonResults } from './ComparisonResults';

export function SavedComparisonScreen() {
  const { t, formatDate, formatMoney } = useLocalizer();
  const database = useDatabase();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const {
    data: calculations = [],
    status,
    refetch,
  } = useQuery({
    queryKey: ['calculations', 'comparisonGroup', groupId],
    queryFn: () => listComparisonGroup(database, groupId),
  });

  const [calculation] = calculations;
  if (!calculation) {
    return (
      <MissingRecordScreen
        title={t('compare.savedTitle')}
        status={status}
        onRetry={() => void refetch()}
      />
    );
  }

  const { productName, createdAt, resultPrice, currency, overweightPlatforms } = calculation;
  return (
    <Screen
      title={t('compare.savedTitle')}
      footer={
        <Button
          icon="share-outline"
          label={t('common.export')}
          onPress={() =>
            router.push({ pathname: '/export', params: { comparisonGroupId: groupId } })
          }
        />
      }
    >
      <ComparisonHeading title={productName} inputs={calculation} />
      <Card>
        <ValueRow
          isStrong
          tone="blue"
          label={t('compare.sharedPrice')}
          value={formatMoney(resultPrice, currency)}
        />
        <ValueRow label={t('compare.savedOn')} value={formatDate(createdAt, 'PPp')} />
      </Card>
      <ComparisonResults
        comparison={{ sharedPrice: resultPrice, rows: restoreComparisonRows(calculations) }}
        currency={currency}
        overweightPlatforms={overweightPlatforms}
      />
    </Screen>
  );
}
