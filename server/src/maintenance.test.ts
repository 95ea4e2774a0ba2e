import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createDataDirectory } from '../../test/support/server/dataDirectory';

import { openDatabase } from './database/database';
import { createLogger } from './logger';
import { startMaintenance } from './maintenance';
import { DAY_MS, HOUR_MS } from './time';

/** Returns how often each event was logged while maintenance ran for `durationMs`. */
async function countEvents(durationMs, ratesSource) {
  const eventCounts = {};
  const logger = createLogger((line) => {
    const { event } = JSON.parse(line);
    eventCounts[event] = (eventCounts[event] ?? 0) + 1;
  });
  const database = openDatabase(':memory:');
  const maintenance = startMaintenance({ database, logger, getNow: Date.now, ratesSource });
  await vi.advanceTimersByTimeAsync(durationMs);
  await maintenance.stop();
  return eventCounts;
}

beforeEach(() => void vi.useFakeTimers({ now: Date.parse('2027-01-08T12:30:00Z') }));
afterEach(() => void vi.useRealTimers());

it('purges at start and every hour, and compacts once a day', async () => {
  expect(await countEvents(DAY_MS)).toEqual({ purge_completed: 25, compaction_completed: 1 });
});

it('logs a failed task and keeps running', async () => {
  const missingFile = createDataDirectory().getPath('rates.json');
  expect(await countEvents(HOUR_MS, missingFile)).toEqual({
    purge_completed: 2,
    rate_refresh_failed: expect.any(Number),
  });
});
