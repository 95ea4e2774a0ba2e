import { useMoneyInputProps } from '@/components/fields/fieldUnits';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/layout/Stack';
import type { FieldError } from '@/logic/fieldErrors';
import type { BandForm } from '@/logic/marketplaces/feeForm';
import type { Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';

interface BandFieldsProps {
  band: BandForm;
  currency: Currency;
  /** The profile's commission, which applies while the band's own is empty. */
  defaultCommissionText: string;
  getError: (name: keyof BandForm) => FieldError | undefined;
  onChange: (band: BandForm) => void;
}

export function BandFields({
  band,
  currency,
  defaultCommissionText,
  getError,
  onChange,
}: BandFieldsProps) {
  const { t } = useLocalizer();
  const moneyProps = useMoneyInputProps(currency);
  const getFieldProps = (name: keyof BandForm) => ({
    isFlexible: true,
    isNumeric: true,
    label: t(`platformEditor.bands.${name}`),
    value: band[name],
    error: getError(name),
    onChangeText: (text: string) => onChange({ ...band, [name]: text }),
  });
  return (
    <>
      <Row gap="sm" align="flex-start">
        <TextField {...getFieldProps('minPrice')} {...moneyProps} />
        <TextField
          {...getFieldProps('maxPrice')}
          prefix={moneyProps.prefix}
          placeholder={t('platformEditor.noLimit')}
        />
      </Row>
      <Row gap="sm" align="flex-start">
        <TextField {...getFieldProps('fixedFee')} prefix={moneyProps.prefix} />
        <TextField
          {...getFieldProps('commissionPct')}
          suffix="%"
          placeholder={defaultCommissionText}
        />
      </Row>
    </>
  );
}
