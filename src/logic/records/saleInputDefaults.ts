import type { SaleInputs } from './calculation';

/** The value of each input that a seller can leave empty. */
export const OPTIONAL_INPUT_DEFAULTS = {
  foreignCost: null,
  units: 1,
  packagingCost: 0,
  weightGrams: null,
  shippingCost: 0,
  otherCosts: 0,
  adsPct: 0,
  affiliatePct: 0,
} satisfies Partial<SaleInputs>;
