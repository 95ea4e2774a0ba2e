import type { Localizer } from '@/i18n/localizer';
import { getAmountStep } from '@/logic/money/currency';

import {
  groupByCurrency,
  groupByProduct,
  groupBySource,
  listLatestRows,
  type ReportRow,
  type RowGroup,
} from '../reportRows';

import { createColumns, createFigure, createFittedText, createPanel } from './blocks';
import { createCalculationTables } from './calculationTable';
import type { PageSection } from './layout';
import { createBlockSection } from './paginate';
import { createTableSection, type TableColumn } from './table';
import { createTableColumns, describeCurrency, type TotalsRow } from './tableColumns';

const MAX_RANKED_ROWS = 5;
/** With fewer prices than this, the full table already shows the extremes at a glance. */
const MIN_ROWS_TO_RANK = 2 * MAX_RANKED_ROWS;

interface AverageRow extends TotalsRow {
  rowCount: number;
}

/** `rows` share a source and a currency. Profit is the remainder, so the average adds up. */
function getAverageRow(rows: RowGroup): AverageRow {
  const { calculation } = rows[0];
  const step = getAmountStep(calculation.currency);
  const sumTotals = (key: keyof TotalsRow['breakdown']) =>
    rows.reduce((sum, row) => sum + row.breakdown[key], 0);
  const getAverage = (key: keyof TotalsRow['breakdown']) =>
    Math.round(sumTotals(key) / rows.length / step) * step;
  const price = getAverage('price');
  const sellerCosts = getAverage('sellerCosts');
  const platformFees = getAverage('platformFees');
  const profit = price - sellerCosts - platformFees;
  return {
    calculation,
    rowCount: rows.length,
    breakdown: { price, sellerCosts, platformFees, profit, netMarginPct: (profit * 100) / price },
  };
}

function createCountTiles(rows: RowGroup, { t, formatCount }: Localizer): PageSection {
  const sourceCount = new Set(rows.map((row) => row.calculation.sourceId)).size;
  const lossCount = rows.filter((row) => row.breakdown.profit < 0).length;
  const figures = [
    createFigure(t('reports.calculations'), formatCount(rows.length)),
    createFigure(t('reports.products'), formatCount(groupByProduct(rows).length)),
    createFigure(t('reports.platforms'), formatCount(sourceCount)),
    createFigure(t('reports.losses'), formatCount(lossCount), lossCount > 0 ? 'red' : 'primary'),
  ];
  return createBlockSection(createColumns(figures.map((figure) => createPanel(figure))));
}

function createAverageTable(currencyRows: RowGroup, localizer: Localizer): PageSection {
  const { t, formatCount } = localizer;
  const averageRows = groupBySource(currencyRows)
    .map(getAverageRow)
    .sort((left, right) => right.rowCount - left.rowCount);
  const { source, bar, totals } = createTableColumns(averageRows, localizer);
  const countColumn: TableColumn<AverageRow> = {
    header: t('reports.calculations'),
    width: 68,
    isNumeric: true,
    getCell: (row) => createFittedText(formatCount(row.rowCount), 'cell', 'secondary'),
  };
  return createTableSection({
    title: t('reports.averageByPlatform'),
    note: describeCurrency(currencyRows[0].calculation.currency, localizer),
    columns: [source, bar, ...totals, countColumn],
    rows: averageRows,
  });
}

function listPeriodColumns(
  rows: readonly ReportRow[],
  localizer: Localizer,
): TableColumn<ReportRow>[] {
  const { date, product, source, totals } = createTableColumns(rows, localizer);
  return [date, product, { ...source, width: 116 }, ...totals];
}

function createMarginTables(currencyRows: RowGroup, localizer: Localizer): PageSection[] {
  const { t } = localizer;
  const rankedRows = listLatestRows(currencyRows).sort(
    (left, right) => right.breakdown.netMarginPct - left.breakdown.netMarginPct,
  );
  if (rankedRows.length < MIN_ROWS_TO_RANK) return [];
  const currencyNote = describeCurrency(currencyRows[0].calculation.currency, localizer);
  const table = {
    note: `${t('reports.atLatestPrices')} · ${currencyNote}`,
    columns: listPeriodColumns(currencyRows, localizer),
  };
  return [
    createTableSection({
      ...table,
      title: t('reports.highestMargins'),
      rows: rankedRows.slice(0, MAX_RANKED_ROWS),
    }),
    createTableSection({
      ...table,
      title: t('reports.lowestMargins'),
      rows: rankedRows.slice(-MAX_RANKED_ROWS).reverse(),
    }),
  ];
}

/** A summary of each currency, then every calculation. */
export function createPeriodReport(rows: RowGroup, localizer: Localizer): PageSection[] {
  return [
    createCountTiles(rows, localizer),
    ...groupByCurrency(rows).flatMap((currencyRows) => [
      createAverageTable(currencyRows, localizer),
      ...createMarginTables(currencyRows, localizer),
    ]),
    ...createCalculationTables(rows, listPeriodColumns, localizer),
  ];
}
