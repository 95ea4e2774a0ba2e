import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { BreakdownList } from '@/components/pricing/BreakdownList';
import { ProportionBar } from '@/components/pricing/ProportionBar';
import { QuoteWarnings } from '@/components/pricing/QuoteWarnings';
import { SourceFeeList } from '@/components/pricing/SourceFeeList';
import { Sheet } from '@/components/sheets/Sheet';
import { getSourceName } from '@/i18n/describePricing';
import type { PricedRow } from '@/logic/comparison/compareSources';
import { useLocalizer } from '@/state/appContext';

interface BreakdownSheetProps {
  row: PricedRow;
  onSelectPrice?: (price: number) => void;
  onClose: () => void;
}

export function BreakdownSheet({
  row: { source, quote },
  onSelectPrice,
  onClose,
}: BreakdownSheetProps) {
  const localizer = useLocalizer();
  const { inputs } = quote.model;
  return (
    <Sheet title={getSourceName(source.snapshot, localizer)} onClose={onClose}>
      {onSelectPrice && <QuoteWarnings quote={quote} onSelectPrice={onSelectPrice} />}
      <Card>
        <ProportionBar shares={quote.breakdown} />
        <BreakdownList breakdown={quote.breakdown} inputs={inputs} />
      </Card>
      <Section title={localizer.t('compare.feesUsed')}>
        <Card>
          <SourceFeeList source={source.snapshot} currency={inputs.currency} />
        </Card>
      </Section>
    </Sheet>
  );
}
