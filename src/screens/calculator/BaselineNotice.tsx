import { Notice } from '@/components/feedback/Notice';
import { foldText } from '@/logic/foldText';
import { getBreakdown } from '@/logic/pricing/breakdown';
import type { PricedQuote } from '@/logic/pricing/quote';
import { useLocalizer } from '@/state/appContext';
import { useDraftProperty } from '@/state/draftStore';

/** After a re-run, compares today's price with the saved one. Renaming the product hides it. */
export function BaselineNotice({ quote: { model, breakdown } }: { quote: PricedQuote }) {
  const { t, formatDate, formatMoney, formatMoneyChange } = useLocalizer();
  const [baseline] = useDraftProperty('baseline');
  const [productName] = useDraftProperty('productName');
  if (!baseline || foldText(baseline.productName) !== foldText(productName)) return null;

  const { currency } = model.inputs;
  const priceChange = breakdown.price - baseline.resultPrice;
  const profitToday = getBreakdown(model, baseline.resultPrice).profit;
  const isUnchanged = priceChange === 0 && profitToday === baseline.profit;
  return (
    <Notice
      testID="rerun-difference"
      accent="blue"
      icon="time"
      title={t('calculator.baseline.title', { date: formatDate(baseline.createdAt) })}
      message={
        isUnchanged
          ? t('calculator.baseline.unchanged')
          : t('calculator.baseline.changed', {
              change: formatMoneyChange(priceChange, currency),
              price: formatMoney(baseline.resultPrice, currency),
              profitThen: formatMoney(baseline.profit, currency),
              profitNow: formatMoney(profitToday, currency),
            })
      }
    />
  );
}
