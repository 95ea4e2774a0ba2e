/** Currencies that a seller can price in. */
export const SALE_CURRENCIES = [
  'BRL',
  'USD',
  'EUR',
  'MXN',
  'ARS',
  'CLP',
  'COP',
  'PEN',
  'UYU',
] as const;

/** Currencies that a product can be bought in. */
export const COST_CURRENCIES = [
  'USD',
  'CNY',
  'EUR',
  'BRL',
  'MXN',
  'ARS',
  'CLP',
  'COP',
  'PEN',
  'UYU',
] as const;

export type SaleCurrency = (typeof SALE_CURRENCIES)[number];
export type Currency = (typeof COST_CURRENCIES)[number];

/** Each symbol is unique, because History lists several currencies together. */
export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  BRL: 'R$',
  USD: 'US$',
  EUR: '€',
  CNY: 'CN¥',
  MXN: 'MX$',
  ARS: 'AR$',
  CLP: 'CL$',
  COP: 'CO$',
  PEN: 'S/',
  UYU: '$U',
};

export const CENTS_PER_UNIT = 100;

/** CLP and COP are stored in hundredths, but typed, rounded and shown in whole units. */
export function hasCents(currency: Currency): boolean {
  return currency !== 'CLP' && currency !== 'COP';
}

/** Returns the smallest chargeable amount of `currency`, in cents. */
export function getAmountStep(currency: Currency): number {
  return hasCents(currency) ? 1 : CENTS_PER_UNIT;
}
