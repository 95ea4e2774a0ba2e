import { useQuery } from '@tanstack/react-query';

import { LoadingState, ReadErrorState } from '@/components/feedback/QueryStates';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { listHistorySources } from '@/db/historyRepository';
import { getSourceName } from '@/i18n/describePricing';
import { compareFolded } from '@/logic/foldText';
import type { FeeSource } from '@/logic/records/feeSource';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { useSourceLookup } from '@/state/useSourceLookup';

interface SourceFilterSheetProps {
  /** Null is every source. */
  selectedSource: FeeSource | null;
  onChange: (source: FeeSource | null) => void;
  onClose: () => void;
}

const ALL_SOURCES = 'all';

/** Offers the sources that have calculations, deleted ones included. */
export function SourceFilterSheet({ selectedSource, onChange, onClose }: SourceFilterSheetProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const database = useDatabase();
  const findSource = useSourceLookup();
  const { data, status, refetch } = useQuery({
    queryKey: ['calculations', 'historySources'],
    queryFn: () => listHistorySources(database),
  });

  const sources = (data ?? []).map((savedSource) => findSource(savedSource.id) ?? savedSource);
  const options = sources
    .map(({ id, snapshot }) => ({
      value: id,
      title: getSourceName(snapshot, localizer),
      subtitle: findSource(id) ? undefined : t('history.deletedSource'),
      leading: <SourceBadge source={snapshot} />,
    }))
    .sort((left, right) => compareFolded(left.title, right.title));

  return (
    <OptionSheet
      title={t('pricing.platform')}
      options={[{ value: ALL_SOURCES, title: t('history.allSources') }, ...options]}
      value={selectedSource ? selectedSource.id : ALL_SOURCES}
      onChange={(sourceId) => onChange(sources.find(({ id }) => id === sourceId) ?? null)}
      onClose={onClose}
    >
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ReadErrorState onRetry={() => void refetch()} />}
    </OptionSheet>
  );
}
