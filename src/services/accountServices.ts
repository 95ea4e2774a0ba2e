import type { RateSource } from './rateSource';

export interface AccountServices {
  /** Null in a build without a backend address. */
  rateSource: RateSource | null;
}
