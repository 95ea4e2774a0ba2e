import { StyleSheet, View } from 'react-native';

import { hasBoxSize, parseBilledWeight, type DraftErrors } from '@/logic/calculator/parseDraft';
import type { FieldError } from '@/logic/fieldErrors';
import { useLocalizer } from '@/state/appContext';
import { useDraftProperty, useDraftSelector } from '@/state/draftStore';
import { size, spacing } from '@/theme/tokens';

import { SegmentedControl } from '../controls/SegmentedControl';
import { TextField } from '../fields/TextField';
import { SeparatedRows } from '../layout/Card';
import { Disclosure, DisclosureBody } from '../layout/Disclosure';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

import { DraftNumberField } from './DraftNumberField';

const BOX_FIELDS = ['boxLength', 'boxWidth', 'boxHeight'] as const;

const UNIT_OPTIONS = [
  { value: 'g', label: 'g' },
  { value: 'kg', label: 'kg' },
] as const;

function BoxSideField({ name, error }: { name: (typeof BOX_FIELDS)[number]; error?: FieldError }) {
  const { t } = useLocalizer();
  const [text, setText] = useDraftProperty(name);
  return (
    <TextField
      isFlexible
      isNumeric
      label={t(`calculator.${name}`)}
      suffix="cm"
      value={text}
      onChangeText={setText}
      error={error}
    />
  );
}

/** The draft's weight and optional box size. It belongs in a RowGroup. */
export function WeightFields({ errors }: { errors: DraftErrors }) {
  const { t, decimalMark, formatWeight } = useLocalizer();
  const [weightUnit, setWeightUnit] = useDraftProperty('weightUnit');
  const billedGrams = useDraftSelector((draft) => {
    const billedWeight = hasBoxSize(draft) ? parseBilledWeight(draft, decimalMark) : null;
    return billedWeight?.ok ? billedWeight.value : null;
  });

  return (
    <SeparatedRows>
      <DraftNumberField
        name="weight"
        label={t('pricing.weight')}
        suffix={weightUnit}
        error={errors.weight?.code === 'notWhole' ? t('calculator.wholeGrams') : errors.weight}
        accessory={
          <View style={styles.unitControl}>
            <SegmentedControl
              label={t('calculator.weightUnit')}
              options={UNIT_OPTIONS}
              value={weightUnit}
              onChange={setWeightUnit}
            />
          </View>
        }
      />
      <Disclosure
        title={t('calculator.boxSize')}
        summary={
          billedGrams === null
            ? undefined
            : t('calculator.billedWeight', { weight: formatWeight(billedGrams) })
        }
        hasError={BOX_FIELDS.some((name) => errors[name])}
      >
        <DisclosureBody>
          <Row gap="sm" align="flex-start">
            {BOX_FIELDS.map((name) => (
              <BoxSideField key={name} name={name} error={errors[name]} />
            ))}
          </Row>
          <Text variant="footnote" tone="secondary">
            {t('calculator.boxHint')}
          </Text>
        </DisclosureBody>
      </Disclosure>
    </SeparatedRows>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: size.touchTarget * 2, marginRight: spacing.xxs },
});
