import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import type { Axis, Interval } from '../chartScale';

const MAX_TICK_COUNT = 6;
/** Keeps the first and the last point off the edges of the plot. */
const PADDING_FRACTION = 0.04;

const CALENDAR_UNITS = [
  { unit: 'year', listStarts: eachYearOfInterval },
  { unit: 'month', listStarts: eachMonthOfInterval },
  { unit: 'day', listStarts: eachDayOfInterval },
  { unit: 'time', listStarts: eachHourOfInterval },
  { unit: 'time', listStarts: eachMinuteOfInterval },
] as const;

type TickUnit = (typeof CALENDAR_UNITS)[number]['unit'];

/**
 * Returns a linear axis over `period`, with ticks on the largest calendar unit that starts twice
 * within it. A period too short for that has one tick, in the middle.
 */
export function createTimeAxis(
  period: Interval,
  formatLabel: (time: number, unit: TickUnit) => string,
): Axis {
  const padding = (period.max - period.min) * PADDING_FRACTION;
  const min = period.min - padding;
  const max = period.max + padding;

  for (const { unit, listStarts } of CALENDAR_UNITS) {
    const times = listStarts({ start: min, end: max })
      .map((date) => date.getTime())
      .filter((time) => time >= min);
    if (times.length < 2) continue;

    const stride = Math.ceil(times.length / MAX_TICK_COUNT);
    const ticks = times
      .filter((_, index) => index % stride === 0)
      .map((value) => ({ value, label: formatLabel(value, unit) }));
    return { min, max, ticks };
  }

  const middle = (min + max) / 2;
  return { min, max, ticks: [{ value: middle, label: formatLabel(middle, 'day') }] };
}
