import { router } from 'expo-router';

import type { HistoryEntry } from '@/logic/history/historyEntry';

export function openEntry({ id, primary }: HistoryEntry): void {
  router.push(
    primary.comparisonGroupId
      ? { pathname: '/comparison/[groupId]', params: { groupId: id } }
      : { pathname: '/calculation/[id]', params: { id } },
  );
}

export function openEntryExport({ id, primary }: HistoryEntry): void {
  const params = primary.comparisonGroupId ? { comparisonGroupId: id } : { calculationId: id };
  router.push({ pathname: '/export', params });
}
