import { toCalculation, type PriceEntry } from '@/logic/catalog/priceEntry';

import { replaceCalculations } from './calculationRows';
import type { Database } from './database';

interface BatchOptions {
  /** The `createdAt` of every calculation, which identifies the batch in an export. */
  savedAt: number;
  createId: () => string;
  onProgress?: (fraction: number) => void;
}

const CHUNK_SIZE = 500;

/** Saves all of `entries` or none, and returns the ids. Only one chunk is in memory at a time. */
export function insertPriceBatch(
  database: Database,
  entries: readonly PriceEntry[],
  { savedAt, createId, onProgress }: BatchOptions,
): Promise<string[]> {
  return database.write({ tables: ['calculations'] }, async (session) => {
    const ids: string[] = [];
    for (let start = 0; start < entries.length; start += CHUNK_SIZE) {
      const records = entries
        .slice(start, start + CHUNK_SIZE)
        .map((entry) => toCalculation(entry, createId(), savedAt));
      await replaceCalculations(session, records, { unsent: true });
      ids.push(...records.map((record) => record.id));
      onProgress?.(ids.length / entries.length);
    }
    return ids;
  });
}
