import { invertRate, toBasisPoints } from '../money/integerMath';
import type { FeeSchedule } from '../records/platformProfile';

import { createFixedCharge, createPctCharge, type Charge, type ChargeKind } from './charges';
import type { PriceBand } from './priceBands';

/** A charge that a minimum or a cap changes at `switchPrice`. */
export interface ChargeRule {
  switchPrice: number;
  chargeBelow: Charge;
  chargeFrom: Charge;
}

export function createConstantRule(charge: Charge): ChargeRule {
  return { switchPrice: 0, chargeBelow: charge, chargeFrom: charge };
}

function createCommissionRule(commissionPct: number, minCommission: number): ChargeRule {
  const pctCharge = createPctCharge('commission', commissionPct);
  if (minCommission === 0) return createConstantRule(pctCharge);

  const minimumCharge: Charge = {
    ...createFixedCharge('commission', minCommission),
    limit: 'minimum',
  };
  if (commissionPct === 0) return createConstantRule(minimumCharge);
  return {
    switchPrice: invertRate(minCommission, pctCharge.value),
    chargeBelow: minimumCharge,
    chargeFrom: pctCharge,
  };
}

function createServiceFeeRule({ pct, cap }: NonNullable<FeeSchedule['serviceFee']>): ChargeRule {
  const pctCharge = createPctCharge('serviceFee', pct);
  if (cap === null || pct === 0) return createConstantRule(pctCharge);
  return {
    switchPrice: invertRate(cap, pctCharge.value),
    chargeBelow: pctCharge,
    chargeFrom: { ...createFixedCharge('serviceFee', cap), limit: 'cap' },
  };
}

function createCappedFeeRule(
  kind: ChargeKind,
  fee: number,
  lowPriceCap: FeeSchedule['lowPriceCap'],
): ChargeRule {
  const fixedCharge = createFixedCharge(kind, fee);
  if (!lowPriceCap) return createConstantRule(fixedCharge);

  const capRate = toBasisPoints(lowPriceCap.pct);
  const fullFeePrice = capRate === 0 ? Infinity : invertRate(fee, capRate);
  return {
    switchPrice: Math.min(lowPriceCap.below, fullFeePrice),
    chargeBelow: { ...createPctCharge(kind, lowPriceCap.pct), limit: 'cap' },
    chargeFrom: fixedCharge,
  };
}

/** `shippingFees` is the shipping table's row for the product, or empty without a table. */
export function listPlatformRules(
  fees: FeeSchedule,
  band: PriceBand,
  shippingFees: readonly number[],
): ChargeRule[] {
  const commissionPct = band.feeBand?.commissionPct ?? fees.commissionPct;
  const fixedFee = band.feeBand?.fixedFee ?? fees.fixedFee;
  const shippingFee = shippingFees[band.shippingColumnIndex];

  const rules = [
    createCommissionRule(commissionPct, fees.minCommission ?? 0),
    createCappedFeeRule('fixedFee', fixedFee, fees.lowPriceCap),
  ];
  if (fees.serviceFee) rules.push(createServiceFeeRule(fees.serviceFee));
  if (shippingFee !== undefined) {
    rules.push(createCappedFeeRule('tableShipping', shippingFee, fees.lowPriceCap));
  }
  if (fees.extraPct > 0) rules.push(createConstantRule(createPctCharge('extra', fees.extraPct)));
  return rules;
}
