import { useLocalSearchParams } from 'expo-router';

import { Notice } from '@/components/feedback/Notice';
import { MissingRecordScreen } from '@/components/history/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { useLocalizer } from '@/state/appContext';
import { useCalculationQuery } from '@/state/useCalculationQuery';

import { LineTable } from './LineTable';
import { ProfitSteps } from './ProfitSteps';
import { SideCard } from './SideCard';

export function SideBySideScreen() {
  const { t } = useLocalizer();
  const { firstId, secondId } = useLocalSearchParams();
  const firstQuery = useCalculationQuery(firstId);
  const secondQuery = useCalculationQuery(secondId);
  const [first, second] = [firstQuery.data, secondQuery.data];
  const title = t('product.sideBySide.title');

  if (!first || !second) {
    const { status, refetch } = first ? secondQuery : firstQuery;
    return <MissingRecordScreen title={title} status={status} onRetry={() => void refetch()} />;
  }

  const [earlier, later] = first.createdAt <= second.createdAt ? [first, second] : [second, first];
  return (
    <Screen title={title}>
      <Row gap="sm" align="stretch">
        <SideCard calculation={earlier} />
        <SideCard calculation={later} />
      </Row>
      {earlier.currency === later.currency ? (
        <ProfitSteps earlier={earlier} later={later} />
      ) : (
        <Notice accent="blue" message={t('product.sideBySide.differentCurrencies')} />
      )}
      <LineTable earlier={earlier} later={later} />
    </Screen>
  );
}
