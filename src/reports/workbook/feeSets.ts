import type { Localizer } from '@/i18n/localizer';
import { createKeyNumbering, groupItems, memoize } from '@/logic/collections';
import type { SourceSnapshot } from '@/logic/records/calculation';

import type { ReportRow } from '../reportRows';
import { createMoneyCell, createNumberCell, createPctCell, createTimeCell } from '../xlsx/cells';

import { createColumn, GRAMS_FORMAT, type Column } from './columns';
import { listFeeRules, type FeeRule } from './feeRules';

/** One rule of a fee set, with the newest row that uses the set. */
interface FeeRow extends ReportRow {
  rule: FeeRule;
  firstUsedAt: number;
}

type GetFeeSetNumber = (row: ReportRow) => number | null;

/** Sorts keys, because sync can reorder those of an unchanged snapshot. */
function serializeSnapshot(snapshot: SourceSnapshot): string {
  return JSON.stringify(snapshot, (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.entries(value).sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
      : value,
  );
}

/** A fee set is a distinct snapshot in one currency. "No platform" has none. */
export function createFeeSetNumbering(): GetFeeSetNumber {
  const getJsonNumber = createKeyNumbering();
  const getSnapshotNumber = memoize((snapshot: SourceSnapshot) =>
    getJsonNumber(serializeSnapshot(snapshot)),
  );
  const getSetNumber = createKeyNumbering();
  return ({ calculation: { sourceSnapshot, currency } }) =>
    sourceSnapshot.type === 'none'
      ? null
      : getSetNumber(currency + getSnapshotNumber(sourceSnapshot));
}

/** `rows` are newest first. */
export function listFeeRows(
  rows: readonly ReportRow[],
  getFeeSetNumber: GetFeeSetNumber,
  localizer: Localizer,
): FeeRow[] {
  return groupItems(rows, getFeeSetNumber).flatMap((setRows) => {
    const [newestRow] = setRows;
    const firstUsedAt = (setRows.at(-1) ?? newestRow).calculation.createdAt;
    return listFeeRules(setRows, localizer).map((rule) => ({ ...newestRow, rule, firstUsedAt }));
  });
}

export function listFeeRuleColumns({ t, language }: Localizer): Column<FeeRow>[] {
  const createAmountColumn = (key: 'minPrice' | 'maxPrice' | 'amount') =>
    createColumn<FeeRow>(t(`reports.columns.${key}`), ({ rule, calculation }) =>
      createMoneyCell(rule[key] ?? null, calculation.currency),
    );
  const createPctColumn = (key: 'pctOfPrice' | 'pctOfCost') =>
    createColumn<FeeRow>(t(`reports.columns.${key}`), ({ rule }) =>
      createPctCell(rule[key] ?? null),
    );
  return [
    createColumn(t('reports.columns.fee'), (row) => row.rule.label),
    createPctColumn('pctOfPrice'),
    createPctColumn('pctOfCost'),
    createAmountColumn('amount'),
    createAmountColumn('minPrice'),
    createAmountColumn('maxPrice'),
    createColumn(t('reports.columns.maxGrams'), (row) =>
      createNumberCell(row.rule.maxGrams ?? null, GRAMS_FORMAT),
    ),
    createColumn(t('reports.columns.firstUsed'), (row) =>
      createTimeCell(row.firstUsedAt, language),
    ),
    createColumn(t('reports.columns.lastUsed'), (row) =>
      createTimeCell(row.calculation.createdAt, language),
    ),
  ];
}
