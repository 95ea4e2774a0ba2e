// The last valid table is stored, so that it survives a restart while its source is unreachable.
import { z } from 'zod';

import type { Database } from '../database/database';

const rateRowSchema = z.object({
  date: z.iso.date(),
  base: z.string(),
  quote: z.string(),
  rate: z.number().positive(),
});

export const rateTableSchema = z.array(rateRowSchema).min(1);

/** One `base` costs `rate` of `quote`. */
export type RateRow = z.infer<typeof rateRowSchema>;

/** Replaces the stored table with the newest row of each currency pair in `table`. */
export function saveRateTable(database: Database, table: readonly RateRow[]): void {
  const upsertRate = database.prepare(
    `INSERT INTO exchange_rates (base, quote, rate, date) VALUES (@base, @quote, @rate, @date)
     ON CONFLICT DO UPDATE SET rate = excluded.rate, date = excluded.date
     WHERE excluded.date > date`,
  );
  database.transaction(() => {
    database.exec('DELETE FROM exchange_rates');
    for (const row of table) upsertRate.run(row);
  })();
}

export function loadRateTable(database: Database): RateRow[] {
  return database.prepare<[], RateRow>('SELECT base, quote, rate, date FROM exchange_rates').all();
}
