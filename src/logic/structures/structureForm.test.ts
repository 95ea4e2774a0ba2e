import { describe, expect, test } from 'vitest';

import {
  getUnusedLineKey,
  parseCostLine,
  parsePreviewLines,
  parseStructureForm,
  toStructureForm,
} from './structureForm';

const LOCALE = { currency: 'BRL', decimalMark: ',' };
const LINE = { key: 0, label: 'Delivery', kind: 'fixed', value: '15,00' };
const FORM = { name: 'Direct', badgeColor: 'teal', lines: [LINE] };

test.each([LOCALE, { currency: 'CLP', decimalMark: ',' }, { currency: 'USD', decimalMark: '.' }])(
  'a structure round-trips through its form in $currency',
  (locale) => {
    const lines = [
      { label: 'Delivery', kind: 'fixed', value: 160_000 },
      { label: 'Card', kind: 'pctOfPrice', value: 4.99 },
      { label: 'Losses', kind: 'pctOfCost', value: 0 },
    ];
    const fields = { ...FORM, lines };
    expect(parseStructureForm(toStructureForm(fields, locale), locale).value).toEqual(fields);
  },
);

test.each([
  [{ label: ' ' }, 'label', 'required'],
  [{ label: 'x'.repeat(31) }, 'label', 'tooLong'],
  [{ value: '' }, 'value', 'required'],
  [{ value: '-1' }, 'value', 'negative'],
  [{ value: '10.000.000,01' }, 'value', 'tooLarge'],
  [{ kind: 'pctOfCost', value: '100,01' }, 'value', 'tooLarge'],
])('parseCostLine rejects %o on field %s with %s', (overrides, field, code) => {
  expect(parseCostLine({ ...LINE, ...overrides }, LOCALE).error).toMatchObject({
    [field]: { code },
  });
});

test.each([
  ['no name', { name: '' }],
  ['no line', { lines: [] }],
  ['one invalid line', { lines: [LINE, { ...LINE, value: 'abc' }] }],
])('parseStructureForm rejects a form with %s', (_, overrides) => {
  expect(parseStructureForm({ ...FORM, ...overrides }, LOCALE).ok).toBe(false);
});

describe('parsePreviewLines', () => {
  test('counts an empty line as zero', () => {
    expect(parsePreviewLines([{ ...LINE, label: '', value: '' }], LOCALE)).toMatchObject([
      { value: 0 },
    ]);
  });

  test('returns null instead of omitting an invalid line', () => {
    expect(parsePreviewLines([LINE, { ...LINE, value: 'abc' }], LOCALE)).toBeNull();
  });
});

test('getUnusedLineKey exceeds every key of reordered lines', () => {
  expect(getUnusedLineKey([{ key: 4 }, { key: 1 }])).toBe(5);
});
