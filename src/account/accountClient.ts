import { selectAccount } from '@/db/accountRepository';
import { purgeDeletedRecords } from '@/db/localDataRepository';
import type { CodeResponse } from '@/logic/records/api';
import type { Language } from '@/logic/records/enums';
import type { Connectivity } from '@/services/accountServices';
import type { Backend, BackendResult } from '@/services/backend';
import { reportError, type CrashReporter } from '@/services/crashReporter';

import type { BackendContext, DeviceContext } from './context';
import { eraseDevice, storeDeletionRequest } from './deletion';
import { createScheduler } from './scheduler';
import { clearSession, deleteUnusedToken, expireSessionWithoutToken } from './session';
import {
  activateSession,
  signIn,
  type Challenge,
  type OwnerConflict,
  type SignInOutcome,
} from './signIn';
import { createStatusStore, type AccountStatusStore } from './status';

export type OwnerChoice = 'erase' | 'copy' | 'cancel';

/** A method rejects only when the database or the token store fails. */
export interface RemoteAccount {
  /** Runs now, after each local save and on reconnect, until the returned function is called. */
  startAutoSync(): () => void;
  /** Starts a sync in the background, or retries the pending deletion. */
  requestSync(): void;
  requestCode(email: string, language: Language): Promise<BackendResult<CodeResponse>>;
  signIn(challenge: Challenge, code: string): Promise<BackendResult<SignInOutcome>>;
  resolveOwnerConflict(conflict: OwnerConflict, choice: OwnerChoice): Promise<void>;
  signOut(): Promise<void>;
  /** Resolves once the request is stored. The device is erased after the server confirms. */
  requestDeletion(): Promise<void>;
}

export interface AccountClient {
  status: AccountStatusStore;
  /** Null in a build without a backend address. */
  remote: RemoteAccount | null;
  /** Reconciles the token store with the database and purges old deletes. Never rejects. */
  runLaunchCleanup(): Promise<void>;
  eraseDevice(): Promise<void>;
}

export interface AccountDependencies extends DeviceContext {
  backend: Backend | null;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
}

function createRemoteAccount(
  context: AccountDependencies & BackendContext,
  status: AccountStatusStore,
): RemoteAccount {
  const { database, backend, connectivity, crashReporter } = context;
  const requestSync = createScheduler(context, status, crashReporter);

  function handleSessionStart(): void {
    status.setState({ failure: null, rejectedCount: 0, deletionOutcome: null });
    requestSync();
  }

  return {
    requestSync,
    requestCode: backend.requestCode,
    startAutoSync() {
      const unsubscribeFromReconnect = connectivity.subscribeToReconnect(requestSync);
      const unsubscribeFromDatabase = database.subscribe(({ tables, isFromSync }) => {
        if (!isFromSync && tables.some((table) => table !== 'storedValues')) requestSync();
      });
      requestSync();
      return () => {
        unsubscribeFromReconnect();
        unsubscribeFromDatabase();
      };
    },
    async signIn(challenge, code) {
      const result = await signIn(context, challenge, code);
      const type = result.ok ? result.value.type : null;
      if (type === 'signedIn' || type === 'deletionResumed') handleSessionStart();
      if (type === 'newerAccountKept') status.setState({ deletionOutcome: type });
      return result;
    },
    async resolveOwnerConflict({ issuedSession }, choice) {
      if (choice === 'cancel') {
        void backend.endSession(issuedSession.token);
        return;
      }
      if (choice === 'erase') await eraseDevice(context);
      await activateSession(context, issuedSession);
      handleSessionStart();
    },
    async signOut() {
      const token = await clearSession(context);
      // Signing out works offline too. The server then expires the unused token.
      if (token !== null) void backend.endSession(token);
    },
    async requestDeletion() {
      await storeDeletionRequest(context);
      requestSync();
    },
  };
}

async function cleanUpAtLaunch(context: DeviceContext): Promise<void> {
  const account = await context.database.read(selectAccount);
  if (account?.sessionStatus === 'active') await expireSessionWithoutToken(context);
  await deleteUnusedToken(context);
  await purgeDeletedRecords(context.database, context.getNow());
}

export function createAccountClient(dependencies: AccountDependencies): AccountClient {
  const { backend, crashReporter } = dependencies;
  const status = createStatusStore();
  return {
    status,
    remote: backend && createRemoteAccount({ ...dependencies, backend }, status),
    runLaunchCleanup: () =>
      cleanUpAtLaunch(dependencies).catch((error: unknown) =>
        reportError(crashReporter, 'account', error),
      ),
    async eraseDevice() {
      await eraseDevice(dependencies);
      status.setState({ deletionOutcome: 'deviceErased' });
    },
  };
}
