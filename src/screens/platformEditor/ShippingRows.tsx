import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { InputBox, type InputBoxProps } from '@/components/fields/InputBox';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { removeAt, replaceAt } from '@/logic/arrays';
import type { FieldError } from '@/logic/fieldErrors';
import type { ShippingForm, ShippingRowForm } from '@/logic/marketplaces/feeForm';
import type { FeeFormErrors } from '@/logic/marketplaces/parseFeeForm';
import { CURRENCY_SYMBOLS, type Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';
import { size, spacing } from '@/theme/tokens';

export interface ShippingTableProps {
  table: ShippingForm;
  errors: FeeFormErrors;
  currency: Currency;
  onChange: (table: ShippingForm) => void;
}

function Cell({ error, ...inputProps }: InputBoxProps & { error?: FieldError }) {
  return (
    <Column gap="xs" isFlexible>
      <InputBox {...inputProps} isNumeric isInvalid={error !== undefined} />
      <FieldMessage error={error} />
    </Column>
  );
}

export function ShippingRows({
  table,
  errors,
  currency,
  columnIndex,
  onChange,
}: ShippingTableProps & { columnIndex: number }) {
  const { t } = useLocalizer();
  const weightLabel = t('platformEditor.shipping.maxGrams');
  const feeLabel = t('platformEditor.shipping.fee');
  const setRow = (index: number, row: ShippingRowForm) =>
    onChange({ ...table, rows: replaceAt(table.rows, index, row) });

  return (
    <Column gap="xs">
      <View style={styles.header}>
        <Text variant="footnote" tone="secondary" style={styles.heading}>
          {weightLabel}
        </Text>
        <Text variant="footnote" tone="secondary" style={styles.heading}>
          {feeLabel}
        </Text>
      </View>
      {table.rows.map((row, index) => {
        const rowName = t('platformEditor.shipping.row', { number: index + 1 });
        return (
          <View key={index} style={styles.row}>
            <Cell
              label={`${weightLabel}, ${rowName}`}
              suffix="g"
              inputMode="numeric"
              placeholder={
                index === table.rows.length - 1 ? t('platformEditor.noLimit') : undefined
              }
              value={row.maxGrams}
              error={errors[`shipping.maxGrams.${index}`]}
              onChangeText={(maxGrams) => setRow(index, { ...row, maxGrams })}
            />
            <Cell
              label={`${feeLabel}, ${rowName}`}
              prefix={CURRENCY_SYMBOLS[currency]}
              value={row.fees[columnIndex] ?? ''}
              error={errors[`shipping.fees.${columnIndex}.${index}`]}
              onChangeText={(text) =>
                setRow(index, { ...row, fees: replaceAt(row.fees, columnIndex, text) })
              }
            />
            <IconButton
              icon="remove-circle-outline"
              tone="red"
              label={t('common.removeItem', { name: rowName })}
              isDisabled={table.rows.length === 1}
              onPress={() => onChange({ ...table, rows: removeAt(table.rows, index) })}
            />
          </View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.xs, paddingRight: size.touchTarget - spacing.xs },
  heading: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginRight: -spacing.sm,
  },
});
