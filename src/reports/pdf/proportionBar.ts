import type { Localizer } from '@/i18n/localizer';
import type { Currency } from '@/logic/money/currency';
import type { Breakdown } from '@/logic/pricing/breakdown';
import { LIGHT_PALETTE } from '@/theme/palette';

import { FONTS, type FluidBlock } from './layout';
import { markup, type Markup } from './markup';

type Shares = Pick<Breakdown, 'sellerCosts' | 'platformFees' | 'profit'>;
type BarPart = 'costs' | 'fees' | 'profit' | 'loss';

const { text, tint } = LIGHT_PALETTE;

/** The app's hues in a dark, a light and a medium shade, which stay distinct in grayscale. */
const PART_COLORS: Record<BarPart, string> = {
  costs: text.red,
  fees: '#FFB84D',
  profit: '#28A148',
  loss: tint.red,
};
const PART_GAP = 2;
const STRIPE_SPACING = 6;
const SWATCH_SIZE = 10;

function renderStripes(width: number, height: number): Markup {
  const stripes = Array.from(
    { length: Math.ceil((width + height) / STRIPE_SPACING) + 1 },
    (_, index) => `M${index * STRIPE_SPACING} -1l-${height + 2} ${height + 2}`,
  );
  return markup`<path d="${stripes}" stroke="${text.red}" stroke-width="1.5"/>`;
}

function renderPart(part: BarPart, width: number, height: number): Markup {
  const stripes =
    part === 'loss' &&
    markup`<svg width="${width}" height="${height}">${renderStripes(width, height)}</svg>`;
  return markup`<div style="width: ${width}px; height: ${height}px; background: ${PART_COLORS[part]}">${stripes}</div>`;
}

function renderTrack(parts: Markup[], cornerRadius: number, marginTop = 0): Markup {
  return markup`<div class="spread" style="margin-top: ${marginTop}px; border-radius: ${cornerRadius}px; overflow: hidden">${parts}</div>`;
}

/** Costs, fees and profit as parts of a price. What the price does not cover is hatched. */
export function createProportionBar(
  { sellerCosts, platformFees, profit }: Shares,
  barHeight = 9,
): FluidBlock {
  const price = sellerCosts + platformFees + profit;
  const allParts: { part: BarPart; amount: number }[] = [
    { part: 'costs', amount: Math.min(sellerCosts, price) },
    { part: 'fees', amount: Math.min(platformFees, price - sellerCosts) },
    { part: profit < 0 ? 'loss' : 'profit', amount: Math.abs(profit) },
  ];
  const parts = allParts.filter(({ amount }) => amount > 0);
  const total = price - Math.min(profit, 0);
  const height = Math.max(barHeight, FONTS.cell.lineHeight);

  return (width) => {
    const scale = (width - PART_GAP * (parts.length - 1)) / total;
    const shapes = parts.map(({ part, amount }) => renderPart(part, amount * scale, barHeight));
    return { content: renderTrack(shapes, barHeight / 2, (height - barHeight) / 2), height };
  };
}

/** A color swatch, followed by `label`. */
function renderLegendEntry(part: BarPart, label: Markup): Markup {
  return markup`<div class="row">${renderTrack([renderPart(part, SWATCH_SIZE, SWATCH_SIZE)], 3)}${label}</div>`;
}

/** The key to the bars of `allShares`, for a table's header. */
export function createBarLegend(allShares: readonly Shares[], { t }: Localizer): FluidBlock {
  const labels: [BarPart, string][] = [
    ['costs', t('pricing.costs')],
    ['fees', t('pricing.fees')],
    ['profit', t('pricing.profit')],
  ];
  if (allShares.some(({ profit }) => profit < 0)) labels.push(['loss', t('reports.loss')]);
  const entries = labels.map(([part, label]) => renderLegendEntry(part, markup`${label}`));
  // The entries wrap onto at most two lines.
  return () => ({
    content: markup`<div class="legend detail secondary">${entries}</div>`,
    height: 2 * FONTS.detail.lineHeight,
  });
}

/** The parts of one full-width bar with their amounts, in the bar's order. */
export function createAmountLegend(
  shares: Shares,
  currency: Currency,
  { t, formatMoney }: Localizer,
): FluidBlock {
  const renderAmount = (part: BarPart, amount: number) =>
    renderLegendEntry(
      part,
      markup`<p>${t(`pricing.${part}`)} <b>${formatMoney(amount, currency)}</b></p>`,
    );
  const entries = [
    renderAmount('costs', shares.sellerCosts),
    shares.platformFees > 0 && renderAmount('fees', shares.platformFees),
    renderAmount(shares.profit < 0 ? 'loss' : 'profit', shares.profit),
  ];
  return () => ({
    content: markup`<div class="spread cell single-line">${entries}</div>`,
    height: FONTS.cell.lineHeight,
  });
}
