import { describeCharge, describeTarget, getChargeLabel } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import type { BreakdownLine } from '@/logic/pricing/breakdown';
import type { Calculation } from '@/logic/records/calculation';

import { getPriceLabelKey, groupByCurrency, type ReportRow } from '../reportRows';

import type { PageSection } from './layout';
import { createTableSection, type TableColumn } from './table';
import { describeCurrency } from './tableColumns';

export function describeSavedTarget(
  { target, currency }: Calculation,
  localizer: Localizer,
): string {
  return `${localizer.t('pricing.target')}: ${describeTarget(target, currency, localizer)}`;
}

function describeLine(
  { charge, amount }: BreakdownLine,
  calculation: Calculation,
  localizer: Localizer,
): string {
  const text = `${getChargeLabel(charge, localizer)}\u00a0${localizer.formatAmount(amount, calculation.currency)}`;
  const goodsDetail = charge.kind === 'goods' && describeCharge(charge, calculation, localizer);
  return goodsDetail ? `${text} (${goodsDetail})` : text;
}

/** Every charge of `row` and its target, as one run of text. */
function describeRow({ calculation, breakdown }: ReportRow, localizer: Localizer): string {
  const facts = [...breakdown.sellerLines, ...breakdown.platformLines]
    .filter((line) => line.amount > 0)
    .map((line) => describeLine(line, calculation, localizer));
  facts.push(describeSavedTarget(calculation, localizer));
  const priceLabelKey = getPriceLabelKey(calculation);
  if (priceLabelKey !== 'pricing.suggestedPrice') facts.push(localizer.t(priceLabelKey));
  return facts.join(' · ');
}

/** Lists every calculation of `rows` with its breakdown, in one table per currency. */
export function createCalculationTables(
  rows: readonly ReportRow[],
  listColumns: (
    currencyRows: readonly ReportRow[],
    localizer: Localizer,
  ) => TableColumn<ReportRow>[],
  localizer: Localizer,
): PageSection[] {
  return groupByCurrency(rows).map((currencyRows) =>
    createTableSection({
      title: localizer.t('reports.calculations'),
      note: describeCurrency(currencyRows[0].calculation.currency, localizer),
      columns: listColumns(currencyRows, localizer),
      rows: currencyRows,
      getDetail: (row) => describeRow(row, localizer),
      rowPadding: 5,
    }),
  );
}
