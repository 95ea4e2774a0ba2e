import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { InputBox } from '@/components/fields/InputBox';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { getVisibleErrors } from '@/logic/fieldErrors';
import type { FormLocale } from '@/logic/marketplaces/feeForm';
import { CURRENCY_SYMBOLS } from '@/logic/money/currency';
import { COST_LINE_KINDS } from '@/logic/records/enums';
import { parseCostLine, type CostLineForm } from '@/logic/structures/structureForm';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

interface CostLineCardProps {
  line: CostLineForm;
  index: number;
  isLast: boolean;
  /** What the line costs in the preview. Zero while there is no price. */
  amount: number;
  locale: FormLocale;
  isSubmitted: boolean;
  onChange: (changes: Partial<CostLineForm>) => void;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

export function CostLineCard({
  line,
  index,
  isLast,
  amount,
  locale,
  isSubmitted,
  onChange,
  onMove,
  onRemove,
}: CostLineCardProps) {
  const { t, formatMoney } = useLocalizer();
  const errors = getVisibleErrors(parseCostLine(line, locale), isSubmitted);
  const title = t('structures.editor.line', { number: index + 1 });
  const name = line.label.trim() || title;
  const kindOptions = COST_LINE_KINDS.map((value) => ({
    value,
    label: t(`structures.kinds.${value}`),
  }));
  const unitProps =
    line.kind === 'fixed'
      ? { label: t('structures.editor.amount'), prefix: CURRENCY_SYMBOLS[locale.currency] }
      : { label: t('structures.editor.percentage'), suffix: '%' };

  return (
    <RowGroup>
      <View role="group" aria-label={title} style={styles.line}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text isStrong>{title}</Text>
            {amount > 0 && (
              <Text tone="red" isNumeric>
                {formatMoney(amount, locale.currency)}
              </Text>
            )}
          </View>
          <IconButton
            icon="arrow-up"
            label={t('structures.editor.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('structures.editor.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon="remove-circle-outline"
            tone="red"
            label={t('common.removeItem', { name })}
            onPress={onRemove}
          />
        </View>
        <Column gap="sm">
          <InputBox
            autoFocus={line.label === '' && line.value === ''}
            label={t('structures.editor.label')}
            placeholder={t('structures.editor.labelPlaceholder')}
            value={line.label}
            isInvalid={errors.label !== undefined}
            onChangeText={(label) => onChange({ label })}
          />
          <FieldMessage error={errors.label} />
          <SegmentedControl
            label={t('structures.editor.kind')}
            options={kindOptions}
            value={line.kind}
            onChange={(kind) => onChange({ kind })}
          />
        </Column>
        <NumberField
          {...unitProps}
          value={line.value}
          error={errors.value}
          onChangeText={(value) => onChange({ value })}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
