// The token store is accessed only inside database operations. Those run one at a time, so the
// token and the stored account cannot change between a check and the write that depends on it.
import { selectAccount, upsertAccount, type Account } from '@/db/accountRepository';
import type { Session, TableName } from '@/db/database';
import type { TokenStore } from '@/services/accountServices';

import type { DeviceContext } from './context';

export interface SignedInAccount {
  account: Account;
  token: string;
}

export async function selectSignedInAccount(
  session: Session,
  tokenStore: TokenStore,
): Promise<SignedInAccount | null> {
  const account = await selectAccount(session);
  if (account?.sessionStatus !== 'active') return null;
  const stored = await tokenStore.loadToken();
  return stored?.userId === account.userId ? { account, token: stored.token } : null;
}

export function loadSignedInAccount(context: DeviceContext): Promise<SignedInAccount | null> {
  return context.database.read((session) => selectSignedInAccount(session, context.tokenStore));
}

/** Applies a reply in one transaction, or drops it if `token` is no longer the current token. */
export function writeIfTokenIsCurrent(
  { database, tokenStore }: DeviceContext,
  { token, recordTables = [] }: { token: string; recordTables?: readonly TableName[] },
  operation: (session: Session, account: Account) => Promise<void>,
): Promise<void> {
  const tables = [...recordTables, 'storedValues'] as const;
  return database.write({ tables, isFromSync: true }, async (session) => {
    const current = await selectSignedInAccount(session, tokenStore);
    if (current?.token === token) await operation(session, current.account);
  });
}

/** Deletes a token that no active session uses. On iOS, one can outlive a reinstall. */
export function deleteUnusedToken({ database, tokenStore }: DeviceContext): Promise<void> {
  return database.read(async (session) => {
    const account = await selectAccount(session);
    if (account?.sessionStatus !== 'active') await tokenStore.deleteToken();
  });
}

/** Handles a 401 for `token`. The records, their owner and a pending deletion all stay. */
export async function expireSession(context: DeviceContext, token: string): Promise<void> {
  await writeIfTokenIsCurrent(context, { token }, (session, account) =>
    upsertAccount(session, { ...account, sessionStatus: 'expired' }),
  );
  await deleteUnusedToken(context);
}

/** A phone that was set up from a backup has the database, but not the token. */
export function expireSessionWithoutToken({ database, tokenStore }: DeviceContext): Promise<void> {
  return database.write({ tables: ['storedValues'] }, async (session) => {
    const account = await selectAccount(session);
    if (account?.sessionStatus !== 'active') return;
    if (await selectSignedInAccount(session, tokenStore)) return;
    await upsertAccount(session, { ...account, sessionStatus: 'expired' });
  });
}

/** Signs out on this device, and returns the token that the server should revoke. */
export async function clearSession(context: DeviceContext): Promise<string | null> {
  const token = await context.database.write({ tables: ['storedValues'] }, async (session) => {
    const current = await selectSignedInAccount(session, context.tokenStore);
    // A pending deletion needs its token.
    if (!current || current.account.isDeletionPending) return null;
    await upsertAccount(session, { ...current.account, sessionStatus: 'signedOut' });
    return current.token;
  });
  await deleteUnusedToken(context);
  return token;
}
