// Sellers' formulas depend on the order of these sheets and columns. Add new ones at the end.
import type { Localizer } from '@/i18n/localizer';
import { createKeyNumbering } from '@/logic/collections';

import { mapBatches, sliceProgress, type ReportProgress } from '../progress';
import { getRank, listLatestRows, type ReportRow } from '../reportRows';
import { createMoneyCell, type Sheet } from '../xlsx/cells';

import {
  createColumn,
  createColumnCatalog,
  listChargeColumns,
  listForeignCostColumns,
  type Column,
} from './columns';
import { createFeeSetNumbering, listFeeRows, listFeeRuleColumns } from './feeSets';

interface WorkbookContent {
  rows: readonly ReportRow[];
  comparisons: readonly (readonly ReportRow[])[];
}

interface RankedRow extends ReportRow {
  rank: number;
  profitGap: number;
}

function rankComparison(rows: readonly ReportRow[]): RankedRow[] {
  const profits = rows.map((row) => row.breakdown.profit);
  return rows.map((row) => ({
    ...row,
    rank: getRank(row.breakdown.profit, profits),
    profitGap: Math.max(...profits) - row.breakdown.profit,
  }));
}

async function createSheet<Row>(
  name: string,
  rows: readonly Row[],
  columns: readonly Column<Row>[],
  reportProgress: ReportProgress,
): Promise<Sheet> {
  const createCells = (row: Row) => columns.map((column) => column.getCell(row));
  return {
    name,
    headers: columns.map((column) => column.header),
    rows: await mapBatches(rows, (batch) => batch.map(createCells), reportProgress),
  };
}

function listSheetColumns(getFeeSetNumber: Column['getCell'], localizer: Localizer) {
  const { t } = localizer;
  const catalog = createColumnCatalog(localizer);
  const { date, product, platform, currency, price, profit, netMargin, targetKind, target } =
    catalog;
  const totals = [price, catalog.platformFees, catalog.sellerCosts, profit, netMargin];
  const feeSet = createColumn(t('reports.columns.feeSet'), getFeeSetNumber);
  const getComparisonNumber = createKeyNumbering();
  const comparison = createColumn(t('reports.columns.comparison'), (row) => {
    const groupId = row.calculation.comparisonGroupId;
    return groupId === null ? null : getComparisonNumber(groupId);
  });

  return {
    calculations: [
      date,
      product,
      platform,
      currency,
      price,
      ...listChargeColumns(localizer),
      profit,
      netMargin,
      catalog.markup,
      catalog.payout,
      targetKind,
      target,
      catalog.suggestedPrice,
      catalog.priceKind,
      catalog.units,
      catalog.unitCost,
      catalog.weight,
      ...listForeignCostColumns(localizer),
      comparison,
      feeSet,
      catalog.structureLines,
    ],
    latest: [product, platform, currency, ...totals, catalog.payout, catalog.priceKind, date],
    comparisons: [
      comparison,
      date,
      product,
      createColumn<RankedRow>(t('reports.columns.rank'), (row) => row.rank),
      platform,
      currency,
      ...totals,
      createColumn<RankedRow>(t('reports.columns.profitGap'), (row) =>
        createMoneyCell(row.profitGap, row.calculation.currency),
      ),
      targetKind,
      target,
      catalog.suggestedPrice,
      createColumn(
        t('reports.columns.overweight'),
        (row) => row.calculation.overweightPlatforms?.map(({ name }) => name).join('; ') ?? null,
      ),
    ],
    fees: [feeSet, platform, currency, ...listFeeRuleColumns(localizer)],
  };
}

export async function createReportSheets(
  { rows, comparisons }: WorkbookContent,
  localizer: Localizer,
  reportProgress: ReportProgress,
): Promise<Sheet[]> {
  const { t } = localizer;
  const getFeeSetNumber = createFeeSetNumbering();
  const columns = listSheetColumns(getFeeSetNumber, localizer);
  return [
    await createSheet(
      t('reports.calculations'),
      rows,
      columns.calculations,
      sliceProgress(reportProgress, 0, 0.7),
    ),
    await createSheet(
      t('reports.latestPrices'),
      listLatestRows(rows),
      columns.latest,
      sliceProgress(reportProgress, 0.7, 0.8),
    ),
    await createSheet(
      t('reports.comparisons'),
      comparisons.flatMap(rankComparison),
      columns.comparisons,
      sliceProgress(reportProgress, 0.8, 0.9),
    ),
    await createSheet(
      t('compare.feesUsed'),
      listFeeRows(rows, getFeeSetNumber, localizer),
      columns.fees,
      sliceProgress(reportProgress, 0.9, 1),
    ),
  ];
}
