import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { LoadingState, ReadErrorState } from '@/components/feedback/QueryStates';
import { RowGroup } from '@/components/layout/Card';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { searchScopes } from '@/db/reportRepository';
import type { Calculation } from '@/logic/records/calculation';
import type { RecordScopeKind } from '@/logic/reportScope';
import { useDatabase, useLocalizer } from '@/state/appContext';

import { SearchField } from '../history/SearchField';

import { getSubjectRowContent } from './subjectRowContent';

const MAX_RESULT_COUNT = 50;

interface SubjectPickerSheetProps {
  kind: RecordScopeKind;
  onSelect: (subject: Calculation) => void;
  onClose: () => void;
}

export function SubjectPickerSheet({ kind, onSelect, onClose }: SubjectPickerSheetProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const database = useDatabase();
  const [productText, setProductText] = useState('');
  const {
    data: subjects,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['calculations', 'exportSubjects', { kind, productText }],
    queryFn: () => searchScopes(database, { kind, productText, limit: MAX_RESULT_COUNT }),
    placeholderData: keepPreviousData,
  });

  return (
    <Sheet title={t(`exportScreen.choose.${kind}`)} onClose={onClose}>
      <SearchField text={productText} onChangeText={setProductText} />
      {isPending && <LoadingState />}
      {isError && <ReadErrorState onRetry={() => void refetch()} />}
      {subjects?.length === 0 && (
        <Text tone="secondary" align="center">
          {t('exportScreen.noResults')}
        </Text>
      )}
      {subjects && subjects.length > 0 && (
        <RowGroup>
          {subjects.map((subject) => (
            <ListRow
              key={subject.id}
              {...getSubjectRowContent(kind, subject, localizer)}
              onPress={() => onSelect(subject)}
            />
          ))}
        </RowGroup>
      )}
      {subjects?.length === MAX_RESULT_COUNT && (
        <Text variant="footnote" tone="secondary" align="center">
          {t('exportScreen.resultLimit', { max: MAX_RESULT_COUNT })}
        </Text>
      )}
    </Sheet>
  );
}
