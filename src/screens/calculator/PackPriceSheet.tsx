import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { useMoneyInputProps } from '@/components/fields/fieldUnits';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { getUnitCost, MAX_PACK_COUNT } from '@/logic/calculator/packPrice';
import { combineFields, getVisibleErrors } from '@/logic/fieldErrors';
import type { Currency } from '@/logic/money/currency';
import { parseCount, parseMoney } from '@/logic/money/parseField';
import { useLocalizer } from '@/state/appContext';

interface PackPriceSheetProps {
  currency: Currency;
  onApply: (unitCost: number) => void;
  onClose: () => void;
}

export function PackPriceSheet({ currency, onApply, onClose }: PackPriceSheetProps) {
  const { t, decimalMark, formatMoney } = useLocalizer();
  const moneyProps = useMoneyInputProps(currency);
  const [priceText, setPriceText] = useState('');
  const [countText, setCountText] = useState('');
  const pack = combineFields({
    price: parseMoney(priceText, currency, decimalMark, { isZeroAllowed: false }),
    count: parseCount(countText, decimalMark, MAX_PACK_COUNT),
  });
  const errors = getVisibleErrors(pack, false);
  const unitCost = pack.ok ? getUnitCost(pack.value.price, pack.value.count, currency) : 0;

  function applyUnitCost() {
    onApply(unitCost);
    onClose();
  }

  return (
    <Sheet
      title={t('calculator.pack.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('calculator.pack.apply', { cost: formatMoney(unitCost, currency) })}
          isDisabled={!pack.ok}
          onPress={applyUnitCost}
        />
      }
    >
      <Section footnote={t('calculator.pack.hint')}>
        <RowGroup>
          <NumberField
            {...moneyProps}
            autoFocus
            label={t('calculator.pack.price')}
            value={priceText}
            onChangeText={setPriceText}
            error={errors.price}
          />
          <NumberField
            inputMode="numeric"
            label={t('calculator.pack.count')}
            value={countText}
            onChangeText={setCountText}
            error={errors.count}
          />
        </RowGroup>
      </Section>
    </Sheet>
  );
}
