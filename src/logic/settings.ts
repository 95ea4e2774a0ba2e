import type { SaleCurrency } from './money/currency';
import type { Language, Rounding } from './records/enums';

export interface Settings {
  currency: SaleCurrency;
  rounding: Rounding;
  /** Null follows the device's language. */
  language: Language | null;
  adsConsent: 'unknown' | 'granted' | 'denied';
  isOnboarded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  currency: 'BRL',
  rounding: 'none',
  language: null,
  adsConsent: 'unknown',
  isOnboarded: false,
};
