import { describeSourceFees, type FeeDescription } from '@/i18n/describeFees';
import { describeCharge, getChargeLabel, getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import type { BreakdownLine } from '@/logic/pricing/breakdown';
import type { Calculation } from '@/logic/records/calculation';
import type { TextTone } from '@/theme/palette';

import { getPriceLabelKey, type ReportRow } from '../reportRows';

import {
  createColumns,
  createFigure,
  createFittedText,
  createPanel,
  createSpacer,
  createText,
  createTitle,
  stackBlocks,
} from './blocks';
import { describeSavedTarget } from './calculationTable';
import { FONTS, type FluidBlock, type PageSection } from './layout';
import { markup } from './markup';
import { createBlockSection, fitSectionsToPage } from './paginate';
import { createAmountLegend, createProportionBar } from './proportionBar';
import { createTableSection, type TableColumn } from './table';
import { estimateTextHeight } from './textMetrics';

interface StatementLine {
  label: string;
  amount: number;
  detail?: string;
  /** Set on totals, which are bold. Single charges are indented under them. */
  totalTone?: TextTone;
  /** The price, or what remains of it. */
  isBalance?: boolean;
}

const CHARGE_INDENT = 12;

function listFacts(calculation: Calculation, localizer: Localizer): string[] {
  const { t, formatMoney, formatWeight } = localizer;
  const { sourceSnapshot, suggestedPrice, resultPrice, weightGrams, currency } = calculation;
  const facts = [
    getSourceName(sourceSnapshot, localizer),
    describeSavedTarget(calculation, localizer),
  ];
  if (suggestedPrice === null) facts.push(t('reports.noSuggestion'));
  else if (suggestedPrice !== resultPrice)
    facts.push(`${t('pricing.suggestedPrice')}: ${formatMoney(suggestedPrice, currency)}`);
  if (weightGrams !== null) facts.push(`${t('pricing.weight')}: ${formatWeight(weightGrams)}`);
  return facts;
}

function createPricePanel({ calculation, breakdown }: ReportRow, localizer: Localizer): FluidBlock {
  const { t, formatMoney, formatMargin } = localizer;
  const { currency } = calculation;
  const isLoss = breakdown.profit < 0;
  const priceLabel = t(getPriceLabelKey(calculation));
  return createPanel(
    stackBlocks(
      createColumns([
        createFigure(priceLabel, formatMoney(breakdown.price, currency), 'blue', 'price'),
        createColumns([
          createFigure(
            t(isLoss ? 'pricing.loss' : 'pricing.profit'),
            formatMoney(breakdown.profit, currency),
            isLoss ? 'red' : 'green',
          ),
          createFigure(t('pricing.netMargin'), formatMargin(breakdown.netMarginPct, 2)),
          createFigure(t('pricing.targets.markup'), formatMargin(breakdown.markupPct, 2)),
        ]),
      ]),
      createSpacer(8),
      createProportionBar(breakdown, 16),
      createSpacer(8),
      createAmountLegend(breakdown, currency, localizer),
    ),
  );
}

function listStatementLines(
  { calculation, breakdown }: ReportRow,
  localizer: Localizer,
): StatementLine[] {
  const { t } = localizer;
  const { price, platformLines, platformFees, payout, sellerLines, sellerCosts, profit } =
    breakdown;
  const toStatementLine = ({ charge, amount }: BreakdownLine) => ({
    label: getChargeLabel(charge, localizer),
    detail: describeCharge(charge, calculation, localizer),
    amount,
  });
  const platformPart: StatementLine[] = [
    { label: t('pricing.platformFees'), amount: -platformFees, totalTone: 'orange' },
    ...platformLines.map(toStatementLine),
    { label: t('pricing.payout'), amount: payout, totalTone: 'primary', isBalance: true },
  ];
  return [
    { label: t('pricing.price'), amount: price, totalTone: 'blue', isBalance: true },
    ...(platformLines.length > 0 ? platformPart : []),
    { label: t('pricing.costs'), amount: -sellerCosts, totalTone: 'red' },
    ...sellerLines.map(toStatementLine),
    profit < 0
      ? { label: t('pricing.loss'), amount: profit, totalTone: 'red', isBalance: true }
      : { label: t('pricing.profit'), amount: profit, totalTone: 'green', isBalance: true },
  ];
}

function createChargeLabel({ label, detail }: StatementLine): FluidBlock {
  const suffix = detail === undefined ? '' : ` · ${detail}`;
  return (width) => ({
    content: markup`<p class="cell" style="padding-left: ${CHARGE_INDENT}px">${label}<span class="secondary">${suffix}</span></p>`,
    height: estimateTextHeight(label + suffix, FONTS.cell, width - CHARGE_INDENT),
  });
}

function createStatementTable(
  row: ReportRow,
  rowPadding: number,
  localizer: Localizer,
): PageSection {
  const { t, formatMoney, formatMargin } = localizer;
  return createTableSection({
    title: t('pricing.breakdown'),
    rows: listStatementLines(row, localizer),
    getHighlight: (line) => (line.isBalance ? 'gray' : undefined),
    rowPadding,
    columns: [
      {
        header: t('reports.columns.item'),
        getCell: (line) =>
          line.totalTone ? createText(line.label, 'strongCell') : createChargeLabel(line),
      },
      {
        header: t('reports.columns.amount'),
        width: 140,
        isNumeric: true,
        getCell: ({ amount, totalTone }) =>
          createFittedText(
            formatMoney(amount, row.calculation.currency),
            totalTone && 'strongCell',
            totalTone,
          ),
      },
      {
        header: t('reports.columns.pctOfPrice'),
        width: 84,
        isNumeric: true,
        getCell: ({ amount }) =>
          createFittedText(
            formatMargin((amount * 100) / row.breakdown.price, 2),
            'cell',
            'secondary',
          ),
      },
    ],
  });
}

/** Lists a platform's fees in two halves, side by side. The breakdown has a structure's lines. */
function createFeeTable(
  { sourceSnapshot, currency }: Calculation,
  rowPadding: number,
  localizer: Localizer,
): PageSection {
  const { t } = localizer;
  const fees: FeeDescription[] =
    sourceSnapshot.type === 'platform'
      ? describeSourceFees(sourceSnapshot, currency, localizer)
      : [];
  const rowCount = Math.ceil(fees.length / 2);
  const listHalfColumns = (offset: number): TableColumn<number>[] => [
    {
      header: t('reports.columns.fee'),
      getCell: (index) => createText(fees[offset + index]?.label ?? ''),
    },
    {
      header: t('reports.columns.amount'),
      width: 122,
      isNumeric: true,
      getCell: (index) => createFittedText(fees[offset + index]?.value ?? ''),
    },
  ];
  const gutter = { header: '', width: 24, getCell: () => createSpacer(0) };
  return createTableSection({
    title: t('compare.feesUsed'),
    note: getSourceName(sourceSnapshot, localizer),
    rows: Array.from({ length: rowCount }, (_, index) => index),
    columns: [...listHalfColumns(0), gutter, ...listHalfColumns(rowCount)],
    rowPadding,
  });
}

export function createPriceSheet(row: ReportRow, localizer: Localizer): PageSection[] {
  const { calculation } = row;
  return fitSectionsToPage((rowPadding) => [
    createBlockSection(createTitle(calculation.productName, listFacts(calculation, localizer))),
    createBlockSection(createPricePanel(row, localizer)),
    createStatementTable(row, rowPadding, localizer),
    createFeeTable(calculation, rowPadding, localizer),
  ]);
}
