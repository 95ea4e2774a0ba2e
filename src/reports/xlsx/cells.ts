import { parseLocalDay } from '@/logic/dateRange';
import {
  CENTS_PER_UNIT,
  COST_CURRENCIES,
  CURRENCY_SYMBOLS,
  hasCents,
  type Currency,
} from '@/logic/money/currency';
import type { Language } from '@/logic/records/enums';

/** A cell object of the xlsx library: type, value and number format. */
export interface FormattedNumber {
  t: 'n';
  v: number;
  z: string | undefined;
}

/** A string is always written as text, never as a formula. Null leaves the cell empty. */
export type Cell = string | number | FormattedNumber | null;

export interface Sheet {
  /** At most 31 characters, and none of `: \ / ? * [ ]`. */
  name: string;
  headers: readonly string[];
  rows: readonly (readonly Cell[])[];
}

const MS_PER_MINUTE = 60_000;
const SECONDS_PER_DAY = 86_400;
/** The serial number of 1970-01-01 in Excel's 1900 date system. */
const UNIX_EPOCH_SERIAL = 25_569;

const DAY_FORMATS: Record<Language, string> = {
  'pt-BR': 'dd/mm/yyyy',
  es: 'dd/mm/yyyy',
  en: 'yyyy-mm-dd',
};

function getMoneyFormat(currency: Currency): string {
  const amount = `"${CURRENCY_SYMBOLS[currency]} "#,##0${hasCents(currency) ? '.00' : ''}`;
  return `${amount};[Red]-${amount}`;
}

const MONEY_FORMATS = new Map(
  COST_CURRENCIES.map((currency) => [currency, getMoneyFormat(currency)]),
);

export function createNumberCell(value: number | null, format: string | undefined): Cell {
  return value === null ? null : { t: 'n', v: value, z: format };
}

export function createMoneyCell(cents: number | null, currency: Currency): Cell {
  return cents === null
    ? null
    : createNumberCell(cents / CENTS_PER_UNIT, MONEY_FORMATS.get(currency));
}

export function createPctCell(pct: number | null): Cell {
  // Rounding removes binary noise: 14.35 / 100 is 0.14349999999999999.
  return pct === null ? null : createNumberCell(Math.round(pct * 1e8) / 1e10, '0.00%;[Red]-0.00%');
}

/** Excel dates have no time zone, so the serial number holds the device's wall-clock time. */
function toDateSerial(date: Date): number {
  const localTime = date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE;
  return UNIX_EPOCH_SERIAL + Math.floor(localTime / 1000) / SECONDS_PER_DAY;
}

export function createTimeCell(time: number, language: Language): Cell {
  return createNumberCell(toDateSerial(new Date(time)), `${DAY_FORMATS[language]} hh:mm`);
}

/** `day` is YYYY-MM-DD. */
export function createDayCell(day: string, language: Language): Cell {
  return createNumberCell(Math.floor(toDateSerial(parseLocalDay(day))), DAY_FORMATS[language]);
}
