import { Hono } from 'hono';

import {
  syncRequestSchema,
  type SyncRecord,
  type SyncRequest,
  type SyncResponse,
} from '@/logic/records/api';
import { MAX_SYNC_BODY_BYTES } from '@/logic/records/apiLimits';

import type { AppOptions } from '../appOptions';
import { requireSession } from '../auth/requireSession';
import type { SessionStore } from '../auth/sessions';
import { respondWithError } from '../http/errors';
import { limitBody, validateInput } from '../http/validation';

import { startRun } from './cursor';
import { createRecordStore, type StoredRecord } from './recordStore';
import { buildResponsePage } from './responsePage';
import { validateChanges } from './validateChanges';

type SyncResult = SyncResponse | { error: 'unauthorized' | 'unknown_cursor' };

export function createSyncRoutes({ database, getNow }: AppOptions, sessions: SessionStore): Hono {
  const records = createRecordStore(database);
  const run = startRun(database, records.getCounter());
  const selectAccount = database.prepare('SELECT 1 FROM accounts WHERE id = ?');

  /** Saves each change with a strictly newer `updatedAt`. Returns the stored copies of the rest. */
  function pushChanges(accountId: string, changes: readonly SyncRecord[]): StoredRecord[] {
    const losingChanges: SyncRecord[] = [];
    for (const change of changes) {
      const stored = records.findRecord(accountId, change.kind, change.id);
      if (stored && stored.record.updatedAt >= change.updatedAt) losingChanges.push(change);
      else records.saveRecord(accountId, change, getNow());
    }
    return losingChanges.flatMap(({ kind, id }) => records.findRecord(accountId, kind, id) ?? []);
  }

  const syncAccount = database.transaction(
    (accountId: string, { cursor, changes }: SyncRequest): SyncResult => {
      // The account can be deleted while the request body is still arriving.
      if (!selectAccount.get(accountId)) return { error: 'unauthorized' };

      const counterBeforePush = records.getCounter();
      const position = cursor === null ? 0 : run.parseCursor(cursor, counterBeforePush);
      if (position === undefined) return { error: 'unknown_cursor' };

      const { accepted, rejected } = validateChanges(changes);
      const conflictWinners = pushChanges(accountId, accepted);
      // The range excludes this request's own writes, which the device already has.
      const unseenRecords = records.iterateRecords(accountId, position, counterBeforePush);
      const page = buildResponsePage(conflictWinners, unseenRecords);

      const counter = records.getCounter();
      const nextPosition = page.nextSequence === undefined ? counter : page.nextSequence - 1;
      return {
        changes: page.changes,
        rejected,
        cursor: run.formatCursor(counter, nextPosition),
        more: page.nextSequence !== undefined,
      };
    },
  );

  const routes = new Hono();
  routes.post(
    '/',
    requireSession(sessions),
    limitBody(MAX_SYNC_BODY_BYTES),
    validateInput('json', syncRequestSchema),
    (context) => {
      const result = syncAccount(context.get('accountId'), context.req.valid('json'));
      return 'error' in result ? respondWithError(context, result.error) : context.json(result);
    },
  );
  return routes;
}
