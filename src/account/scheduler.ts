import { reportError, type CrashReporter } from '@/services/crashReporter';

import type { BackendContext } from './context';
import { eraseDevice } from './deletion';
import { expireSession, loadSignedInAccount } from './session';
import type { AccountStatus, AccountStatusStore } from './status';
import { syncRecords, type SyncFailure } from './sync';

type StatusUpdate = Partial<AccountStatus>;

async function handleFailure(
  context: BackendContext,
  token: string,
  failure: SyncFailure,
): Promise<StatusUpdate> {
  switch (failure) {
    case 'interrupted':
      return {};
    case 'unauthorized':
      await expireSession(context, token);
      return {};
    case 'update_required':
      return { failure: 'updateRequired' };
    default:
      return { failure: 'offline' };
  }
}

async function runDeletion(context: BackendContext, token: string): Promise<StatusUpdate> {
  const result = await context.backend.deleteAccount(token);
  if (!result.ok) return handleFailure(context, token, result.error.code);
  // The seller can clear the device and sign in to another account before the reply arrives.
  if ((await loadSignedInAccount(context))?.token !== token) return {};
  await eraseDevice(context);
  return { deletionOutcome: 'accountDeleted' };
}

async function runSync(context: BackendContext, token: string): Promise<StatusUpdate> {
  const result = await syncRecords(context, token);
  return result.ok ? result.value : handleFailure(context, token, result.error);
}

async function runPendingWork(context: BackendContext): Promise<StatusUpdate> {
  const current = await loadSignedInAccount(context);
  if (!current) return {};
  return current.account.isDeletionPending
    ? runDeletion(context, current.token)
    : runSync(context, current.token);
}

/**
 * Returns a function that starts a run in the background: the pending deletion, or else a sync.
 * Runs never overlap. Any number of calls during a run cause one more run after it.
 */
export function createScheduler(
  context: BackendContext,
  status: AccountStatusStore,
  crashReporter: CrashReporter,
): () => void {
  let isRunRequested = false;

  async function drainRequests(): Promise<void> {
    status.setState({ isRunning: true });
    while (isRunRequested) {
      isRunRequested = false;
      try {
        status.setState({ failure: null, ...(await runPendingWork(context)) });
      } catch (error) {
        reportError(crashReporter, 'sync', error);
        status.setState({ failure: 'offline' });
      }
    }
    status.setState({ isRunning: false });
  }

  return function requestRun() {
    isRunRequested = true;
    if (!status.getState().isRunning) void drainRequests();
  };
}
