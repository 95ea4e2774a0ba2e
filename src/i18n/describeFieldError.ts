import type { FieldError } from '@/logic/fieldErrors';

import type { Localizer } from './localizer';

export function describeFieldError(
  error: FieldError,
  { t, formatCount, decimalMark }: Localizer,
): string {
  switch (error.code) {
    case 'ambiguousMark':
      return t('fieldErrors.ambiguousMark', {
        thousands: error.integerDigits + error.fractionDigits,
        decimal: error.integerDigits + decimalMark + error.fractionDigits.slice(0, 2),
      });
    case 'tooManyDecimals':
      return t('fieldErrors.tooManyDecimals', { count: error.maxDecimals });
    case 'tooLarge':
      return t('fieldErrors.tooLarge', { max: formatCount(error.max) });
    case 'tooLong':
      return t('fieldErrors.tooLong', { max: error.maxLength });
    case 'overlap':
      return t('fieldErrors.overlap', { bandNumber: error.bandNumber });
    default:
      return t(`fieldErrors.${error.code}`);
  }
}
