import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import {
  deleteCalculations,
  findCalculation,
  insertCalculations,
} from '@/db/calculationRepository';
import { insertPriceBatch } from '@/db/priceBatchRepository';
import { getRepricing, getRepricingTime, toRepricedEntry } from '@/logic/marginCheck/repricing';
import { NO_PLATFORM_SOURCE, toPlatformSource } from '@/logic/records/feeSource';

import { openNodeDatabase } from '../../../dev/node/nodeDatabase';
import { buildCalculation, buildProfile, FEES, TEST_TIME } from '../../../test/support/records';

import { runMarginCheck } from './runMarginCheck';

const PROFILE = buildProfile();
const withFees = (fees, profile = PROFILE) => toPlatformSource({ ...profile, fees });
const withCommission = (commissionPct, profile) =>
  withFees({ ...FEES.basic, commissionPct }, profile);
const SAVED_SOURCE = withCommission(12);
const RAISED_SOURCE = withCommission(15);
const REPRICING_OPTIONS = { rounding: 'none', isLowerPriceChosen: false };
const IMPORTED_INPUTS = {
  foreignCost: {
    amount: 800,
    currency: 'USD',
    rate: 5,
    rateDate: '2027-01-05',
    importChargesPct: 0,
  },
};

let database;
beforeEach(async () => {
  database = await openNodeDatabase();
});

/** By default, a cost of 40.00 at a 20% margin, which sells for 66.18 and earns 13.24. */
async function savePrices(...overridesList) {
  const records = overridesList.map((overrides) =>
    buildCalculation({ source: SAVED_SOURCE, ...overrides }),
  );
  await insertCalculations(database, records);
  return records;
}

const checkSource = (source, options) =>
  runMarginCheck(database, { sources: [source], rateCache: [], ...options });
const listFindings = async (source, options) => (await checkSource(source, options)).findings;
const listFoundIds = async (source) => (await listFindings(source)).map(({ saved }) => saved.id);
const buildProducts = (count) =>
  Array.from({ length: count }, (_, index) => ({ productName: `Mug ${index}` }));

describe('which prices have fallen', () => {
  test('a raised commission lists the profit then and now', async () => {
    await savePrices({});
    expect(await listFindings(RAISED_SOURCE)).toMatchObject([
      { saved: { resultPrice: 6618, profit: 1324 }, profit: 1125, isRepriceable: true },
    ]);
  });

  test('a price that fell but is still on target is not listed', async () => {
    await savePrices({ manualPrice: 9000 });
    expect(await listFindings(RAISED_SOURCE)).toEqual([]);
  });

  test.each([
    ['unchanged fees', SAVED_SOURCE],
    ['lower fees', withCommission(10)],
    ['a renamed platform', toPlatformSource({ ...PROFILE, name: 'Renamed' })],
  ])('a price typed under its target is not listed with %s', async (_name, source) => {
    await savePrices({ manualPrice: 5500 });
    expect(await listFindings(source)).toEqual([]);
  });

  test('a price typed under its target is listed once it falls further', async () => {
    await savePrices({ manualPrice: 5500 });
    expect(await listFindings(RAISED_SOURCE)).toHaveLength(1);
  });

  test('a price on a deleted platform is not listed', async () => {
    await savePrices({});
    expect(await listFindings(withCommission(50, buildProfile()))).toEqual([]);
  });

  test('a price without a weight is uncheckable once the platform has a shipping table', async () => {
    await savePrices({});
    expect(await listFindings(withFees(FEES.mercadoLivre))).toMatchObject([
      { status: 'weightRequired' },
    ]);
  });

  test('a target that has become impossible cannot be repriced', async () => {
    await savePrices({});
    expect(await listFindings(withCommission(80))).toMatchObject([{ isRepriceable: false }]);
  });

  test('the lowest margin comes first', async () => {
    await savePrices(
      ...[6000, 4000, 5500].map((manualPrice) => ({
        manualPrice,
        productName: `Mug ${7000 - manualPrice}`,
      })),
    );
    const findings = await listFindings(RAISED_SOURCE);
    expect(findings.map(({ saved }) => saved.resultPrice)).toEqual([4000, 5500, 6000]);
  });

  test('a product on two platforms counts once', async () => {
    const otherProfile = buildProfile();
    await savePrices(
      {},
      { source: withCommission(12, otherProfile), manualPrice: 4000 },
      { productName: 'Cup' },
    );
    const sources = [RAISED_SOURCE, withCommission(15, otherProfile)];
    const { productCounts } = await runMarginCheck(database, { sources, rateCache: [] });
    expect(productCounts).toEqual({ underTarget: 2, losingMoney: 1, uncheckable: 0 });
  });
});

describe('exchange rates', () => {
  const buildRates = (date, quotes = ['BRL']) => ({
    rateCache: quotes.map((quote) => ({ base: 'USD', quote, rate: 5.5, date })),
  });

  test('a newer rate converts the cost again', async () => {
    await savePrices({ inputs: IMPORTED_INPUTS });
    expect(await listFindings(SAVED_SOURCE, buildRates('2027-01-06'))).toMatchObject([
      { profit: 924, inputs: { productCost: 4400, foreignCost: { rateDate: '2027-01-06' } } },
    ]);
  });

  test.each(['2027-01-04', '2027-01-05'])(
    'a rate of %s does not replace the saved rate',
    async (date) => {
      await savePrices({ inputs: IMPORTED_INPUTS });
      expect(await listFindings(SAVED_SOURCE, buildRates(date))).toEqual([]);
    },
  );

  test('the check names the rates that it needs', async () => {
    await savePrices({ inputs: IMPORTED_INPUTS }, { inputs: IMPORTED_INPUTS, productName: 'Cup' });
    expect((await checkSource(SAVED_SOURCE)).currencyPairs).toEqual([
      { base: 'USD', quote: 'BRL' },
    ]);
  });

  test('without a platform, each currency has its own latest price', async () => {
    const source = NO_PLATFORM_SOURCE;
    await savePrices(
      { source, inputs: IMPORTED_INPUTS },
      { source, inputs: { ...IMPORTED_INPUTS, currency: 'MXN' }, createdAt: TEST_TIME + 1 },
    );
    expect(await listFindings(source, buildRates('2027-01-06', ['BRL', 'MXN']))).toHaveLength(2);
  });
});

