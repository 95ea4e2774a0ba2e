import { format } from 'date-fns/format';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { TEST_TIME } from '../../../test/support/records';

import { createTimeAxis } from './timeAxis';

const PATTERNS = { year: 'yyyy', month: 'MMM', day: 'MMM d', time: 'HH:mm' };
const formatLabel = (time, unit) => format(time, PATTERNS[unit]);

test.each([
  ['2027-01-08T12:00', '2027-01-08T12:00', ['Jan 8']],
  ['2027-01-08T12:00:30', '2027-01-08T12:02:30', ['12:01', '12:02']],
  ['2027-01-08T09:30', '2027-01-08T12:10', ['10:00', '11:00', '12:00']],
  ['2026-12-30T12:00', '2027-01-02T12:00', ['Dec 31', 'Jan 1', 'Jan 2']],
  ['2026-01-20T12:00', '2027-01-08T12:00', ['Feb', 'Apr', 'Jun', 'Aug', 'Oct', 'Dec']],
  ['2024-06-01T12:00', '2027-01-08T12:00', ['2025', '2026', '2027']],
])('%s to %s has the ticks %j', (firstTime, lastTime, expectedLabels) => {
  const axis = createTimeAxis(
    { min: Date.parse(firstTime), max: Date.parse(lastTime) },
    formatLabel,
  );

  expect(axis.ticks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('every tick is inside the axis', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 400 }), (exponent) => {
      const period = { min: TEST_TIME, max: TEST_TIME + Math.floor(2 ** (exponent / 10)) };
      const { min, max, ticks } = createTimeAxis(period, formatLabel);

      expect(ticks.filter(({ value }) => value < min || value > max)).toEqual([]);
    }),
  );
});
