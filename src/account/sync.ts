import { upsertAccount } from '@/db/accountRepository';
import { purgeDeletedRecords } from '@/db/localDataRepository';
import { TABLE_NAMES_BY_KIND } from '@/db/recordTables';
import {
  applyServerChanges,
  markAllRecordsUnsent,
  markVersionsSent,
  selectUnsentRecords,
} from '@/db/syncRepository';
import type { SyncRecord, SyncResponse } from '@/logic/records/api';
import { MAX_SYNC_RECORDS, type RecordKind } from '@/logic/records/apiLimits';
import { createFailure, createSuccess, type Result } from '@/logic/result';
import type { BackendFailure } from '@/services/backend';

import type { BackendContext } from './context';
import { selectSignedInAccount, writeIfTokenIsCurrent } from './session';
import { buildOutgoingPage, parseServerChanges, type OutgoingPage } from './syncPage';

/** "interrupted" means that the session ended or a deletion was requested between two pages. */
export type SyncFailure = BackendFailure['code'] | 'interrupted' | 'update_required';

export type SyncResult = Result<{ rejectedCount: number }, SyncFailure>;

function readNextPage(
  { database, tokenStore }: BackendContext,
  token: string,
  afterIds: Record<RecordKind, string>,
): Promise<(OutgoingPage & { cursor: string | null }) | null> {
  return database.read(async (session) => {
    const current = await selectSignedInAccount(session, tokenStore);
    if (current?.token !== token || current.account.isDeletionPending) return null;
    const records = await selectUnsentRecords(session, afterIds, MAX_SYNC_RECORDS);
    return { ...buildOutgoingPage(records), cursor: current.account.cursor };
  });
}

function listAcceptedChanges(sent: readonly SyncRecord[], reply: SyncResponse): SyncRecord[] {
  return sent.filter(
    (change) => !reply.rejected.some(({ kind, id }) => kind === change.kind && id === change.id),
  );
}

async function exchangePages(context: BackendContext, token: string): Promise<SyncResult> {
  // Paging by id passes over rejected records, which stay unsent and are retried by the next sync.
  const lastSentIds = { profile: '', structure: '', calculation: '' };
  let rejectedCount = 0;

  for (;;) {
    const page = await readNextPage(context, token, lastSentIds);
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

    rejectedCount += reply.rejected.length;
    if (isLastPage) return createSuccess({ rejectedCount });
    for (const { kind, id } of changes) lastSentIds[kind] = id;
  }
}

/** Sends every unsent record and applies the server's changes. Calls must not overlap. */
export async function syncRecords(context: BackendContext, token: string): Promise<SyncResult> {
  let result = await exchangePages(context, token);

  if (!result.ok && result.error === 'unknown_cursor') {
    // The server was restored from a backup, and may lack any record that it had acknowledged.
    await writeIfTokenIsCurrent(context, { token }, async (session, account) => {
      await markAllRecordsUnsent(session);
      await upsertAccount(session, { ...account, cursor: null });
    });
    result = await exchangePages(context, token);
  }

  // Purging before the sync could remove a delete that a restored server needs again.
  if (result.ok) await purgeDeletedRecords(context.database, context.getNow());
  return result;
}
