import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { BackendFailure } from '@/services/backend';

import type { Localizer } from './localizer';

/** Rounds up. The unit symbols are the same in all three languages. */
function formatWait(seconds: number): string {
  if (seconds < secondsInMinute) return `${seconds} s`;
  if (seconds < secondsInHour) return `${Math.ceil(seconds / secondsInMinute)} min`;
  return `${Math.ceil(seconds / secondsInHour)} h`;
}

export function describeSignInFailure(
  { code, retryAfterSeconds = secondsInMinute }: BackendFailure,
  { t }: Localizer,
): string {
  switch (code) {
    case 'wrong_code':
      return t('account.errors.wrongCode');
    case 'expired_code':
      return t('account.errors.expiredCode');
    case 'too_many_attempts':
      return t('account.errors.tooManyAttempts');
    case 'rate_limited':
      return t('account.errors.rateLimited', { wait: formatWait(retryAfterSeconds) });
    case 'mail_unavailable':
      return t('account.errors.mailUnavailable');
    case 'unreachable':
      return t('account.errors.unreachable');
    default:
      return t('account.errors.server');
  }
}
