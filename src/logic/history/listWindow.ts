/** The part of a long list that is in memory. */
export interface ListWindow {
  offset: number;
  limit: number;
}

// A full window drops two pages while it adds one. Its length must change, because FlashList keeps
// the scroll position across a large shift only then.
const MAX_PAGE_COUNT = 4;
const RETAINED_PAGE_COUNT = 2;

/** Returns the window with one more page at its end, or null at the end of the list. */
export function getNextWindow(
  { offset, limit }: ListWindow,
  itemCount: number,
  pageSize: number,
): ListWindow | null {
  if (itemCount < limit) return null;
  const retainedCount = getRetainedCount(itemCount, pageSize);
  return { offset: offset + itemCount - retainedCount, limit: retainedCount + pageSize };
}

/** Returns the window with one more page at its start, or null at the start of the list. */
export function getPreviousWindow(
  { offset }: ListWindow,
  itemCount: number,
  pageSize: number,
): ListWindow | null {
  if (offset === 0) return null;
  return {
    offset: Math.max(offset - pageSize, 0),
    limit: getRetainedCount(itemCount, pageSize) + pageSize,
  };
}

function getRetainedCount(itemCount: number, pageSize: number): number {
  const isFull = itemCount + pageSize > MAX_PAGE_COUNT * pageSize;
  return isFull ? RETAINED_PAGE_COUNT * pageSize : itemCount;
}

/** True once paging can add or remove items before the visible ones. */
export function canWindowShift({ offset, limit }: ListWindow, pageSize: number): boolean {
  return offset > 0 || limit > RETAINED_PAGE_COUNT * pageSize;
}
