import { getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import { createDateAxis, createMarginAxis, createPriceAxis } from '@/i18n/trendAxes';
import { toBasisPoints } from '@/logic/money/integerMath';
import { LIGHT_PALETTE } from '@/theme/palette';

import {
  groupByCurrency,
  groupBySource,
  listLatestRows,
  type ReportRow,
  type RowGroup,
} from '../reportRows';

import { createHeading, createSpacer, createText, stackBlocks } from './blocks';
import { createCalculationTables } from './calculationTable';
import type { PageSection } from './layout';
import {
  createChartLegend,
  createLineChart,
  MAX_SERIES_COUNT,
  type ChartSeries,
} from './lineChart';
import { createBlockSection } from './paginate';
import { createTableSection, type TableColumn } from './table';
import { createTableColumns, describeCurrency } from './tableColumns';

function createSeries(
  sourceRows: RowGroup,
  getValue: (row: ReportRow) => number,
  localizer: Localizer,
): ChartSeries {
  const source = sourceRows[0].calculation.sourceSnapshot;
  return {
    name: getSourceName(source, localizer),
    color:
      source.type === 'none'
        ? LIGHT_PALETTE.text.secondary
        : LIGHT_PALETTE.series[source.badgeColor],
    points: sourceRows.map((row) => ({ x: row.calculation.createdAt, y: getValue(row) })).reverse(),
  };
}

function listCoordinates(series: readonly ChartSeries[], axis: 'x' | 'y'): number[] {
  return series.flatMap(({ points }) => points.map((point) => point[axis]));
}

function createCharts(currencyRows: RowGroup, localizer: Localizer): PageSection {
  const { t } = localizer;
  const sourceGroups = groupBySource(currencyRows);
  const chartedGroups = sourceGroups.slice(0, MAX_SERIES_COUNT);
  const prices = chartedGroups.map((rows) =>
    createSeries(rows, (row) => row.breakdown.price, localizer),
  );
  const margins = chartedGroups.map((rows) =>
    createSeries(rows, (row) => toBasisPoints(row.breakdown.netMarginPct), localizer),
  );
  const times = listCoordinates(prices, 'x');
  const xAxis = createDateAxis({ min: Math.min(...times), max: Math.max(...times) }, localizer);
  const priceAxis = createPriceAxis(listCoordinates(prices, 'y'), localizer);
  const marginAxis = createMarginAxis(listCoordinates(margins, 'y'), localizer);

  const blocks = [
    createHeading(
      t('reports.priceOverTime'),
      describeCurrency(currencyRows[0].calculation.currency, localizer),
    ),
    createLineChart({ xAxis, yAxis: priceAxis, series: prices, height: 190 }),
    createSpacer(14),
    createHeading(t('reports.marginOverTime')),
    createLineChart({ xAxis, yAxis: marginAxis, series: margins, height: 130 }),
    createSpacer(10),
    createChartLegend(prices),
  ];
  if (sourceGroups.length > MAX_SERIES_COUNT) {
    blocks.push(
      createText(t('reports.chartLimit', { max: MAX_SERIES_COUNT }), 'detail', 'secondary'),
    );
  }
  return createBlockSection(stackBlocks(...blocks));
}

function listProductColumns(
  rows: readonly ReportRow[],
  localizer: Localizer,
): TableColumn<ReportRow>[] {
  const { date, source, bar, totals } = createTableColumns(rows, localizer);
  return [date, source, bar, ...totals];
}

function createLatestTable(currencyRows: RowGroup, localizer: Localizer): PageSection {
  const latestRows = listLatestRows(currencyRows);
  return createTableSection({
    title: localizer.t('reports.latestPrices'),
    note: describeCurrency(currencyRows[0].calculation.currency, localizer),
    columns: listProductColumns(latestRows, localizer),
    // With one calculation per platform, this would repeat the history table.
    rows: latestRows.length < currencyRows.length ? latestRows : [],
  });
}

/** The latest prices and the charts of each currency, then the product's history. */
export function createProductReport(rows: RowGroup, localizer: Localizer): PageSection[] {
  return [
    ...groupByCurrency(rows).flatMap((currencyRows) => [
      createLatestTable(currencyRows, localizer),
      createCharts(currencyRows, localizer),
    ]),
    ...createCalculationTables(rows, listProductColumns, localizer),
  ];
}
