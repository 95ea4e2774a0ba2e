import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/fields/TextField';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/sheets/Sheet';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';

const VISIBLE_LINE_COUNT = 8;
const EXAMPLE_COST = 1850;

interface PasteSheetProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function PasteSheet({ text, onChangeText, onSubmit, onClose }: PasteSheetProps) {
  const { t, formatAmount } = useLocalizer();
  const { currency } = useSettings();
  const exampleLines = [
    `${t('catalog.fields.productName')}; ${t('catalog.fields.productCost')}`,
    `${t('catalog.paste.exampleName')}; ${formatAmount(EXAMPLE_COST, currency)}`,
  ];
  return (
    <Sheet
      title={t('catalog.start.paste')}
      onClose={onClose}
      footer={
        <Button
          label={t('catalog.paste.submit')}
          isDisabled={text.trim() === ''}
          onPress={onSubmit}
        />
      }
    >
      <Card>
        <TextField
          autoFocus
          multiline
          numberOfLines={VISIBLE_LINE_COUNT}
          textAlignVertical="top"
          enterKeyHint="enter"
          autoCorrect={false}
          label={t('catalog.paste.label')}
          hint={t('catalog.paste.hint')}
          placeholder={exampleLines.join('\n')}
          value={text}
          onChangeText={onChangeText}
        />
      </Card>
    </Sheet>
  );
}
