import { beforeEach, expect, test } from 'vitest';

import { calculationSchema } from '@/logic/records/calculation';
import { toPlatformSource } from '@/logic/records/feeSource';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { buildCalculation, buildProfile, FEES, TEST_TIME } from '../../test/support/records';

import {
  deleteCalculations,
  findCalculation,
  insertCalculations,
  restoreCalculations,
} from './calculationRepository';
import { calculations, sourceSnapshots } from './schema';

let database;

beforeEach(async () => {
  database = await openNodeDatabase();
});

const countRows = (table) => database.read((session) => session.$count(table));

test('a calculation is read back with every field unchanged', async () => {
  const calculation = buildCalculation({
    productName: `Pão & Café "Nº 1" 🎁'; --`,
    source: toPlatformSource(buildProfile({ fees: FEES.mercadoLivre })),
    overweightPlatforms: [{ name: 'Amazon', badgeColor: 'slate', maxGrams: 21980 }],
    inputs: {
      weightGrams: 500,
      adsPct: 3.73,
      foreignCost: {
        amount: 781,
        currency: 'USD',
        rate: 5.123,
        rateDate: '2027-01-07',
        importChargesPct: 0,
      },
    },
  });

  await insertCalculations(database, [calculation]);

  expect(calculationSchema.parse(await findCalculation(database, calculation.id))).toEqual(
    calculation,
  );
});

test('the largest amounts are stored exactly', async () => {
  const inputs = {
    productCost: 1_000_000_000,
    units: 1000,
    target: { kind: 'markup', value: 1000 },
  };
  const calculation = buildCalculation({ inputs });

  await insertCalculations(database, [calculation]);

  expect((await findCalculation(database, calculation.id)).resultPrice).toBe(12_500_000_000_569);
});

test('equal snapshots are stored once', async () => {
  await insertCalculations(database, [buildCalculation(), buildCalculation()]);
  await insertCalculations(database, [buildCalculation()]);

  expect(await countRows(sourceSnapshots)).toBe(1);
});

test('a batch with one failing row saves nothing', async () => {
  const records = [
    ...Array.from({ length: 1500 }, () => buildCalculation()),
    buildCalculation({ profit: null }),
  ];

  await expect(insertCalculations(database, records)).rejects.toThrow('SQL statement failed');

  expect(await countRows(calculations)).toBe(0);
});

test('a deleted calculation is not found', async () => {
  const calculation = buildCalculation();
  await insertCalculations(database, [calculation]);

  await deleteCalculations(database, [calculation.id], TEST_TIME);

  expect(await findCalculation(database, calculation.id)).toBeNull();
});

test('updatedAt rises with each edit when the clock has gone back', async () => {
  const calculation = buildCalculation();
  await insertCalculations(database, [calculation]);

  await deleteCalculations(database, [calculation.id], TEST_TIME - 5000);
  await restoreCalculations(database, [calculation.id], TEST_TIME - 5000);

  expect((await findCalculation(database, calculation.id)).updatedAt).toBe(TEST_TIME + 2);
});

test('overlapping writes all commit', async () => {
  await Promise.all([1, 2, 3].map(() => insertCalculations(database, [buildCalculation()])));

  expect(await countRows(calculations)).toBe(3);
});
