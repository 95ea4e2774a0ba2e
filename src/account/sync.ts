import { upsertAccount, type Account } from '@/db/accountRepository';
import type { Session } from '@/db/database';
import { TABLE_NAMES_BY_KIND } from '@/db/recordTables';
import {
  applyServerChanges,
  markAllRecordsUnsent,
  markVersionsSent,
  selectUnsentRecords,
} from '@/db/syncRepository';
import { selectTombstones } from '@/db/tombstoneRepository';
import type { SyncRecord, SyncResponse } from '@/logic/records/api';
import { MAX_SYNC_RECORDS } from '@/logic/records/apiLimits';
import { createFailure, createSuccess, type Result } from '@/logic/result';
import type { BackendFailure } from '@/services/backend';

import type { BackendContext } from './context';
import { selectSignedInAccount, writeIfTokenIsCurrent } from './session';
import { buildOutgoingPage, parseServerChanges } from './syncPage';

/** "interrupted" means that the session ended or a deletion was requested between two pages. */
export type SyncFailure = BackendFailure['code'] | 'interrupted' | 'update_required';

export type SyncResult = Result<{ rejectedCount: number }, SyncFailure>;

/** Returns null once `token` is no longer the current token, or a deletion is pending. */
function readUnlessInterrupted<Value>(
  { database, tokenStore }: BackendContext,
  token: string,
  operation: (session: Session, account: Account) => Promise<Value>,
): Promise<Value | null> {
  return database.read(async (session) => {
    const current = await selectSignedInAccount(session, tokenStore);
    if (current?.token !== token || current.account.isDeletionPending) return null;
    return operation(session, current.account);
  });
}

function listAcceptedChanges(sent: readonly SyncRecord[], reply: SyncResponse): SyncRecord[] {
  return sent.filter(
    (change) => !reply.rejected.some(({ kind, id }) => kind === change.kind && id === change.id),
  );
}

async function exchangePages(context: BackendContext, token: string): Promise<SyncResult> {
  // Rejected records stay unsent. This sync skips them from then on, and the next one retries them.
  const rejectedIds: string[] = [];

  for (;;) {
    const page = await readUnlessInterrupted(context, token, async (session, { cursor }) => {
      const records = await selectUnsentRecords(session, rejectedIds, MAX_SYNC_RECORDS);
      return { ...buildOutgoingPage(records), cursor };
    });
    if (!page) return createFailure('interrupted');

    const { cursor, changes } = page;
    const response = await context.backend.syncRecords(token, { cursor, changes });
    if (!response.ok) return createFailure(response.error.code);

    const reply = response.value;
    const serverChanges = parseServerChanges(reply.changes);
    // Storing the cursor would skip the unreadable record for good.
    if (!serverChanges) return createFailure('update_required');

    const isLastPage = !page.isFull && !reply.more;
    const recordTables = [...new Set(reply.changes.map(({ kind }) => TABLE_NAMES_BY_KIND[kind]))];
    await writeIfTokenIsCurrent(context, { token, recordTables }, async (session, account) => {
      await markVersionsSent(session, listAcceptedChanges(changes, reply));
      await applyServerChanges(session, serverChanges);
      const lastSyncAt = isLastPage ? context.getNow() : account.lastSyncAt;
      await upsertAccount(session, { ...account, cursor: reply.cursor, lastSyncAt });
    });

    rejectedIds.push(...reply.rejected.map(({ id }) => id));
    if (isLastPage) return createSuccess({ rejectedCount: rejectedIds.length });
  }
}

/**
 * A server that was restored from a backup may lack any change that it had acknowledged. The old
 * cursor is kept until the tombstones are sent, so an interrupted attempt starts over.
 */
async function resendEverything(context: BackendContext, token: string): Promise<SyncResult> {
  const tombstones = await readUnlessInterrupted(context, token, selectTombstones);
  if (!tombstones) return createFailure('interrupted');

  for (let start = 0; start < tombstones.length; start += MAX_SYNC_RECORDS) {
    const changes = tombstones
      .slice(start, start + MAX_SYNC_RECORDS)
      .map((version) => ({ ...version, deleted: true, data: null }));
    // The reply's changes are not needed, because the exchange below downloads every record.
    const response = await context.backend.syncRecords(token, { cursor: null, changes });
    if (!response.ok) return createFailure(response.error.code);
  }

  await writeIfTokenIsCurrent(context, { token }, async (session, account) => {
    await markAllRecordsUnsent(session);
    await upsertAccount(session, { ...account, cursor: null });
  });
  return exchangePages(context, token);
}

/** Sends every unsent record and applies the server's changes. Calls must not overlap. */
export async function syncRecords(context: BackendContext, token: string): Promise<SyncResult> {
  const result = await exchangePages(context, token);
  const isServerRestored = !result.ok && result.error === 'unknown_cursor';
  return isServerRestored ? resendEverything(context, token) : result;
}
