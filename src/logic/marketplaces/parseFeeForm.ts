import type { FieldErrors } from '../fieldErrors';
import { parseMoney, parsePct, parseWeight } from '../money/parseField';
import type { ParsedNumber } from '../money/parseNumber';
import { findOverlappingBands, findUnorderedIndexes, sortBands } from '../records/feeRules';
import type { FeeBand, FeeSchedule, ShippingTable } from '../records/platformProfile';
import { createFailure, createSuccess, type Result } from '../result';

import type { BandForm, FeeForm, FormLocale, ShippingForm } from './feeForm';

/** Keyed by the path of the field in the form, such as "bands.0.minPrice". */
export type FeeFormErrors = FieldErrors<string>;

function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Each `read` function records an invalid field in `errors` and returns 0 for it. */
function createFieldReader({ currency, decimalMark }: FormLocale) {
  const errors: FeeFormErrors = {};
  function readNumber(path: string, parsed: ParsedNumber): number {
    if (parsed.ok) return parsed.value;
    errors[path] = parsed.error;
    return 0;
  }
  const hasErrors = (pathPrefix = '') =>
    Object.keys(errors).some((path) => path.startsWith(pathPrefix));
  return {
    errors,
    hasErrors,
    readMoney: (path: string, text: string) =>
      readNumber(path, parseMoney(text, currency, decimalMark)),
    readPct: (path: string, text: string) => readNumber(path, parsePct(text, decimalMark)),
    readGrams: (path: string, text: string, isZeroAllowed: boolean) =>
      readNumber(path, parseWeight(text, 'g', decimalMark, { isZeroAllowed })),
    toResult: <Value>(value: Value): Result<Value, FeeFormErrors> =>
      hasErrors() ? createFailure(errors) : createSuccess(value),
  };
}

type FieldReader = ReturnType<typeof createFieldReader>;

function readBand(
  form: BandForm,
  pathPrefix: string,
  { readMoney, readPct, errors }: FieldReader,
): FeeBand {
  const minPrice = isBlank(form.minPrice) ? 0 : readMoney(`${pathPrefix}minPrice`, form.minPrice);
  const maxPrice = isBlank(form.maxPrice)
    ? null
    : readMoney(`${pathPrefix}maxPrice`, form.maxPrice);
  if (maxPrice !== null && maxPrice < minPrice)
    errors[`${pathPrefix}maxPrice`] ??= { code: 'belowStart' };
  return {
    minPrice,
    maxPrice,
    fixedFee: readMoney(`${pathPrefix}fixedFee`, form.fixedFee),
    commissionPct: isBlank(form.commissionPct)
      ? undefined
      : readPct(`${pathPrefix}commissionPct`, form.commissionPct),
  };
}

function readBands(forms: readonly BandForm[], reader: FieldReader): FeeBand[] {
  const bands = forms.map((form, index) => readBand(form, `bands.${index}.`, reader));
  if (reader.hasErrors('bands.')) return bands;
  for (const { index, earlierIndex } of findOverlappingBands(bands)) {
    reader.errors[`bands.${index}.minPrice`] = { code: 'overlap', bandNumber: earlierIndex + 1 };
  }
  return sortBands(bands);
}

function readShippingTable(
  form: ShippingForm,
  { readMoney, readGrams, errors }: FieldReader,
): ShippingTable {
  const priceFrom = form.priceFrom.map((text, index) =>
    readMoney(`shipping.priceFrom.${index}`, text),
  );
  const rows = form.rows.map((row, index) => {
    const isUnlimited = index === form.rows.length - 1 && isBlank(row.maxGrams);
    return {
      maxGrams: isUnlimited ? null : readGrams(`shipping.maxGrams.${index}`, row.maxGrams, false),
      fees: row.fees.map((text, columnIndex) =>
        readMoney(`shipping.fees.${columnIndex}.${index}`, text),
      ),
    };
  });
  for (const index of findUnorderedIndexes(priceFrom)) {
    errors[`shipping.priceFrom.${index}`] ??= { code: 'notAscending' };
  }
  for (const index of findUnorderedIndexes(rows.map((row) => row.maxGrams))) {
    errors[`shipping.maxGrams.${index}`] ??= { code: 'notAscending' };
  }
  const addedGrams = isBlank(form.addedGrams)
    ? 0
    : readGrams('shipping.addedGrams', form.addedGrams, true);
  return { addedGrams, priceFrom, rows };
}

export function parseBandForm(form: BandForm, locale: FormLocale): Result<FeeBand, FeeFormErrors> {
  const reader = createFieldReader(locale);
  return reader.toResult(readBand(form, '', reader));
}

function readFixedFee(form: FeeForm, { readMoney }: FieldReader): number {
  return isBlank(form.fixedFee) ? 0 : readMoney('fixedFee', form.fixedFee);
}

/** Parses only the fields that adding a band depends on. */
export function parseBandFields(
  form: FeeForm,
  locale: FormLocale,
): Result<Pick<FeeSchedule, 'feeBands' | 'fixedFee'>, FeeFormErrors> {
  const reader = createFieldReader(locale);
  return reader.toResult({
    fixedFee: readFixedFee(form, reader),
    feeBands: readBands(form.bands, reader),
  });
}

export function parseFeeForm(
  form: FeeForm,
  locale: FormLocale,
): Result<FeeSchedule, FeeFormErrors> {
  const reader = createFieldReader(locale);
  const { readMoney, readPct } = reader;
  const fees: FeeSchedule = {
    commissionPct: readPct('commissionPct', form.commissionPct),
    fixedFee: readFixedFee(form, reader),
    extraPct: isBlank(form.extraPct) ? 0 : readPct('extraPct', form.extraPct),
    feeBands: readBands(form.bands, reader),
  };
  if (!isBlank(form.minCommission)) {
    fees.minCommission = readMoney('minCommission', form.minCommission);
  }
  if (!isBlank(form.serviceFeePct + form.serviceFeeCap)) {
    fees.serviceFee = {
      pct: readPct('serviceFeePct', form.serviceFeePct),
      cap: isBlank(form.serviceFeeCap) ? null : readMoney('serviceFeeCap', form.serviceFeeCap),
    };
  }
  if (!isBlank(form.lowPriceBelow + form.lowPricePct)) {
    fees.lowPriceCap = {
      below: readMoney('lowPriceBelow', form.lowPriceBelow),
      pct: readPct('lowPricePct', form.lowPricePct),
    };
  }
  if (form.shipping) fees.shipping = readShippingTable(form.shipping, reader);
  return reader.toResult(fees);
}
