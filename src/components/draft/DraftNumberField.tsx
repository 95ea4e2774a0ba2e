import type { DraftField } from '@/logic/calculator/draft';
import { useDraftProperty } from '@/state/draftStore';

import { NumberField, type NumberFieldProps } from '../fields/NumberField';

interface DraftNumberFieldProps extends Omit<NumberFieldProps, 'value' | 'onChangeText'> {
  name: DraftField;
}

export function DraftNumberField({ name, ...fieldProps }: DraftNumberFieldProps) {
  const [text, setText] = useDraftProperty(name);
  return <NumberField {...fieldProps} value={text} onChangeText={setText} />;
}
