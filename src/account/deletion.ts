import { selectAccount, upsertAccount } from '@/db/accountRepository';
import { eraseLocalData } from '@/db/localDataRepository';
import { TABLE_NAMES_BY_KIND } from '@/db/recordTables';

import type { DeviceContext } from './context';
import { deleteUnusedToken } from './session';

/** Removes the seller's content and sign-in from this device. It sends nothing to the server. */
export async function eraseDevice(context: DeviceContext): Promise<void> {
  // Files go first: if this fails, a pending deletion is still stored and is retried.
  await context.files.deleteSharedFiles();
  const tables = [...Object.values(TABLE_NAMES_BY_KIND), 'storedValues'] as const;
  await context.database.write({ tables }, eraseLocalData);
  context.onErased();
  await deleteUnusedToken(context);
}

/** Once this is stored, sync stops and each run sends the deletion instead. */
export function storeDeletionRequest({ database }: DeviceContext): Promise<void> {
  return database.write({ tables: ['storedValues'] }, async (session) => {
    const account = await selectAccount(session);
    if (account) await upsertAccount(session, { ...account, isDeletionPending: true });
  });
}
