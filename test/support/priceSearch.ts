// A reference implementation that tries every cent. It shares no code with the engine.
// Unrounded amounts are integers in ten-thousandths of a cent.

const SCALE = 10_000;
const ENDING_CENTS = { '.90': 90, '.99': 99, whole: 0 };

const toRate = (pct) => Math.round(pct * 100);

function findBand(fees, price) {
  const getDistance = (band) =>
    Math.max(band.minPrice - price, price - (band.maxPrice ?? Infinity), 0);
  const feeBand = fees.feeBands.reduce(
    (closest, band) => (getDistance(band) < getDistance(closest) ? band : closest),
    fees.feeBands[0],
  );
  const columnIndex = fees.shipping?.priceFrom.findLastIndex((priceFrom) => priceFrom <= price);
  return {
    key: `${feeBand?.minPrice}:${columnIndex}`,
    isCovered: !feeBand || getDistance(feeBand) === 0,
    commissionPct: feeBand?.commissionPct ?? fees.commissionPct,
    fixedFee: feeBand?.fixedFee ?? fees.fixedFee,
    shippingFee: fees.shipping?.rows[0].fees[columnIndex] ?? 0,
  };
}

function listLines(fees, band, inputs, price) {
  const createShare = (pct) => ({ amount: price * toRate(pct), rate: toRate(pct) });
  const createFixed = (cents) => ({ amount: cents * SCALE, rate: 0 });
  const applyCap = (share, cap) => (share.amount < cap.amount ? share : cap);
  const applyLowPriceCap = (fee) =>
    price < fees.lowPriceCap?.below
      ? applyCap(createShare(fees.lowPriceCap.pct), createFixed(fee))
      : createFixed(fee);

  const commission = createShare(band.commissionPct);
  const minCommission = createFixed(fees.minCommission ?? 0);
  return [
    commission.amount < minCommission.amount ? minCommission : commission,
    applyLowPriceCap(band.fixedFee),
    applyLowPriceCap(band.shippingFee),
    applyCap(createShare(fees.serviceFee?.pct ?? 0), createFixed(fees.serviceFee?.cap ?? 0)),
    createShare(fees.extraPct),
    createShare(inputs.adsPct),
    createFixed(inputs.productCost * inputs.units + inputs.packagingCost),
  ];
}

function reachesTarget(fees, band, inputs, price) {
  const { kind, value } = inputs.target;
  const lines = listLines(fees, band, inputs, price);
  const marginRate = kind === 'margin' ? toRate(value) : 0;
  const denominator = lines.reduce((rest, line) => rest - line.rate, SCALE - marginRate);
  const profit = lines.reduce((rest, line) => rest - line.amount, price * SCALE);
  const requiredProfit = {
    margin: price * marginRate,
    markup: (inputs.productCost * inputs.units + inputs.packagingCost) * toRate(value),
    profit: value * SCALE,
  }[kind];
  return denominator > 100 && profit >= requiredProfit;
}

export function isTargetReached(fees, inputs, price) {
  return reachesTarget(fees, findBand(fees, price), inputs, price);
}

/** Returns null when no price up to `maxPrice` reaches the target. */
export function searchPrice(fees, inputs, maxPrice) {
  function findPrice(startPrice, isMatch) {
    for (let price = startPrice; price <= maxPrice; price += 1) {
      if (isTargetReached(fees, inputs, price) && isMatch(price)) return price;
    }
    return null;
  }
  // A band has one solution, even if profit falls again where its low-price cap ends.
  const solvedBandKeys = new Set();
  function isOwnBandSolution(price) {
    const band = findBand(fees, price);
    if (!band.isCovered || solvedBandKeys.has(band.key)) return false;
    solvedBandKeys.add(band.key);
    return !reachesTarget(fees, band, inputs, price - 1);
  }
  function hasAcceptableProfit(price) {
    const lines = listLines(fees, findBand(fees, price), inputs, price);
    const profit = lines.reduce((rest, line) => rest - Math.round(line.amount / SCALE), price);
    return profit >= (inputs.target.kind === 'profit' ? inputs.target.value : 0);
  }
  const hasEnding = (price) =>
    inputs.rounding === 'none' || price % 100 === ENDING_CENTS[inputs.rounding];

  const inBandPrice = findPrice(1, isOwnBandSolution);
  const basePrice = inBandPrice ?? findPrice(1, () => true);
  if (basePrice === null) return null;
  const price =
    findPrice(basePrice, (candidate) => hasEnding(candidate) && hasAcceptableProfit(candidate)) ??
    findPrice(basePrice, hasAcceptableProfit) ??
    basePrice;
  return { price, hasBandWarning: inBandPrice === null || !findBand(fees, price).isCovered };
}
