import { useState } from 'react';

import type { HistoryEntry } from '@/logic/history/historyEntry';
import { useLocalizer } from '@/state/appContext';
import { useDeleteCalculations } from '@/state/useDeleteCalculations';
import { useWriteAction } from '@/state/useWriteAction';

import type { IconAction } from '../controls/ActionTiles';
import { ActionSheet } from '../sheets/ActionSheet';

import { openEntry, openEntryExport } from './entryRoutes';
import type { EntryActions } from './EntryRow';
import { useRerun } from './useRerun';

/** The screen renders `entrySheets` once, outside its recycled rows. */
export function useEntryActions() {
  const { t, formatDate } = useLocalizer();
  const deleteCalculations = useDeleteCalculations();
  const { startRerun, rerunSheet } = useRerun();
  const [menuEntry, setMenuEntry] = useState<HistoryEntry | null>(null);

  function deleteEntry({ calculations, primary }: HistoryEntry) {
    return deleteCalculations(
      calculations.map(({ id }) => id),
      t(primary.comparisonGroupId ? 'history.comparisonDeleted' : 'history.calculationDeleted'),
    );
  }
  const deleteAction = useWriteAction(deleteEntry);

  function listMenuActions(entry: HistoryEntry): IconAction[] {
    return [
      { icon: 'receipt-outline', label: t('history.seeDetails'), onPress: () => openEntry(entry) },
      {
        icon: 'refresh-outline',
        label: t('product.rerun.action'),
        onPress: () => startRerun(entry.primary),
      },
      { icon: 'share-outline', label: t('common.export'), onPress: () => openEntryExport(entry) },
      {
        icon: 'trash-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => deleteAction.run(entry),
      },
    ];
  }

  const entrySheets = (
    <>
      {menuEntry && (
        <ActionSheet
          title={`${menuEntry.primary.productName} · ${formatDate(menuEntry.primary.createdAt)}`}
          actions={listMenuActions(menuEntry)}
          onClose={() => setMenuEntry(null)}
        />
      )}
      {rerunSheet}
    </>
  );
  const entryActions: EntryActions = { openMenu: setMenuEntry, deleteEntry };
  return { entryActions, entrySheets, startRerun };
}
