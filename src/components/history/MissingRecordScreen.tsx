import type { QueryStatus } from '@tanstack/react-query';

import { LoadingState, NotFoundState, ReadErrorState } from '../feedback/QueryStates';
import { Screen } from '../layout/Screen';

interface MissingRecordScreenProps {
  title: string;
  /** "success" means that the query found nothing. */
  status: QueryStatus;
  onRetry: () => void;
}

export function MissingRecordScreen({ title, status, onRetry }: MissingRecordScreenProps) {
  return (
    <Screen title={title}>
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ReadErrorState onRetry={onRetry} />}
      {status === 'success' && <NotFoundState />}
    </Screen>
  );
}
