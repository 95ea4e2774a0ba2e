import { PCT_INPUT_PROPS, useMoneyInputProps } from '@/components/fields/fieldUnits';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup, SeparatedRows } from '@/components/layout/Card';
import { Disclosure } from '@/components/layout/Disclosure';
import type { FeeField } from '@/logic/marketplaces/feeForm';
import { useLocalizer } from '@/state/appContext';

import type { FeeSectionProps } from './useProfileForm';

const ADDITIONAL_FIELDS = [
  'minCommission',
  'serviceFeePct',
  'serviceFeeCap',
  'lowPriceBelow',
  'lowPricePct',
] as const;

function useFieldProps({ form, errors, onChange }: FeeSectionProps) {
  const { t } = useLocalizer();
  return (name: FeeField) => ({
    label: t(`platformEditor.${name}`),
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) => onChange({ [name]: text }),
  });
}

export function BasicFeeFields(props: FeeSectionProps) {
  const { t } = useLocalizer();
  const getFieldProps = useFieldProps(props);
  const moneyProps = useMoneyInputProps(props.locale.currency);
  const { bands } = props.form;
  const hasBandCommission = bands.some((band) => band.commissionPct !== '');
  return (
    <RowGroup>
      <NumberField
        {...getFieldProps('commissionPct')}
        suffix="%"
        hint={hasBandCommission ? t('platformEditor.commissionReplaced') : undefined}
      />
      <NumberField
        {...getFieldProps('fixedFee')}
        {...moneyProps}
        hint={bands.length > 0 ? t('platformEditor.fixedFeeReplaced') : undefined}
      />
      <NumberField
        {...getFieldProps('extraPct')}
        {...PCT_INPUT_PROPS}
        hint={t('platformEditor.extraHint')}
      />
    </RowGroup>
  );
}

export function AdditionalFeeFields(props: FeeSectionProps) {
  const { t } = useLocalizer();
  const getFieldProps = useFieldProps(props);
  const { prefix } = useMoneyInputProps(props.locale.currency);
  const isInUse = ADDITIONAL_FIELDS.some((name) => props.form[name] !== '');
  return (
    <RowGroup>
      <Disclosure
        title={t('platformEditor.moreFees')}
        summary={t(isInUse ? 'platformEditor.inUse' : 'platformEditor.notInUse')}
        hasError={ADDITIONAL_FIELDS.some((name) => props.errors[name])}
      >
        <SeparatedRows>
          <NumberField {...getFieldProps('minCommission')} prefix={prefix} />
          <NumberField {...getFieldProps('serviceFeePct')} suffix="%" />
          <NumberField {...getFieldProps('serviceFeeCap')} prefix={prefix} />
          <NumberField {...getFieldProps('lowPriceBelow')} prefix={prefix} />
          <NumberField
            {...getFieldProps('lowPricePct')}
            suffix="%"
            hint={t('platformEditor.lowPriceHint')}
          />
        </SeparatedRows>
      </Disclosure>
    </RowGroup>
  );
}
