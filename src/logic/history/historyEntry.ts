import type { Calculation } from '../records/calculation';

/** One row of History: a single calculation, or a whole comparison. */
export interface HistoryEntry {
  /** The comparison's group id, or the id of the single calculation. */
  id: string;
  /** Most profitable first. */
  calculations: Calculation[];
  /** The calculation whose figures the row shows. */
  primary: Calculation;
}

function getEntryId({ comparisonGroupId, id }: Calculation): string {
  return comparisonGroupId ?? id;
}

/**
 * Groups `calculations`, which must be sorted by descending profit. The primary calculation of a
 * comparison is the one on `sourceId` if there is one, else the most profitable.
 */
export function groupEntriesById(
  calculations: readonly Calculation[],
  sourceId?: string | null,
): Map<string, HistoryEntry> {
  const entries = new Map<string, HistoryEntry>();
  for (const calculation of calculations) {
    const id = getEntryId(calculation);
    const entry = entries.get(id) ?? { id, calculations: [], primary: calculation };
    entry.calculations.push(calculation);
    if (calculation.sourceId === sourceId) entry.primary = calculation;
    entries.set(id, entry);
  }
  return entries;
}
