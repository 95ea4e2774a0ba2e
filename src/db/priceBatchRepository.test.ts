import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { NO_PLATFORM_SOURCE } from '@/logic/records/feeSource';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { buildInputs, TEST_TIME } from '../../test/support/records';

import { insertPriceBatch } from './priceBatchRepository';
import { calculations } from './schema';

const ENTRY = {
  productName: 'Mug',
  source: NO_PLATFORM_SOURCE,
  inputs: buildInputs(),
  price: null,
};
const ENTRIES = Array(1200).fill(ENTRY);
const OPTIONS = { savedAt: TEST_TIME, createId: randomUUID };

const listRows = (database) =>
  database.read((session) =>
    session.select({ id: calculations.id, createdAt: calculations.createdAt }).from(calculations),
  );

test('every calculation of a batch has the same createdAt', async () => {
  const database = await openNodeDatabase();
  const ids = await insertPriceBatch(database, ENTRIES, OPTIONS);
  expect(await listRows(database)).toEqual(
    ENTRIES.map((_, index) => ({ id: ids[index], createdAt: TEST_TIME })),
  );
});

test('a failure in the last chunk saves nothing', async () => {
  const database = await openNodeDatabase();
  const impossibleEntry = {
    ...ENTRY,
    inputs: buildInputs({ target: { kind: 'margin', value: 100 } }),
  };
  await expect(insertPriceBatch(database, [...ENTRIES, impossibleEntry], OPTIONS)).rejects.toThrow(
    'entry has no price',
  );
  expect(await listRows(database)).toEqual([]);
});
