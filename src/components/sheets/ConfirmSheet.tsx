import { useLocalizer } from '@/state/appContext';

import { Button } from '../controls/Button';
import { Text } from '../text/Text';

import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'destructive' | 'primary';
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirming calls `onClose`, then `onConfirm`. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'destructive',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useLocalizer();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button variant={confirmVariant} label={confirmLabel} onPress={handleConfirm} />
          <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{message}</Text>
    </Sheet>
  );
}
