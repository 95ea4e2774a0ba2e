import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

/** Calendar days in the device's time zone, as YYYY-MM-DD. Both ends are inclusive. */
export interface DateRange {
  firstDay: string;
  lastDay: string;
}

export const DATE_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

export function toLocalDay(time: Date | number): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `day` in the device's time zone. */
export function parseLocalDay(day: string): Date {
  return parseISO(day);
}

function createRange(firstTime: Date | number, lastTime: Date | number): DateRange {
  return { firstDay: toLocalDay(firstTime), lastDay: toLocalDay(lastTime) };
}

export function getPresetRange(preset: DatePreset, now: number): DateRange {
  switch (preset) {
    case 'today':
      return createRange(now, now);
    case 'last7Days':
      return createRange(addDays(now, -6), now);
    case 'last30Days':
      return createRange(addDays(now, -29), now);
    case 'thisMonth':
      return createRange(startOfMonth(now), now);
    case 'lastMonth':
      return createRange(startOfMonth(subMonths(now, 1)), endOfMonth(subMonths(now, 1)));
    case 'thisYear':
      return createRange(startOfYear(now), now);
  }
}

/** Returns the first and the last millisecond of `range`. */
export function getTimeBounds(range: DateRange): { firstTime: number; lastTime: number } {
  return {
    firstTime: parseLocalDay(range.firstDay).getTime(),
    lastTime: endOfDay(parseLocalDay(range.lastDay)).getTime(),
  };
}
