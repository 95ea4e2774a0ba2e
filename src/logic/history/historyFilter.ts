import type { DateRange } from '../dateRange';
import { foldText } from '../foldText';
import type { FeeSource } from '../records/feeSource';

export interface HistoryFilter {
  searchText: string;
  /** Null matches every source. */
  source: FeeSource | null;
  /** Null matches every date. */
  range: DateRange | null;
}

export const EMPTY_FILTER: HistoryFilter = { searchText: '', source: null, range: null };

/** A product matches when its folded name contains every term, in any order. */
export function getSearchTerms(searchText: string): string[] {
  return foldText(searchText).split(' ').filter(Boolean);
}

export function isFilterActive({ searchText, source, range }: HistoryFilter): boolean {
  return getSearchTerms(searchText).length > 0 || source !== null || range !== null;
}
