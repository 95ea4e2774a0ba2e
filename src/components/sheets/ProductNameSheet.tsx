import { useState } from 'react';

import { MAX_PRODUCT_NAME_LENGTH } from '@/logic/limits';
import { parseName } from '@/logic/records/parseName';
import { useLocalizer } from '@/state/appContext';

import { Button } from '../controls/Button';
import { TextField } from '../fields/TextField';
import { Card } from '../layout/Card';

import { Sheet } from './Sheet';

interface ProductNameSheetProps {
  title: string;
  text: string;
  hint?: string;
  onChangeText: (text: string) => void;
  /** Receives a valid name, after `onClose`. */
  onSubmit: (productName: string) => void;
  onClose: () => void;
}

export function ProductNameSheet({
  title,
  text,
  hint,
  onChangeText,
  onSubmit,
  onClose,
}: ProductNameSheetProps) {
  const { t } = useLocalizer();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = parseName(text, MAX_PRODUCT_NAME_LENGTH);

  function submitName() {
    setIsSubmitted(true);
    if (!name.ok) return;
    onClose();
    onSubmit(name.value);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitName} />}
    >
      <Card>
        <TextField
          autoFocus
          label={t('pricing.productName')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={submitName}
          hint={hint}
          error={isSubmitted && !name.ok ? name.error : undefined}
        />
      </Card>
    </Sheet>
  );
}
