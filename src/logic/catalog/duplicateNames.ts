import { foldText } from '../foldText';
import { MAX_PRODUCT_NAME_LENGTH } from '../limits';
import { appendNameSuffix } from '../records/parseName';

import type { CatalogProduct } from './parseCatalog';

export interface DuplicateName {
  rowNumber: number;
  /** The first row that has the same name. */
  firstRowNumber: number;
  numberedName: string;
}

interface NumberedProducts {
  products: CatalogProduct[];
  duplicates: DuplicateName[];
}

/**
 * Renames the second "Mug" to "Mug (2)". History and the margin check identify a product by its
 * folded name, so rows that kept the same name would be merged there.
 */
export function numberDuplicateNames(products: readonly CatalogProduct[]): NumberedProducts {
  const usedKeys = new Set(products.map((product) => foldText(product.productName)));
  const groups = new Map<string, { firstRowNumber: number; lastNumber: number }>();
  const duplicates: DuplicateName[] = [];

  const numberedProducts = products.map((product) => {
    const { productName, rowNumber } = product;
    const key = foldText(productName);
    const group = groups.get(key);
    if (!group) {
      groups.set(key, { firstRowNumber: rowNumber, lastNumber: 1 });
      return product;
    }

    let numberedName: string;
    do {
      group.lastNumber += 1;
      numberedName = appendNameSuffix(
        productName,
        `(${group.lastNumber})`,
        MAX_PRODUCT_NAME_LENGTH,
      );
    } while (usedKeys.has(foldText(numberedName)));
    usedKeys.add(foldText(numberedName));
    duplicates.push({ rowNumber, firstRowNumber: group.firstRowNumber, numberedName });
    return { ...product, productName: numberedName };
  });
  return { products: numberedProducts, duplicates };
}
