import type { SaleCurrency } from '../money/currency';
import type { BadgeColor, CostLineKind } from '../records/enums';

export const STARTER_IDS = ['social', 'shop', 'webStore'] as const;

export type StarterId = (typeof STARTER_IDS)[number];

/** Example rates, not any provider's. A fixed `value` is an argument of `getExampleAmount`. */
export const STARTERS = {
  social: {
    badgeColor: 'teal',
    lines: [
      { id: 'transferFee', kind: 'pctOfPrice', value: 0.99 },
      { id: 'delivery', kind: 'fixed', value: 8 },
      { id: 'exchanges', kind: 'pctOfCost', value: 3 },
    ],
  },
  shop: {
    badgeColor: 'brown',
    lines: [
      { id: 'cardMachine', kind: 'pctOfPrice', value: 3.5 },
      { id: 'bag', kind: 'fixed', value: 1 },
      { id: 'rent', kind: 'pctOfCost', value: 15 },
    ],
  },
  webStore: {
    badgeColor: 'purple',
    lines: [
      { id: 'onlinePayment', kind: 'pctOfPrice', value: 4.99 },
      { id: 'freeShipping', kind: 'fixed', value: 12 },
      { id: 'advertising', kind: 'pctOfPrice', value: 8 },
    ],
  },
} as const satisfies Record<
  StarterId,
  { badgeColor: BadgeColor; lines: readonly { id: string; kind: CostLineKind; value: number }[] }
>;

/** Round amounts of similar worth, in cents. They are not exchange rates. */
const EXAMPLE_UNITS: Record<SaleCurrency, number> = {
  BRL: 100,
  USD: 50,
  EUR: 50,
  MXN: 500,
  ARS: 25_000,
  CLP: 20_000,
  COP: 100_000,
  PEN: 100,
  UYU: 1000,
};

/** Returns a plausible amount in `currency`, in cents, for an example priced at `reais`. */
export function getExampleAmount(reais: number, currency: SaleCurrency): number {
  return reais * EXAMPLE_UNITS[currency];
}
