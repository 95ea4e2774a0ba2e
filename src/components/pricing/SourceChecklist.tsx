import { MAX_COMPARED_SOURCES } from '@/logic/limits';
import { useLocalizer } from '@/state/appContext';
import { useFeeSources } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

import { OptionRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';

import { getSourceRowContent } from './sourceRowContent';

type SourceId = string | null;

interface SourceChecklistProps {
  selectedIds: readonly SourceId[];
  onChange: (selectedIds: SourceId[]) => void;
}

/** Selects up to MAX_COMPARED_SOURCES of the seller's profiles and structures. */
export function SourceChecklist({ selectedIds, onChange }: SourceChecklistProps) {
  const localizer = useLocalizer();
  const { currency } = useSettings();
  const sources = useFeeSources();
  return (
    <RowGroup>
      {sources.map(({ id, snapshot }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <OptionRow
            key={id}
            {...getSourceRowContent(snapshot, currency, localizer)}
            role="checkbox"
            isSelected={isSelected}
            isDisabled={!isSelected && selectedIds.length >= MAX_COMPARED_SOURCES}
            onPress={() =>
              onChange(
                isSelected ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id],
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
