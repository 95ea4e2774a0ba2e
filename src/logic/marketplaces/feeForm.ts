import type { SaleCurrency } from '../money/currency';
import { formatAmount, formatPlainNumber, type DecimalMark } from '../money/formatNumber';
import type { FeeBand, FeeSchedule, ShippingTable } from '../records/platformProfile';

// A FeeSchedule as typed text. An empty optional field means that the fee does not apply.

export type BandForm = Record<keyof FeeBand, string>;

export interface ShippingRowForm {
  maxGrams: string;
  fees: string[];
}

export interface ShippingForm {
  addedGrams: string;
  priceFrom: string[];
  rows: ShippingRowForm[];
}

export type FeeField =
  | 'commissionPct'
  | 'fixedFee'
  | 'extraPct'
  | 'minCommission'
  | 'serviceFeePct'
  | 'serviceFeeCap'
  | 'lowPriceBelow'
  | 'lowPricePct';

export interface FeeForm extends Record<FeeField, string> {
  bands: BandForm[];
  shipping: ShippingForm | null;
}

export interface FormLocale {
  currency: SaleCurrency;
  decimalMark: DecimalMark;
}

export const EMPTY_FEE_FORM: FeeForm = {
  commissionPct: '',
  fixedFee: '',
  extraPct: '',
  minCommission: '',
  serviceFeePct: '',
  serviceFeeCap: '',
  lowPriceBelow: '',
  lowPricePct: '',
  bands: [],
  shipping: null,
};

export const EMPTY_BAND_FORM: BandForm = {
  minPrice: '',
  maxPrice: '',
  fixedFee: '',
  commissionPct: '',
};

export const EMPTY_SHIPPING_FORM: ShippingForm = {
  addedGrams: '',
  priceFrom: ['0'],
  rows: [{ maxGrams: '', fees: [''] }],
};

function toAmountText(
  cents: number | null | undefined,
  { currency, decimalMark }: FormLocale,
): string {
  return typeof cents === 'number' ? formatAmount(cents, currency, decimalMark) : '';
}

function toNumberText(value: number | null | undefined, { decimalMark }: FormLocale): string {
  return typeof value === 'number' ? formatPlainNumber(value, decimalMark) : '';
}

export function toBandForm(band: FeeBand, locale: FormLocale): BandForm {
  return {
    minPrice: toAmountText(band.minPrice, locale),
    maxPrice: toAmountText(band.maxPrice, locale),
    fixedFee: toAmountText(band.fixedFee, locale),
    commissionPct: toNumberText(band.commissionPct, locale),
  };
}

function toShippingForm(table: ShippingTable, locale: FormLocale): ShippingForm {
  return {
    addedGrams: toNumberText(table.addedGrams || null, locale),
    priceFrom: table.priceFrom.map((price) => toAmountText(price, locale)),
    rows: table.rows.map((row) => ({
      maxGrams: toNumberText(row.maxGrams, locale),
      fees: row.fees.map((fee) => toAmountText(fee, locale)),
    })),
  };
}

export function toFeeForm(fees: FeeSchedule, locale: FormLocale): FeeForm {
  return {
    commissionPct: toNumberText(fees.commissionPct, locale),
    fixedFee: toAmountText(fees.fixedFee || null, locale),
    extraPct: toNumberText(fees.extraPct || null, locale),
    minCommission: toAmountText(fees.minCommission, locale),
    serviceFeePct: toNumberText(fees.serviceFee?.pct, locale),
    serviceFeeCap: toAmountText(fees.serviceFee?.cap, locale),
    lowPriceBelow: toAmountText(fees.lowPriceCap?.below, locale),
    lowPricePct: toNumberText(fees.lowPriceCap?.pct, locale),
    bands: fees.feeBands.map((band) => toBandForm(band, locale)),
    shipping: fees.shipping ? toShippingForm(fees.shipping, locale) : null,
  };
}