describe('which price is the latest', () => {
  test('a later price of the same product replaces an earlier one', async () => {
    await savePrices(
      { productName: 'Relógio' },
      { productName: 'RELOGIO', source: RAISED_SOURCE, createdAt: TEST_TIME + 1 },
    );
    expect(await listFindings(RAISED_SOURCE)).toEqual([]);
  });

  test('a deleted price gives way to the one before it', async () => {
    const [earlier] = await savePrices({}, { createdAt: TEST_TIME + 1, deleted: true });
    expect(await listFoundIds(RAISED_SOURCE)).toEqual([earlier.id]);
  });

  test('a later comparison does not hide a price saved on its own', async () => {
    const [single] = await savePrices(
      {},
      { createdAt: TEST_TIME + 1, manualPrice: 9990, comparisonGroupId: randomUUID() },
    );
    expect(await listFoundIds(RAISED_SOURCE)).toEqual([single.id]);
  });

  test('a comparison counts for a product with no other price', async () => {
    await savePrices({ manualPrice: 6700, comparisonGroupId: randomUUID() });
    expect(await listFindings(RAISED_SOURCE)).toHaveLength(1);
  });

  test('prices that share a name and a createdAt are all checked', async () => {
    await savePrices({}, { inputs: { productCost: 9000 } });
    expect(await listFindings(RAISED_SOURCE)).toHaveLength(2);
  });
});

describe('paging', () => {
  test('each product is checked once, also when its prices cross a page boundary', async () => {
    const products = buildProducts(700);
    await savePrices(...products, ...products);
    const latest = await savePrices(
      ...products.map((product) => ({ ...product, createdAt: TEST_TIME + 1 })),
    );
    expect((await listFoundIds(RAISED_SOURCE)).sort()).toEqual(latest.map(({ id }) => id).sort());
  });

  test('another read runs between two pages', async () => {
    await savePrices(...buildProducts(1500));
    const events = [];
    await checkSource(RAISED_SOURCE, {
      onProgress: () => {
        events.push('page');
        void database.read(async () => events.push('read'));
      },
    });
    expect(events.slice(0, 3)).toEqual(['page', 'read', 'page']);
  });

  test('an aborted check reads no further page', async () => {
    await savePrices(...buildProducts(1500));
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect((await listFindings(RAISED_SOURCE, options)).length).toBeLessThan(1500);
  });
});

describe('repricing', () => {
  async function repriceAll(now = TEST_TIME + 1) {
    const findings = await listFindings(RAISED_SOURCE);
    const entries = findings.map((finding) => toRepricedEntry(finding, REPRICING_OPTIONS));
    return insertPriceBatch(database, entries, {
      savedAt: getRepricingTime(findings, now),
      createId: randomUUID,
    });
  }

  test("the new calculation restores the target with today's fees", async () => {
    await savePrices({ manualPrice: 6700 });
    const [id] = await repriceAll();
    expect(await findCalculation(database, id)).toMatchObject({
      resultPrice: 6924,
      manualPrice: null,
      sourceSnapshot: RAISED_SOURCE.snapshot,
    });
  });

  test('the new calculation keeps every input', async () => {
    const inputs = {
      ...IMPORTED_INPUTS,
      units: 3,
      packagingCost: 150,
      weightGrams: 800,
      shippingCost: 700,
      otherCosts: 90,
      adsPct: 3.73,
      affiliatePct: 0.07,
      target: { kind: 'markup', value: 33.33 },
    };
    await savePrices({ inputs });
    const [id] = await repriceAll();
    expect(await findCalculation(database, id)).toMatchObject(inputs);
  });

  test('the old calculation is unchanged', async () => {
    const [saved] = await savePrices({});
    await repriceAll();
    expect(await findCalculation(database, saved.id)).toEqual(saved);
  });

  test('a repriced product is no longer listed, even when the clock is behind', async () => {
    await savePrices({});
    await repriceAll(TEST_TIME - 60_000);
    expect(await listFindings(RAISED_SOURCE)).toEqual([]);
  });

  test('an undo lists the old price again', async () => {
    const [saved] = await savePrices({});
    await deleteCalculations(database, await repriceAll(), TEST_TIME + 2);
    expect(await listFoundIds(RAISED_SOURCE)).toEqual([saved.id]);
  });

  test('a price just above a band edge is marked as a trap', async () => {
    await savePrices({ manualPrice: 8000 });
    const [finding] = await listFindings(withFees(FEES.shopee));
    expect(getRepricing(finding, REPRICING_OPTIONS).trap).toMatchObject({ betterPrice: 7999 });
  });

  test.each([
    [false, 9000],
    [true, 7917],
  ])('isLowerPriceChosen = %s gives a price of %i', async (isLowerPriceChosen, expected) => {
    await savePrices({ inputs: { productCost: 4300 } });
    const [finding] = await listFindings(withFees(FEES.shopee));
    expect(getRepricing(finding, { rounding: 'whole', isLowerPriceChosen }).newPrice).toBe(
      expected,
    );
  });
});
