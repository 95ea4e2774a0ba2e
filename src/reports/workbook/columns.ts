import { getChargeLabel, getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import { memoize } from '@/logic/collections';
import { sumLines } from '@/logic/pricing/breakdown';
import { isPlatformCharge, type ChargeKind } from '@/logic/pricing/charges';
import type { ForeignCost } from '@/logic/records/calculation';

import { getPriceLabelKey, type ReportRow } from '../reportRows';
import {
  createDayCell,
  createMoneyCell,
  createNumberCell,
  createPctCell,
  createTimeCell,
  type Cell,
} from '../xlsx/cells';

export interface Column<Row = ReportRow> {
  header: string;
  getCell: (row: Row) => Cell;
}

export const GRAMS_FORMAT = '#,##0';
const RATE_FORMAT = '0.0000#####';

export function createColumn<Row = ReportRow>(
  header: string,
  getCell: (row: Row) => Cell,
): Column<Row> {
  return { header, getCell };
}

function createMoneyColumn(header: string, getCents: (row: ReportRow) => number | null): Column {
  return createColumn(header, (row) => createMoneyCell(getCents(row), row.calculation.currency));
}

/** The cell is empty in a calculation that has no charge of `kind`. */
function createChargeColumn(header: string, kind: ChargeKind): Column {
  const side = isPlatformCharge(kind) ? 'platformLines' : 'sellerLines';
  return createMoneyColumn(header, ({ breakdown }) => {
    const lines = breakdown[side].filter(({ charge }) => charge.kind === kind);
    return lines.length > 0 ? sumLines(lines) : null;
  });
}

/** One column for every kind of charge. With the profit, they add up to the price. */
export function listChargeColumns({ t }: Localizer): Column[] {
  const headers: Record<ChargeKind, string> = {
    commission: t('pricing.charges.commission'),
    fixedFee: t('pricing.charges.fixedFee'),
    serviceFee: t('pricing.charges.serviceFee'),
    tableShipping: t('pricing.charges.tableShipping'),
    goods: t('pricing.charges.goods'),
    packaging: t('pricing.charges.packaging'),
    shipping: t('pricing.charges.shipping'),
    otherCosts: t('pricing.charges.otherCosts'),
    extra: t('pricing.charges.extra'),
    ads: t('pricing.charges.ads'),
    affiliate: t('pricing.charges.affiliate'),
    costLine: t('reports.columns.structureCosts'),
  };
  return (Object.keys(headers) as ChargeKind[]).map((kind) =>
    createChargeColumn(headers[kind], kind),
  );
}

export function listForeignCostColumns({ t, language }: Localizer): Column[] {
  const getDayCell = memoize((day: string) => createDayCell(day, language));
  const createForeignColumn = (header: string, getCell: (cost: ForeignCost) => Cell) =>
    createColumn(
      header,
      ({ calculation: { foreignCost } }: ReportRow) => foreignCost && getCell(foreignCost),
    );
  return [
    createForeignColumn(t('reports.columns.foreignCurrency'), (cost) => cost.currency),
    createForeignColumn(t('reports.columns.foreignCost'), (cost) =>
      createMoneyCell(cost.amount, cost.currency),
    ),
    createForeignColumn(t('pricing.exchangeRate'), (cost) =>
      createNumberCell(cost.rate, RATE_FORMAT),
    ),
    createForeignColumn(t('reports.columns.rateDate'), (cost) => getDayCell(cost.rateDate)),
    createForeignColumn(t('pricing.importCharges'), (cost) => createPctCell(cost.importChargesPct)),
  ];
}

/** For example "Delivery: R$ 15.00; Card: R$ 3.21". */
function describeStructureLines({ calculation, breakdown }: ReportRow, localizer: Localizer): Cell {
  if (calculation.sourceType !== 'custom') return null;
  return breakdown.sellerLines
    .filter(({ charge }) => charge.kind === 'costLine')
    .map(
      ({ charge, amount }) =>
        `${getChargeLabel(charge, localizer)}: ${localizer.formatMoney(amount, calculation.currency)}`,
    )
    .join('; ');
}

/** The single columns that the sheets choose from. */
export function createColumnCatalog(localizer: Localizer) {
  const { t, language } = localizer;
  const targetLabels = {
    margin: t('pricing.targets.margin'),
    markup: t('pricing.targets.markup'),
    profit: t('pricing.profit'),
  };
  return {
    date: createColumn(t('reports.columns.date'), (row) =>
      createTimeCell(row.calculation.createdAt, language),
    ),
    product: createColumn(t('reports.columns.product'), (row) => row.calculation.productName),
    platform: createColumn(t('pricing.platform'), (row) =>
      getSourceName(row.calculation.sourceSnapshot, localizer),
    ),
    currency: createColumn(t('reports.columns.currency'), (row) => row.calculation.currency),
    price: createMoneyColumn(t('pricing.price'), (row) => row.breakdown.price),
    platformFees: createMoneyColumn(t('pricing.platformFees'), (row) => row.breakdown.platformFees),
    sellerCosts: createMoneyColumn(t('pricing.costs'), (row) => row.breakdown.sellerCosts),
    profit: createMoneyColumn(t('pricing.profit'), (row) => row.breakdown.profit),
    netMargin: createColumn(t('pricing.netMargin'), (row) =>
      createPctCell(row.breakdown.netMarginPct),
    ),
    markup: createColumn(targetLabels.markup, (row) => createPctCell(row.breakdown.markupPct)),
    payout: createMoneyColumn(t('pricing.payout'), (row) => row.breakdown.payout),
    targetKind: createColumn(
      t('reports.columns.targetKind'),
      (row) => targetLabels[row.calculation.target.kind],
    ),
    target: createColumn(t('pricing.target'), (row) => {
      const { target, currency } = row.calculation;
      return target.kind === 'profit'
        ? createMoneyCell(target.value, currency)
        : createPctCell(target.value);
    }),
    suggestedPrice: createMoneyColumn(
      t('pricing.suggestedPrice'),
      (row) => row.calculation.suggestedPrice,
    ),
    priceKind: createColumn(t('reports.columns.priceKind'), (row) =>
      t(getPriceLabelKey(row.calculation)),
    ),
    units: createColumn(t('pricing.units'), (row) => row.calculation.units),
    unitCost: createMoneyColumn(
      t('reports.columns.unitCost'),
      (row) => row.calculation.productCost,
    ),
    weight: createColumn(t('reports.columns.weight'), (row) =>
      createNumberCell(row.calculation.weightGrams, GRAMS_FORMAT),
    ),
    structureLines: createColumn(t('reports.columns.structureLines'), (row) =>
      describeStructureLines(row, localizer),
    ),
  };
}
