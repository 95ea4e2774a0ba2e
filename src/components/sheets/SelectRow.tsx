import { useState } from 'react';

import { ListRow } from '../controls/ListRow';
import type { IconName } from '../text/Icon';

import { OptionSheet, type OptionListProps } from './OptionSheet';

interface SelectRowProps<Value> extends OptionListProps<Value> {
  icon?: IconName;
  /** Replaces the selected option's title in the row. */
  valueText?: string;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function SelectRow<Value>({ icon, valueText, ...listProps }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = listProps.options.find((option) => option.value === listProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={listProps.title}
        value={valueText ?? selectedOption?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
