import type { RateRow } from '../../server/src/rates/rateTable';

const PRICES_OF_ONE_USD = {
  BRL: 5.4,
  CNY: 7.2,
  EUR: 0.9,
  MXN: 18,
  ARS: 1500,
  CLP: 960,
  COP: 4000,
  PEN: 3.6,
  UYU: 40,
};

/** Round sample values, not market data. */
export const FIXED_RATES: RateRow[] = Object.entries(PRICES_OF_ONE_USD).map(([quote, rate]) => ({
  date: '2027-01-04',
  base: 'USD',
  quote,
  rate,
}));
