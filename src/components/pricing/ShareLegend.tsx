import type { Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';

import { FigureRow, type Figure } from '../layout/FigureRow';

import { getProfitTone } from './profitTone';
import type { PriceShares } from './ProportionBar';

/** The amounts of a ProportionBar, in the same order and colors. */
export function ShareLegend({ shares, currency }: { shares: PriceShares; currency: Currency }) {
  const { t, formatMoney } = useLocalizer();
  const costs: Figure = {
    label: t('pricing.costs'),
    tone: 'red',
    value: formatMoney(shares.sellerCosts, currency),
  };
  const fees: Figure = {
    label: t('pricing.fees'),
    tone: 'orange',
    value: formatMoney(shares.platformFees, currency),
  };
  const profit: Figure = {
    label: t(shares.profit < 0 ? 'pricing.loss' : 'pricing.profit'),
    tone: getProfitTone(shares.profit),
    value: formatMoney(shares.profit, currency),
  };
  return <FigureRow figures={shares.platformFees > 0 ? [costs, fees, profit] : [costs, profit]} />;
}
