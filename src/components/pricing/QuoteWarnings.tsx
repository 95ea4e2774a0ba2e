import { describePriceRange } from '@/i18n/describeFees';
import { findSegment } from '@/logic/pricing/pricingModel';
import { findPriceTrap } from '@/logic/pricing/profitCurve';
import type { PricedQuote } from '@/logic/pricing/quote';
import { useLocalizer } from '@/state/appContext';

import { Notice } from '../feedback/Notice';

interface QuoteWarningsProps {
  quote: PricedQuote;
  onSelectPrice: (price: number) => void;
}

function PriceTrapNotice({ quote: { model, breakdown }, onSelectPrice }: QuoteWarningsProps) {
  const { t, formatMoney } = useLocalizer();
  const trap = findPriceTrap(model, breakdown.price);
  if (!trap) return null;

  const { currency } = model.inputs;
  const price = formatMoney(trap.betterPrice, currency);
  const sentences = [
    t('pricing.trap.message', {
      price,
      gain: formatMoney(trap.betterProfit - breakdown.profit, currency),
    }),
  ];
  if (trap.recoveryPrice !== null) {
    sentences.push(
      t('pricing.trap.recovery', { price: formatMoney(trap.recoveryPrice, currency) }),
    );
  }
  return (
    <Notice
      testID="price-trap"
      accent="orange"
      title={t('pricing.trap.title')}
      message={sentences.join(' ')}
      action={{
        label: t('pricing.usePrice', { price }),
        onPress: () => onSelectPrice(trap.betterPrice),
      }}
    />
  );
}

function BandNotice({ quote: { model, breakdown, suggestion } }: { quote: PricedQuote }) {
  const localizer = useLocalizer();
  const { band } = findSegment(model, breakdown.price);
  const isFallbackPrice = suggestion?.price === breakdown.price && suggestion.hasBandWarning;
  if (band.isCovered && !isFallbackPrice) return null;

  const range = band.feeBand ?? {
    minPrice: band.minPrice,
    maxPrice: band.maxPrice === Infinity ? null : band.maxPrice,
  };
  const bandName = describePriceRange(range, model.inputs.currency, localizer);
  const key = band.isCovered ? 'pricing.bandEdgeWarning' : 'pricing.uncoveredPriceWarning';
  return <Notice accent="orange" message={localizer.t(key, { band: bandName })} />;
}

/** Everything that the seller should know about the price in `quote.breakdown`. */
export function QuoteWarnings({ quote, onSelectPrice }: QuoteWarningsProps) {
  const { t } = useLocalizer();
  const { suggestion, breakdown } = quote;
  return (
    <>
      <PriceTrapNotice quote={quote} onSelectPrice={onSelectPrice} />
      <BandNotice quote={quote} />
      {suggestion?.price === breakdown.price && suggestion.isEndingSkipped && (
        <Notice accent="blue" message={t('pricing.endingSkipped')} />
      )}
    </>
  );
}
