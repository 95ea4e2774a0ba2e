import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const MAX_UNCHECKED_DAYS = 90;

export function isFeeReviewDue(feesCheckedAt: number, now: number): boolean {
  return differenceInCalendarDays(now, feesCheckedAt) > MAX_UNCHECKED_DAYS;
}
