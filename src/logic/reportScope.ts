import { isValid } from 'date-fns/isValid';

import { parseLocalDay, type DateRange } from './dateRange';
import { foldText } from './foldText';
import type { Calculation } from './records/calculation';

/** The saved calculations that one report covers. */
export type ReportScope =
  | { kind: 'calculation'; calculationId: string }
  | { kind: 'comparison'; comparisonGroupId: string }
  | { kind: 'product'; productKey: string }
  /** One import or repricing, whose calculations share their `createdAt`. */
  | { kind: 'batch'; savedAt: number }
  /** A null `range` means all dates. */
  | { kind: 'period'; range: DateRange | null };

export type ScopeKind = ReportScope['kind'];

/** A kind of scope that a seller chooses through one of its calculations. */
export type RecordScopeKind = Exclude<ScopeKind, 'period' | 'batch'>;

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN = /^\d{1,15}$/;

function isDay(value: unknown): value is string {
  return typeof value === 'string' && DAY_PATTERN.test(value) && isValid(parseLocalDay(value));
}

/** Reads the parameters of the /export route. Returns null if they are malformed. */
export function parseReportScope(parameters: Record<string, unknown>): ReportScope | null {
  const { calculationId, comparisonGroupId, productKey, savedAt, firstDay, lastDay } = parameters;
  if (calculationId !== undefined) {
    return typeof calculationId === 'string' ? { kind: 'calculation', calculationId } : null;
  }
  if (comparisonGroupId !== undefined) {
    return typeof comparisonGroupId === 'string' ? { kind: 'comparison', comparisonGroupId } : null;
  }
  if (productKey !== undefined) {
    return typeof productKey === 'string' ? { kind: 'product', productKey } : null;
  }
  if (savedAt !== undefined) {
    const isTimestamp = typeof savedAt === 'string' && TIMESTAMP_PATTERN.test(savedAt);
    return isTimestamp ? { kind: 'batch', savedAt: Number(savedAt) } : null;
  }
  if (firstDay === undefined && lastDay === undefined) return { kind: 'period', range: null };
  if (!isDay(firstDay) || !isDay(lastDay) || firstDay > lastDay) return null;
  return { kind: 'period', range: { firstDay, lastDay } };
}

/** Returns the scope of `kind` that contains `calculation`, or null if there is none. */
export function findEnclosingScope(
  kind: RecordScopeKind,
  calculation: Calculation,
): ReportScope | null {
  const { id, comparisonGroupId, productName } = calculation;
  switch (kind) {
    case 'calculation':
      return { kind, calculationId: id };
    case 'comparison':
      return comparisonGroupId === null ? null : { kind, comparisonGroupId };
    case 'product':
      return { kind, productKey: foldText(productName) };
  }
}
