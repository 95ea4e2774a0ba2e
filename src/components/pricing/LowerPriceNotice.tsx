import type { Currency } from '@/logic/money/currency';
import type { LowerPrice } from '@/logic/pricing/suggestPrice';
import { useLocalizer } from '@/state/appContext';

import { Notice } from '../feedback/Notice';

interface LowerPriceNoticeProps {
  lowerPrice: LowerPrice;
  currency: Currency;
  /** Absent where the price is read-only. */
  onSelectPrice?: (price: number) => void;
}

export function LowerPriceNotice({ lowerPrice, currency, onSelectPrice }: LowerPriceNoticeProps) {
  const { t, formatMoney } = useLocalizer();
  const price = formatMoney(lowerPrice.price, currency);
  return (
    <Notice
      accent="blue"
      icon="pricetag"
      message={t(`pricing.lowerPrice.${lowerPrice.reason}`, { price })}
      action={
        onSelectPrice && {
          label: t('pricing.usePrice', { price }),
          onPress: () => onSelectPrice(lowerPrice.price),
        }
      }
    />
  );
}
