import { divideRoundingUp } from '../money/integerMath';
import { getPriceFormula } from '../pricing/priceFormula';
import { splitPriceRange, type PriceRange } from '../pricing/priceRange';
import { findSegment, type PricingModel } from '../pricing/pricingModel';
import { BREAK_EVEN_TARGET, getUnroundedProfit } from '../pricing/profitCurve';

export interface WinnerRange extends PriceRange {
  /** Indexes into the compared models. There are several when their profit is equal throughout. */
  winnerIndexes: number[];
}

/** Returns each price at which one model's line overtakes another's, with the fees at `price`. */
function listCrossingPrices(models: readonly PricingModel[], price: number): number[] {
  const formulas = models.map((model) =>
    getPriceFormula(model, findSegment(model, price), BREAK_EVEN_TARGET),
  );
  return formulas.flatMap((steeper) =>
    formulas
      .filter(
        (flatter) =>
          steeper.denominator > flatter.denominator && steeper.numerator > flatter.numerator,
      )
      .map((flatter) =>
        divideRoundingUp(
          steeper.numerator - flatter.numerator,
          BigInt(steeper.denominator - flatter.denominator),
        ),
      ),
  );
}

/** No two lines cross inside `range`, so the sum of the profit at its ends orders them. */
function findWinnerIndexes(
  models: readonly PricingModel[],
  { minPrice, maxPrice }: PriceRange,
): number[] {
  const scores = models.map(
    (model) => getUnroundedProfit(model, minPrice) + getUnroundedProfit(model, maxPrice),
  );
  return scores.flatMap((score, index) => (scores.every((other) => other <= score) ? [index] : []));
}

/** Partitions the finite `range` by the most profitable of `models`, which share a currency. */
export function listWinnerRanges(
  models: readonly PricingModel[],
  range: PriceRange,
): WinnerRange[] {
  const step = models[0]?.step ?? 1;
  const segmentStarts = models.flatMap((model) =>
    model.segments.map((segment) => segment.minPrice),
  );
  const parts = splitPriceRange(range, segmentStarts, step).flatMap((linearRange) =>
    splitPriceRange(linearRange, listCrossingPrices(models, linearRange.minPrice), step),
  );

  const winnerRanges: WinnerRange[] = [];
  for (const part of parts) {
    const winnerIndexes = findWinnerIndexes(models, part);
    const previousRange = winnerRanges.at(-1);
    if (previousRange?.winnerIndexes.join() === winnerIndexes.join()) {
      previousRange.maxPrice = part.maxPrice;
    } else {
      winnerRanges.push({ ...part, winnerIndexes });
    }
  }
  return winnerRanges;
}
