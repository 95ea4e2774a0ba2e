import { saveStoredValue, type StoredValue } from '@/db/storedValueRepository';
import { MAX_COMPARED_SOURCES, MIN_COMPARED_SOURCES } from '@/logic/limits';
import type { FeeSource } from '@/logic/records/feeSource';
import { useDatabase } from '@/state/appContext';
import { useFeeSources } from '@/state/useFeeSources';
import { useStoredValue } from '@/state/useStoredValue';
import { useWriteAction } from '@/state/useWriteAction';

type SourceIds = FeeSource['id'][];

const COMPARED_SOURCES_VALUE: StoredValue<SourceIds> = {
  key: 'comparedSourceIds',
  defaultValue: [],
};

/** Returns the remembered selection, or the first sources while too few of it remain. */
export function useComparedSources(): [FeeSource[], (ids: SourceIds) => void] {
  const database = useDatabase();
  const sources = useFeeSources();
  const rememberedIds = useStoredValue(COMPARED_SOURCES_VALUE);
  const saveAction = useWriteAction((ids: SourceIds) =>
    saveStoredValue(database, COMPARED_SOURCES_VALUE, ids),
  );

  const rememberedSources = sources.filter((source) => rememberedIds.includes(source.id));
  const isRememberedUsable = rememberedSources.length >= MIN_COMPARED_SOURCES;
  return [
    isRememberedUsable ? rememberedSources : sources.slice(0, MAX_COMPARED_SOURCES),
    saveAction.run,
  ];
}
