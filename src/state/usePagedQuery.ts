import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Database } from '@/db/database';
import {
  canWindowShift,
  getNextWindow,
  getPreviousWindow,
  type ListWindow,
} from '@/logic/history/listWindow';

import { useDatabase } from './appContext';

interface PagedQueryOptions<Scope, Item> {
  queryKey: readonly string[];
  /** What to list, such as a filter. Another identity restarts the list from its first page. */
  scope: Scope;
  pageSize: number;
  listItems: (database: Database, scope: Scope, listWindow: ListWindow) => Promise<Item[]>;
}

export interface PagedQuery<Scope, Item> {
  /** While a new scope loads, this still holds the previous one. */
  data: { scope: Scope; restartCount: number; items: Item[] } | undefined;
  isError: boolean;
  canShift: boolean;
  loadNextPage: () => void;
  loadPreviousPage: () => void;
  retry: () => void;
}

/** Keeps a few pages of a list in memory, however far the seller scrolls. */
export function usePagedQuery<Scope, Item>({
  queryKey,
  scope,
  pageSize,
  listItems,
}: PagedQueryOptions<Scope, Item>): PagedQuery<Scope, Item> {
  const database = useDatabase();
  const firstWindow = { offset: 0, limit: pageSize };
  const [request, setRequest] = useState({ scope, listWindow: firstWindow, restartCount: 0 });
  // One query for the whole window, so a write between two pages cannot repeat or skip an item.
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [...queryKey, request],
    queryFn: async () => ({
      ...request,
      items: await listItems(database, request.scope, request.listWindow),
    }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

  // Waiting for the running query keeps fast typing from queueing one search per key press.
  const isPastEnd = data?.items.length === 0 && request.listWindow.offset > 0;
  if (!isFetching && (scope !== request.scope || isPastEnd)) {
    setRequest({ scope, listWindow: firstWindow, restartCount: request.restartCount + 1 });
  }

  function moveWindow(getWindow: typeof getNextWindow) {
    if (data?.restartCount !== request.restartCount) return;
    const listWindow = getWindow(data.listWindow, data.items.length, pageSize);
    if (listWindow) setRequest({ ...request, listWindow });
  }

  return {
    data,
    isError,
    canShift: data !== undefined && canWindowShift(data.listWindow, pageSize),
    loadNextPage: () => moveWindow(getNextWindow),
    loadPreviousPage: () => moveWindow(getPreviousWindow),
    retry: () => void refetch(),
  };
}
