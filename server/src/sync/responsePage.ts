import type { SyncRecord } from '@/logic/records/api';
import { MAX_SYNC_PAGE_BYTES, MAX_SYNC_RECORDS } from '@/logic/records/apiLimits';

import type { StoredRecord } from './recordStore';

interface ResponsePage {
  changes: SyncRecord[];
  /** The sequence number of the first record that did not fit, or undefined on the last page. */
  nextSequence?: number;
}

function countBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/**
 * Includes all of `conflictWinners`, even past the byte limit, because the device marks its losing
 * copies as sent when it receives this response. `unseenRecords` fill the remaining space.
 */
export function buildResponsePage(
  conflictWinners: readonly StoredRecord[],
  unseenRecords: Iterable<StoredRecord>,
): ResponsePage {
  const winnerSequences = new Set(conflictWinners.map(({ sequence }) => sequence));
  const changes = conflictWinners.map(({ record }) => record);
  let byteCount = countBytes(changes);

  for (const { sequence, record } of unseenRecords) {
    if (winnerSequences.has(sequence)) continue;
    byteCount += countBytes(record) + ','.length;
    const isFull = changes.length >= MAX_SYNC_RECORDS || byteCount > MAX_SYNC_PAGE_BYTES;
    if (isFull && changes.length > 0) return { changes, nextSequence: sequence };
    changes.push(record);
  }
  return { changes };
}
