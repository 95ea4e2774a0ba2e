import { selectAccount, upsertAccount } from '@/db/accountRepository';
import {
  countLiveRecords,
  countUnsentRecords,
  removeDeletedRecords,
} from '@/db/localDataRepository';
import { markAllRecordsUnsent } from '@/db/syncRepository';
import type { SessionResponse } from '@/logic/records/api';
import { createSuccess } from '@/logic/result';
import type { BackendResult } from '@/services/backend';

import type { BackendContext, DeviceContext } from './context';
import { eraseDevice } from './deletion';

export interface Challenge {
  challengeId: string;
  email: string;
}

/** A session that the server has issued, and that this device may not have stored yet. */
export interface IssuedSession extends SessionResponse {
  email: string;
}

/** The device holds another account's records. Nothing is stored or sent until the seller chooses. */
export interface OwnerConflict {
  issuedSession: IssuedSession;
  ownerEmail: string;
  unsentCount: number;
}

export type SignInOutcome =
  | { type: 'signedIn' | 'deletionResumed' | 'newerAccountKept' }
  | { type: 'ownerConflict'; conflict: OwnerConflict };

/** Stores the session, and transfers the device's records to its account if the owner differs. */
export function activateSession(
  { database, tokenStore }: DeviceContext,
  { token, userId, email }: IssuedSession,
): Promise<void> {
  return database.write({ tables: ['storedValues'] }, async (session) => {
    const owner = await selectAccount(session);
    await tokenStore.saveToken({ token, userId });
    if (owner?.userId === userId) {
      await upsertAccount(session, { ...owner, sessionStatus: 'active' });
      return;
    }
    // A deleted row still has its contents, which the new owner must not receive.
    await removeDeletedRecords(session);
    await markAllRecordsUnsent(session);
    await upsertAccount(session, {
      userId,
      email,
      sessionStatus: 'active',
      cursor: null,
      lastSyncAt: null,
      isDeletionPending: owner?.isDeletionPending ?? false,
    });
  });
}

/**
 * The address now has another account id, so the account to delete no longer exists. An empty
 * account, which this sign-in creates, is deleted as well. One that has records is never deleted.
 */
async function resumeDeletionWithNewAccount(
  context: BackendContext,
  issuedSession: IssuedSession,
): Promise<BackendResult<SignInOutcome>> {
  const { token } = issuedSession;
  const firstPage = await context.backend.syncRecords(token, { cursor: null, changes: [] });
  if (!firstPage.ok) return firstPage;
  if (firstPage.value.changes.length === 0) {
    await activateSession(context, issuedSession);
    return createSuccess({ type: 'deletionResumed' });
  }
  await context.backend.endSession(token);
  await eraseDevice(context);
  return createSuccess({ type: 'newerAccountKept' });
}

export async function signIn(
  context: BackendContext,
  { challengeId, email }: Challenge,
  code: string,
): Promise<BackendResult<SignInOutcome>> {
  const { database, backend } = context;
  const response = await backend.createSession(challengeId, code);
  if (!response.ok) return response;

  const issuedSession = { ...response.value, email };
  const owner = await database.read(selectAccount);
  if (owner && owner.userId !== issuedSession.userId) {
    if (owner.isDeletionPending) {
      if (owner.email !== email) throw new Error('email differs from that of the pending deletion');
      return resumeDeletionWithNewAccount(context, issuedSession);
    }
    const unsentCount = await database.read(countUnsentRecords);
    if (unsentCount > 0 || (await database.read(countLiveRecords)) > 0) {
      const conflict = { issuedSession, ownerEmail: owner.email, unsentCount };
      return createSuccess({ type: 'ownerConflict', conflict });
    }
  }

  await activateSession(context, issuedSession);
  return createSuccess({ type: owner?.isDeletionPending ? 'deletionResumed' : 'signedIn' });
}
