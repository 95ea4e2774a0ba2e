import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { NumberField } from '@/components/fields/NumberField';
import { DisclosureBody } from '@/components/layout/Disclosure';
import { Text } from '@/components/text/Text';
import { replaceAt } from '@/logic/arrays';
import { MAX_SHIPPING_COLUMNS, MAX_SHIPPING_ROWS } from '@/logic/limits';
import {
  appendWeightRow,
  insertPriceColumn,
  removePriceColumn,
} from '@/logic/marketplaces/shippingForm';
import { CURRENCY_SYMBOLS } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';

import { ShippingRows, type ShippingTableProps } from './ShippingRows';

/** Shows one price column at a time, so that the table fits a phone without sideways scrolling. */
export function ShippingTableEditor(props: ShippingTableProps) {
  const { table, errors, currency, onChange } = props;
  const { t } = useLocalizer();
  const [columnIndex, setColumnIndex] = useState(0);
  const symbol = CURRENCY_SYMBOLS[currency];

  function hasColumnError(index: number): boolean {
    return Object.keys(errors).some(
      (path) =>
        path === `shipping.priceFrom.${index}` || path.startsWith(`shipping.fees.${index}.`),
    );
  }

  function addColumn() {
    onChange(insertPriceColumn(table, columnIndex));
    setColumnIndex(columnIndex + 1);
  }

  function removeColumn() {
    onChange(removePriceColumn(table, columnIndex));
    setColumnIndex(columnIndex - 1);
  }

  return (
    <DisclosureBody>
      <NumberField
        label={t('platformEditor.shipping.addedGrams')}
        suffix="g"
        placeholder="0"
        inputMode="numeric"
        value={table.addedGrams}
        error={errors['shipping.addedGrams']}
        onChangeText={(addedGrams) => onChange({ ...table, addedGrams })}
      />
      <Text variant="footnote" tone="secondary">
        {t('platformEditor.shipping.columns')}
      </Text>
      <ChipGroup label={t('platformEditor.shipping.columns')}>
        {table.priceFrom.map((priceText, index) => (
          <Chip
            key={index}
            label={`${symbol} ${priceText || '…'}`}
            icon={hasColumnError(index) ? 'alert-circle' : undefined}
            isSelected={index === columnIndex}
            onPress={() => setColumnIndex(index)}
          />
        ))}
        {table.priceFrom.length < MAX_SHIPPING_COLUMNS && (
          <Chip
            role="button"
            icon="add"
            label={t('platformEditor.shipping.addColumn')}
            isSelected={false}
            onPress={addColumn}
          />
        )}
      </ChipGroup>
      {columnIndex > 0 && (
        <NumberField
          label={t('platformEditor.shipping.priceFrom')}
          prefix={symbol}
          value={table.priceFrom[columnIndex] ?? ''}
          error={errors[`shipping.priceFrom.${columnIndex}`]}
          onChangeText={(text) =>
            onChange({ ...table, priceFrom: replaceAt(table.priceFrom, columnIndex, text) })
          }
          accessory={
            <IconButton
              icon="remove-circle-outline"
              tone="red"
              label={t('platformEditor.shipping.removeColumn')}
              onPress={removeColumn}
            />
          }
        />
      )}
      <ShippingRows {...props} columnIndex={columnIndex} />
      {table.rows.length < MAX_SHIPPING_ROWS && (
        <Button
          variant="plain"
          icon="add"
          label={t('platformEditor.shipping.addRow')}
          onPress={() => onChange(appendWeightRow(table))}
        />
      )}
    </DisclosureBody>
  );
}
