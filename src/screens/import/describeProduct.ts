import { describeTarget } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import type { CatalogProduct } from '@/logic/catalog/parseCatalog';
import type { SaleCurrency } from '@/logic/money/currency';

const NO_BREAK_SPACE = '\u00a0';

/** For example "Cost R$ 18.50 · 450 g · 20% margin". Absent values are left out. */
export function describeProduct(
  product: CatalogProduct,
  currency: SaleCurrency,
  localizer: Localizer,
): string {
  const { t, formatMoney, formatWeight } = localizer;
  const { weightGrams, marginPct } = product;
  function describeAmount(field: 'productCost' | 'packagingCost' | 'price') {
    const amount = product[field];
    return amount && `${t(`catalog.fields.${field}`)} ${formatMoney(amount, currency)}`;
  }
  return [
    describeAmount('productCost'),
    describeAmount('packagingCost'),
    weightGrams !== null && formatWeight(weightGrams),
    marginPct !== null && describeTarget({ kind: 'margin', value: marginPct }, currency, localizer),
    describeAmount('price'),
  ]
    .filter((detail) => typeof detail === 'string')
    .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
