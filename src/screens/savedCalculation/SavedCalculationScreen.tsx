import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/history/MissingRecordScreen';
import { useLocalizer } from '@/state/appContext';
import { useCalculationQuery } from '@/state/useCalculationQuery';

import { SavedCalculation } from './SavedCalculation';

export function SavedCalculationScreen() {
  const { t } = useLocalizer();
  const { data: calculation, status, refetch } = useCalculationQuery(useLocalSearchParams().id);
  if (calculation) return <SavedCalculation calculation={calculation} />;
  return (
    <MissingRecordScreen
      title={t('product.saved.title')}
      status={status}
      onRetry={() => void refetch()}
    />
  );
}
