// A run lasts from one server start to the next. Comparing a cursor with the recorded runs shows
// whether the database has lost writes, as it does when it is restored from a backup.
import { randomUUID } from 'node:crypto';

import type { Database } from '../database/database';

const CURSOR_PATTERN = /^(?<runId>[0-9a-f-]{36})\.(?<counter>\d{1,15})\.(?<position>\d{1,15})$/;

export interface Run {
  /** `position` is the sequence number up to which the device has every record. */
  formatCursor(currentCounter: number, position: number): string;
  /** Returns the position, or undefined if `cursor` is not from this database's history. */
  parseCursor(cursor: string, currentCounter: number): number | undefined;
}

/** Ends the previous run at `startCounter` and records a new one. */
export function startRun(database: Database, startCounter: number): Run {
  const currentRunId = randomUUID();
  database.transaction(() => {
    database
      .prepare('UPDATE runs SET final_counter = ? WHERE final_counter IS NULL')
      .run(startCounter);
    database.prepare('INSERT INTO runs (id) VALUES (?)').run(currentRunId);
  })();

  const selectFinalCounter = database
    .prepare<unknown[], number>(
      'SELECT final_counter FROM runs WHERE id = ? AND final_counter IS NOT NULL',
    )
    .pluck();

  return {
    formatCursor: (currentCounter, position) => `${currentRunId}.${currentCounter}.${position}`,
    parseCursor(cursor, currentCounter) {
      const fields = CURSOR_PATTERN.exec(cursor)?.groups;
      if (!fields) return undefined;
      const maxCounter =
        fields.runId === currentRunId ? currentCounter : selectFinalCounter.get(fields.runId);
      if (maxCounter === undefined) return undefined;

      const counter = Number(fields.counter);
      const position = Number(fields.position);
      return position <= counter && counter <= maxCounter ? position : undefined;
    },
  };
}
