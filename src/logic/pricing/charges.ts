import { toBasisPoints } from '../money/integerMath';
import type { SaleInputs } from '../records/calculation';
import type { CostLine } from '../records/costStructure';
import type { CostLineKind } from '../records/enums';

const PLATFORM_CHARGE_KINDS = ['commission', 'fixedFee', 'serviceFee', 'tableShipping'] as const;

export type ChargeKind =
  | (typeof PLATFORM_CHARGE_KINDS)[number]
  | 'goods'
  | 'packaging'
  | 'shipping'
  | 'otherCosts'
  | 'extra'
  | 'ads'
  | 'affiliate'
  | 'costLine';

export interface Charge {
  kind: ChargeKind;
  basis: CostLineKind;
  /** Cents when `basis` is "fixed", otherwise basis points. */
  value: number;
  /** The seller's label, for a "costLine". */
  label?: string;
  /** Set where a minimum or a cap replaces the usual charge. */
  limit?: 'minimum' | 'cap';
}

/** Platform charges are deducted from the payout. The seller pays all other charges. */
export function isPlatformCharge(kind: ChargeKind): boolean {
  return PLATFORM_CHARGE_KINDS.some((platformKind) => platformKind === kind);
}

export function createFixedCharge(kind: ChargeKind, cents: number): Charge {
  return { kind, basis: 'fixed', value: cents };
}

export function createPctCharge(kind: ChargeKind, pct: number): Charge {
  return { kind, basis: 'pctOfPrice', value: toBasisPoints(pct) };
}

export function createCostLineCharge({ label, kind, value }: CostLine): Charge {
  return {
    kind: 'costLine',
    label,
    basis: kind,
    value: kind === 'fixed' ? value : toBasisPoints(value),
  };
}

export function getGoodsCost(inputs: SaleInputs): number {
  return inputs.productCost * inputs.units;
}

/** Returns the amount that a markup is a percentage of. */
export function getMarkupBase(inputs: SaleInputs): number {
  return getGoodsCost(inputs) + inputs.packagingCost;
}

/** Returns the charges that are the same on every platform and at every price. */
export function listSaleCharges(inputs: SaleInputs): Charge[] {
  const optionalCharges = [
    createFixedCharge('shipping', inputs.shippingCost),
    createFixedCharge('otherCosts', inputs.otherCosts),
    createPctCharge('ads', inputs.adsPct),
    createPctCharge('affiliate', inputs.affiliatePct),
  ];
  return [
    createFixedCharge('goods', getGoodsCost(inputs)),
    createFixedCharge('packaging', inputs.packagingCost),
    ...optionalCharges.filter((charge) => charge.value > 0),
  ];
}

export function sumCharges(charges: readonly Charge[], basis: CostLineKind): number {
  return charges.reduce((sum, charge) => (charge.basis === basis ? sum + charge.value : sum), 0);
}
