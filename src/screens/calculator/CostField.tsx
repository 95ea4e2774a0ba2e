import { useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { DraftNumberField } from '@/components/draft/DraftNumberField';
import { useMoneyInputProps } from '@/components/fields/fieldUnits';
import type { FieldError } from '@/logic/fieldErrors';
import type { Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';
import { updateDraft } from '@/state/draftStore';
import { useSettings } from '@/state/useSettings';

import { PackPriceSheet } from './PackPriceSheet';

interface CostFieldProps {
  name: 'productCost' | 'packagingCost';
  label: string;
  currency: Currency;
  error?: FieldError;
}

/** A cost that can also be worked out from the price of a pack. */
export function CostField({ name, label, currency, error }: CostFieldProps) {
  const { t, formatAmount } = useLocalizer();
  const settings = useSettings();
  const moneyProps = useMoneyInputProps(currency);
  const [isPackSheetOpen, setIsPackSheetOpen] = useState(false);
  return (
    <>
      <DraftNumberField
        {...moneyProps}
        name={name}
        label={label}
        error={error}
        accessory={
          <IconButton
            icon="cube-outline"
            label={t('calculator.pack.open', { field: label })}
            onPress={() => setIsPackSheetOpen(true)}
          />
        }
      />
      {isPackSheetOpen && (
        <PackPriceSheet
          currency={currency}
          onApply={(unitCost) =>
            updateDraft(settings.currency, { [name]: formatAmount(unitCost, currency) })
          }
          onClose={() => setIsPackSheetOpen(false)}
        />
      )}
    </>
  );
}
