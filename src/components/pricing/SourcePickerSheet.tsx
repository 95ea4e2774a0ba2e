import { router } from 'expo-router';

import { NO_PLATFORM_SOURCE } from '@/logic/records/feeSource';
import { useLocalizer } from '@/state/appContext';
import { useFeeSources } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { OptionSheet } from '../sheets/OptionSheet';

import { getSourceRowContent } from './sourceRowContent';

/** The last row of a sheet that lists fee sources. `onClose` closes that sheet. */
export function AddPlatformRow({ onClose }: { onClose: () => void }) {
  const { t } = useLocalizer();

  function openAddPlatform() {
    onClose();
    router.push('/platform/add');
  }

  return (
    <RowGroup>
      <ListRow icon="add" tone="blue" title={t('platforms.add')} onPress={openAddPlatform} />
    </RowGroup>
  );
}

interface SourcePickerSheetProps {
  /** Null is "No platform", and undefined selects nothing. */
  sourceId: string | null | undefined;
  onChange: (sourceId: string | null) => void;
  onClose: () => void;
}

export function SourcePickerSheet({ sourceId, onChange, onClose }: SourcePickerSheetProps) {
  const localizer = useLocalizer();
  const { currency } = useSettings();
  const sources = useFeeSources();
  const options = [...sources, NO_PLATFORM_SOURCE].map(({ id, snapshot }) => ({
    value: id,
    ...getSourceRowContent(snapshot, currency, localizer),
  }));
  return (
    <OptionSheet
      title={localizer.t('pricing.platform')}
      options={options}
      value={sourceId}
      onChange={onChange}
      onClose={onClose}
    >
      <AddPlatformRow onClose={onClose} />
    </OptionSheet>
  );
}
