import type { Localizer } from '@/i18n/localizer';
import { CURRENCY_SYMBOLS, type Currency } from '@/logic/money/currency';
import type { Breakdown } from '@/logic/pricing/breakdown';
import type { Calculation } from '@/logic/records/calculation';

import type { ReportRow } from '../reportRows';

import { createFittedText, createSourceLabel, createText } from './blocks';
import { createBarLegend, createProportionBar } from './proportionBar';
import type { TableColumn } from './table';

/** A ReportRow, or the average of several. */
export interface TotalsRow {
  calculation: Pick<Calculation, 'currency' | 'sourceSnapshot'>;
  breakdown: Pick<Breakdown, 'price' | 'sellerCosts' | 'platformFees' | 'profit' | 'netMarginPct'>;
}

const MAX_NARROW_AMOUNT_LENGTH = '9,999.99'.length;

export function describeCurrency(currency: Currency, { t }: Localizer): string {
  return t('reports.amountsIn', { currency, symbol: CURRENCY_SYMBOLS[currency] });
}

/** The columns that the tables choose from, sized for `rows`. Amounts have no currency symbol. */
export function createTableColumns(rows: readonly TotalsRow[], localizer: Localizer) {
  const { t, formatAmount, formatMargin, formatDate } = localizer;
  const hasWideAmount = rows.some(({ calculation, breakdown }) => {
    const largestAmount = Math.max(breakdown.price, breakdown.sellerCosts);
    return formatAmount(largestAmount, calculation.currency).length > MAX_NARROW_AMOUNT_LENGTH;
  });
  const amountColumn = { width: hasWideAmount ? 74 : 58, isNumeric: true };
  const formatTotal = (row: TotalsRow, key: keyof TotalsRow['breakdown']) =>
    formatAmount(row.breakdown[key], row.calculation.currency);

  const totalsColumns = {
    source: {
      header: t('pricing.platform'),
      getCell: (row) => createSourceLabel(row.calculation.sourceSnapshot, localizer),
    },
    bar: {
      header: createBarLegend(
        rows.map((row) => row.breakdown),
        localizer,
      ),
      width: hasWideAmount ? 130 : 178,
      getCell: (row) => createProportionBar(row.breakdown),
    },
    price: {
      ...amountColumn,
      header: t('pricing.price'),
      getCell: (row) => createFittedText(formatTotal(row, 'price'), 'strongCell', 'blue'),
    },
    costs: {
      ...amountColumn,
      header: t('pricing.costs'),
      getCell: (row) => createFittedText(formatTotal(row, 'sellerCosts')),
    },
    fees: {
      ...amountColumn,
      header: t('pricing.fees'),
      getCell: (row) => createFittedText(formatTotal(row, 'platformFees')),
    },
    profit: {
      ...amountColumn,
      header: t('pricing.profit'),
      getCell: (row) =>
        createFittedText(
          formatTotal(row, 'profit'),
          'strongCell',
          row.breakdown.profit < 0 ? 'red' : 'green',
        ),
    },
    margin: {
      header: t('pricing.targets.margin'),
      width: 58,
      isNumeric: true,
      getCell: (row) => createFittedText(formatMargin(row.breakdown.netMarginPct, 2)),
    },
  } satisfies Record<string, TableColumn<TotalsRow>>;

  const calculationColumns = {
    date: {
      header: t('reports.columns.date'),
      width: 80,
      getCell: (row) =>
        createFittedText(formatDate(row.calculation.createdAt), 'cell', 'secondary'),
    },
    product: {
      header: t('reports.columns.product'),
      getCell: (row) => createText(row.calculation.productName, 'strongCell'),
    },
  } satisfies Record<string, TableColumn<ReportRow>>;

  const { price, costs, fees, profit, margin } = totalsColumns;
  return { ...totalsColumns, ...calculationColumns, totals: [price, costs, fees, profit, margin] };
}
