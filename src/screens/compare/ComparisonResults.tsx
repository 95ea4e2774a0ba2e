import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { getSourceName } from '@/i18n/describePricing';
import { isPricedRow, type Comparison } from '@/logic/comparison/compareSources';
import { getVerdict, isBestRow } from '@/logic/comparison/verdict';
import { MIN_COMPARED_SOURCES } from '@/logic/limits';
import type { Currency } from '@/logic/money/currency';
import type { OverweightPlatform } from '@/logic/records/calculation';
import type { FeeSource } from '@/logic/records/feeSource';
import { useLocalizer } from '@/state/appContext';

import { BreakdownSheet } from './BreakdownSheet';
import { PricedCard, UnpricedCard } from './ComparisonCards';
import { ComparisonChart } from './ComparisonChart';
import { VerdictNotice } from './VerdictNotice';

interface ComparisonResultsProps {
  comparison: Comparison;
  currency: Currency;
  /** The platforms of a saved comparison that are not among its rows. */
  overweightPlatforms?: OverweightPlatform[] | null;
  /** Absent for a saved comparison, whose price cannot change. */
  onSelectPrice?: (price: number) => void;
}

export function ComparisonResults({
  comparison,
  currency,
  overweightPlatforms,
  onSelectPrice,
}: ComparisonResultsProps) {
  const localizer = useLocalizer();
  const [openSourceId, setOpenSourceId] = useState<FeeSource['id']>();
  const { rows, sharedPrice } = comparison;
  const verdict = getVerdict(rows);
  const pricedRows = rows.filter(isPricedRow);
  const openRow = pricedRows.find((row) => row.source.id === openSourceId);
  const footnote =
    sharedPrice === null
      ? undefined
      : localizer.t('compare.rowsNote', { price: localizer.formatMoney(sharedPrice, currency) });

  return (
    <>
      <VerdictNotice sharedPrice={sharedPrice} verdict={verdict} currency={currency} />
      <Section footnote={footnote}>
        {rows.map((row) => {
          const { source, quote } = row;
          return quote.status === 'priced' ? (
            <PricedCard
              key={source.id}
              row={{ source, quote }}
              isBest={isBestRow(verdict, row)}
              onPress={() => setOpenSourceId(source.id)}
              onSelectPrice={onSelectPrice}
            />
          ) : (
            <UnpricedCard
              key={source.id}
              source={source.snapshot}
              name={getSourceName(source.snapshot, localizer)}
              quote={quote}
            />
          );
        })}
        {overweightPlatforms?.map((platform, index) => (
          <UnpricedCard
            key={index}
            source={platform}
            name={platform.name}
            quote={{ status: 'overweight', maxGrams: platform.maxGrams }}
          />
        ))}
      </Section>
      {sharedPrice !== null && pricedRows.length >= MIN_COMPARED_SOURCES && (
        <ComparisonChart rows={pricedRows} sharedPrice={sharedPrice} currency={currency} />
      )}
      {openRow && (
        <BreakdownSheet
          row={openRow}
          onSelectPrice={onSelectPrice}
          onClose={() => setOpenSourceId(undefined)}
        />
      )}
    </>
  );
}
