import { describeCharge, getChargeLabel, getSourceName } from '@/i18n/describePricing';
import { describeVerdict } from '@/i18n/describeVerdict';
import type { Localizer } from '@/i18n/localizer';
import { groupItems } from '@/logic/collections';
import { restoreComparisonRows } from '@/logic/comparison/savedComparison';
import { getVerdict } from '@/logic/comparison/verdict';
import { sumLines, type BreakdownLine } from '@/logic/pricing/breakdown';
import type { Calculation } from '@/logic/records/calculation';

import { getRank, type ReportRow, type RowGroup } from '../reportRows';

import {
  createFittedText,
  createPanel,
  createSourceLabel,
  createText,
  createTitle,
  stackBlocks,
} from './blocks';
import { describeSavedTarget } from './calculationTable';
import type { PageSection } from './layout';
import { createBlockSection, fitSectionsToPage } from './paginate';
import { createTableSection } from './table';
import { createTableColumns, describeCurrency } from './tableColumns';

/** One line of the side-by-side breakdown. */
interface MatrixLine {
  label: string;
  isTotal?: boolean;
  getAmount: (row: ReportRow) => number;
}

function listFacts({ calculation, breakdown }: ReportRow, localizer: Localizer): string[] {
  const { t, formatMoney, formatWeight } = localizer;
  const goodsLine = breakdown.sellerLines.find(({ charge }) => charge.kind === 'goods');
  const goodsDetail = goodsLine && describeCharge(goodsLine.charge, calculation, localizer);
  const facts = [
    `${t('compare.sharedPrice')}: ${formatMoney(breakdown.price, calculation.currency)}`,
    describeSavedTarget(calculation, localizer),
  ];
  if (calculation.weightGrams !== null)
    facts.push(`${t('pricing.weight')}: ${formatWeight(calculation.weightGrams)}`);
  if (goodsDetail) facts.push(`${t('pricing.charges.goods')}: ${goodsDetail}`);
  return facts;
}

function createVerdictSections(rows: RowGroup, localizer: Localizer): PageSection[] {
  const { resultPrice, currency } = rows[0].calculation;
  const verdict = getVerdict(restoreComparisonRows(rows.map((row) => row.calculation)));
  const description = describeVerdict(verdict, resultPrice, currency, localizer);
  if (!description) return [];
  const accent = verdict.kind === 'allLose' ? 'red' : 'green';
  const text = stackBlocks(
    createText(description.title, 'headline', accent),
    createText(description.message, 'body'),
  );
  return [createBlockSection(createPanel(text, accent))];
}

function createRankingTable(rows: RowGroup, rowPadding: number, localizer: Localizer): PageSection {
  const { t, formatAmount } = localizer;
  const { currency } = rows[0].calculation;
  const { source, bar, price, profit, margin } = createTableColumns(rows, localizer);
  const profits = rows.map((row) => row.breakdown.profit);
  const getRowRank = (row: ReportRow) => getRank(row.breakdown.profit, profits);
  const getFont = (row: ReportRow) => (getRowRank(row) === 1 ? 'strongCell' : 'cell');
  return createTableSection<ReportRow>({
    title: t('reports.ranking'),
    note: describeCurrency(currency, localizer),
    rows,
    rowPadding: rowPadding + 2,
    getHighlight: (row) =>
      getRowRank(row) === 1 && row.breakdown.profit >= 0 ? 'green' : undefined,
    getDetail: (row) =>
      row.calculation.suggestedPrice === null ? t('pricing.impossible') : undefined,
    columns: [
      {
        header: '#',
        width: 28,
        getCell: (row) => createFittedText(String(getRowRank(row)), getFont(row)),
      },
      {
        ...source,
        getCell: (row) =>
          createSourceLabel(row.calculation.sourceSnapshot, localizer, getFont(row)),
      },
      { ...bar, width: 250 },
      profit,
      margin,
      {
        ...price,
        header: t('pricing.suggestedPrice'),
        width: 96,
        getCell: ({ calculation: { suggestedPrice } }) =>
          createFittedText(
            suggestedPrice === null ? '–' : formatAmount(suggestedPrice, currency),
            'strongCell',
            'blue',
          ),
      },
    ],
  });
}

function createRankingNotes(
  { overweightPlatforms, resultPrice, currency }: Calculation,
  { t, formatMoney, formatWeight }: Localizer,
): PageSection {
  const overweightNotes = (overweightPlatforms ?? []).map(({ name, maxGrams }) =>
    createText(`${name}: ${t('pricing.overweight', { weight: formatWeight(maxGrams) })}`),
  );
  const priceNote = t('compare.rowsNote', { price: formatMoney(resultPrice, currency) });
  return createBlockSection(
    stackBlocks(...overweightNotes, createText(priceNote, 'cell', 'secondary')),
  );
}

/** Returns a line for each charge on `side` that at least one of `rows` pays. */
function listChargeLines(
  rows: RowGroup,
  side: 'platformLines' | 'sellerLines',
  localizer: Localizer,
): MatrixLine[] {
  const getKey = ({ charge }: BreakdownLine) => `${charge.kind} ${charge.label}`;
  const paidLines = rows.flatMap((row) => row.breakdown[side]).filter((line) => line.amount > 0);
  return groupItems(paidLines, getKey).map(([firstLine]) => ({
    label: getChargeLabel(firstLine.charge, localizer),
    getAmount: (row) =>
      sumLines(row.breakdown[side].filter((line) => getKey(line) === getKey(firstLine))),
  }));
}

function createBreakdownMatrix(
  rows: RowGroup,
  rowPadding: number,
  localizer: Localizer,
): PageSection {
  const { t, formatAmount } = localizer;
  const { currency } = rows[0].calculation;
  const getFont = (line: MatrixLine) => (line.isTotal ? 'strongCell' : 'cell');
  const createSourceColumn = (row: ReportRow) => ({
    header: getSourceName(row.calculation.sourceSnapshot, localizer),
    isNumeric: true,
    getCell(line: MatrixLine) {
      const amount = line.getAmount(row);
      const text = amount === 0 && !line.isTotal ? '–' : formatAmount(amount, currency);
      return createFittedText(text, getFont(line), amount < 0 ? 'red' : 'primary');
    },
  });
  return createTableSection<MatrixLine>({
    title: t('pricing.breakdown'),
    note: describeCurrency(currency, localizer),
    rows: [
      { label: t('pricing.price'), isTotal: true, getAmount: (row) => row.breakdown.price },
      ...listChargeLines(rows, 'platformLines', localizer),
      ...listChargeLines(rows, 'sellerLines', localizer),
      { label: t('pricing.profit'), isTotal: true, getAmount: (row) => row.breakdown.profit },
    ],
    getHighlight: (line) => (line.isTotal ? 'gray' : undefined),
    rowPadding,
    columns: [
      {
        header: t('reports.columns.item'),
        width: 165,
        getCell: (line) => createText(line.label, getFont(line)),
      },
      ...rows.map(createSourceColumn),
    ],
  });
}

/** `rows` are most profitable first. */
export function createComparisonSheet(rows: RowGroup, localizer: Localizer): PageSection[] {
  const { calculation } = rows[0];
  return fitSectionsToPage((rowPadding) => [
    createBlockSection(createTitle(calculation.productName, listFacts(rows[0], localizer))),
    ...createVerdictSections(rows, localizer),
    createRankingTable(rows, rowPadding, localizer),
    createRankingNotes(calculation, localizer),
    createBreakdownMatrix(rows, rowPadding, localizer),
  ]);
}
