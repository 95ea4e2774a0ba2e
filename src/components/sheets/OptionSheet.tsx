import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { OptionRow, type RowContent } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';

import { Sheet } from './Sheet';

export interface Option<Value> extends RowContent {
  value: Value;
}

export interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Undefined selects no option. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ title, options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={title}>
      <RowGroup>
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

interface OptionSheetProps<Value> extends PropsWithChildren, OptionListProps<Value> {
  onClose: () => void;
}

/** Picks one option and closes. `children` appear under the list. */
export function OptionSheet<Value>({
  onChange,
  onClose,
  children,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet title={listProps.title} onClose={onClose}>
      <OptionList {...listProps} onChange={selectOption} />
      {children}
    </Sheet>
  );
}
