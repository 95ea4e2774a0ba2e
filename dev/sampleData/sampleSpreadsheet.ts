import { createRandom } from './random';
import { SAMPLE_PRODUCTS } from './sampleProducts';

const SEED = 300_007;

export const SAMPLE_SPREADSHEET_HEADERS = ['Produto', 'Custo', 'Embalagem', 'Peso (g)'];

/** Returns rows with distinct names. Every marketplace template has a price for each of them. */
export function createSampleSpreadsheetRows(
  productCount: number,
): [string, number, number, number][] {
  const random = createRandom(SEED);
  return Array.from({ length: productCount }, (_, index) => [
    `${random.pickItem(SAMPLE_PRODUCTS).name} ref. ${index + 1}`,
    random.nextInteger(500, 20_000) / 100,
    random.nextInteger(50, 400) / 100,
    random.nextInteger(100, 5000),
  ]);
}
