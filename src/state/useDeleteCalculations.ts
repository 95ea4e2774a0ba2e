import { deleteCalculations, restoreCalculations } from '@/db/calculationRepository';
import { reportError } from '@/services/crashReporter';

import { useDatabase, useLocalizer, useServices } from './appContext';
import { showToast } from './toastStore';

/** Returns a write for `useWriteAction`, which deletes at once and shows `message` with Undo. */
export function useDeleteCalculations(): (ids: string[], message: string) => Promise<void> {
  const database = useDatabase();
  const { crashReporter } = useServices();
  const { t } = useLocalizer();

  function undoDeletion(ids: string[]) {
    restoreCalculations(database, ids, Date.now()).catch((error: unknown) => {
      reportError(crashReporter, 'databaseWrite', error);
      showToast({
        message: t('history.undoFailed'),
        isError: true,
        action: { label: t('common.retry'), onPress: () => undoDeletion(ids) },
      });
    });
  }

  return async (ids, message) => {
    await deleteCalculations(database, ids, Date.now());
    showToast({ message, action: { label: t('common.undo'), onPress: () => undoDeletion(ids) } });
  };
}
