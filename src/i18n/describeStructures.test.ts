import { expect, test } from 'vitest';

import { getAmountStep, SALE_CURRENCIES } from '@/logic/money/currency';
import { costStructureSchema } from '@/logic/records/costStructure';
import { LANGUAGES } from '@/logic/records/enums';
import { getExampleAmount, STARTER_IDS } from '@/logic/structures/starters';

import { buildStructure } from '../../test/support/records';

import { localizeStarter, summarizeCostLines } from './describeStructures';
import { createLocalizer } from './localizer';

const english = createLocalizer('en', '.');

test.each(LANGUAGES)('every starter is a valid structure in every currency in %s', (language) => {
  const localizer = createLocalizer(language, ',');
  for (const currency of SALE_CURRENCIES) {
    for (const starterId of STARTER_IDS) {
      const structure = buildStructure({
        ...localizeStarter(starterId, currency, localizer),
        currency,
      });
      expect(costStructureSchema.safeParse(structure).error).toBeUndefined();
    }
  }
});

test.each(SALE_CURRENCIES)('an example amount is chargeable in %s', (currency) => {
  expect(getExampleAmount(1, currency) % getAmountStep(currency)).toBe(0);
});

test.each([
  ['BRL', 'Pix fee'],
  ['MXN', 'Transfer fee'],
])('the messaging starter in %s has a line "%s"', (currency, label) => {
  expect(localizeStarter('social', currency, english).lines[0].label).toBe(label);
});

test('summarizeCostLines adds the lines of each kind exactly', () => {
  const lines = [
    { kind: 'pctOfPrice', value: 0.1 },
    { kind: 'fixed', value: 1500 },
    { kind: 'pctOfPrice', value: 0.2 },
  ];
  expect(summarizeCostLines(lines, 'BRL', english)).toBe('R$\u00a015.00 + 0.3% of the price');
});
