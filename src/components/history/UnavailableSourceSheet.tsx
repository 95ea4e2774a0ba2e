import { router } from 'expo-router';
import { useState } from 'react';

import { getSourceName } from '@/i18n/describePricing';
import type { SourceChoice } from '@/logic/calculator/draft';
import type { FeeSource } from '@/logic/records/feeSource';
import { useLocalizer } from '@/state/appContext';

import { Button } from '../controls/Button';
import { SourcePickerSheet } from '../pricing/SourcePickerSheet';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../text/Text';

/** "locked" is a cost structure without Premium. Its saved copy is locked too. */
export type UnavailableReason = 'deleted' | 'locked';

interface UnavailableSourceSheetProps {
  /** The source as it was saved. */
  source: FeeSource;
  reason: UnavailableReason;
  /** Called after `onClose`. */
  onChoose: (sourceChoice: SourceChoice) => void;
  onClose: () => void;
}

export function UnavailableSourceSheet({
  source,
  reason,
  onChoose,
  onClose,
}: UnavailableSourceSheetProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function keepSource() {
    onClose();
    if (reason === 'locked') router.push('/paywall');
    else onChoose({ type: 'snapshot', source });
  }

  if (isPickerOpen) {
    return (
      <SourcePickerSheet
        sourceId={undefined}
        onChange={(id) => onChoose({ type: 'current', id })}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={t(`product.rerun.${reason}.title`, {
        name: getSourceName(source.snapshot, localizer),
      })}
      onClose={onClose}
      footer={
        <>
          <Button label={t(`product.rerun.${reason}.confirm`)} onPress={keepSource} />
          <Button
            variant="secondary"
            label={t('product.rerun.chooseAnother')}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      }
    >
      <Text tone="secondary">{t(`product.rerun.${reason}.message`)}</Text>
    </Sheet>
  );
}
