import { expect, test, vi } from 'vitest';

import { runSchedule } from './schedule';

// Makes the client and the server page after three records.
vi.mock('@/logic/records/apiLimits', async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_SYNC_RECORDS: 3,
}));

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULES ?? 30);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

test.each(SEEDS)('seed %i: nothing diverges, is lost, comes back or crosses accounts', (seed) =>
  expect(runSchedule(seed)).resolves.toBeUndefined(),
);
