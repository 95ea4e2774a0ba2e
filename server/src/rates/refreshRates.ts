import { readFile } from 'node:fs/promises';

import type { Database } from '../database/database';

import { rateTableSchema, saveRateTable } from './rateTable';

const FETCH_TIMEOUT_MS = 8000;

async function readSource(source: string): Promise<unknown> {
  if (!/^https?:\/\//i.test(source)) return JSON.parse(await readFile(source, 'utf8'));

  const response = await fetch(source, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  if (response.ok) return response.json();
  // The logger records `code`, but not the message.
  throw Object.assign(new Error(`RATES_SOURCE responded with status ${response.status}`), {
    code: `HTTP_${response.status}`,
  });
}

/** Reads `source`, a file path or a URL. On any failure it rejects and keeps the stored table. */
export async function refreshRates(database: Database, source: string): Promise<void> {
  saveRateTable(database, rateTableSchema.parse(await readSource(source)));
}
