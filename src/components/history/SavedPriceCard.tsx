import { summarizeSource } from '@/i18n/describeFees';
import { getSourceName } from '@/i18n/describePricing';
import { getSavedBreakdown } from '@/logic/pricing/savedCalculation';
import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';

import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Stack';
import { CopyPriceButton } from '../pricing/CopyPriceButton';
import { PriceHeadline } from '../pricing/PriceHeadline';
import { SourceBadge } from '../pricing/SourceBadge';
import { Text } from '../text/Text';

import { FeeChangeNotice } from './FeeChangeNotice';

interface SavedPriceCardProps {
  calculation: Calculation;
  caption: string;
  testID: string;
}

export function SavedPriceCard({ calculation, caption, testID }: SavedPriceCardProps) {
  const localizer = useLocalizer();
  const { sourceSnapshot, currency, resultPrice } = calculation;
  return (
    <Card>
      <Row>
        <SourceBadge source={sourceSnapshot} />
        <Column gap="xxs" isFlexible>
          <Text isStrong>{getSourceName(sourceSnapshot, localizer)}</Text>
          <Text variant="footnote" tone="secondary">
            {summarizeSource(sourceSnapshot, currency, localizer)}
          </Text>
        </Column>
        <CopyPriceButton price={resultPrice} currency={currency} />
      </Row>
      <PriceHeadline
        testID={testID}
        caption={caption}
        breakdown={getSavedBreakdown(calculation)}
        currency={currency}
      />
      <FeeChangeNotice calculation={calculation} />
    </Card>
  );
}
