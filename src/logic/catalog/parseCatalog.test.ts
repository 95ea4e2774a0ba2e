import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readCatalog } from '../../../test/support/spreadsheets';
import { formatMoney } from '../money/formatNumber';

/** Reads one product per cell. Unless `title` is the cost, each product costs 10. */
function readColumn(title, cells, options) {
  const [titles, values] = title.startsWith('Cost') ? ['Name', 'Mug'] : ['Name;Cost', 'Mug;10'];
  const lines = [`${titles};${title}`, ...cells.map((cell) => `${values};${cell}`)];
  return readCatalog(lines.join('\n'), options);
}

const listValues = ({ products }, field) => products.map((product) => product[field]);

describe('amounts', () => {
  test.each([
    [
      ['1.234', '18,50'],
      [123400, 1850],
    ],
    [
      ['1,234', '18.50'],
      [123400, 1850],
    ],
    [
      ['1 234,5', '1.234.567'],
      [123450, 123456700],
    ],
    [
      ['3,33333333333333', '0,125', '1.0050'],
      [333, 13, 101],
    ],
  ])('%j is read without a question', async (cells, expected) => {
    expect(listValues(await readColumn('Cost', cells), 'productCost')).toEqual(expected);
  });

  test.each([[['1.234', '18']], [['1.234', '18.50']], [['1.234', '18,50', '7.25']]])(
    '%j asks for the decimal mark',
    async (cells) => {
      expect((await readColumn('Cost', cells)).unansweredTopics).toEqual(['decimalMark']);
    },
  );

  test('an ambiguous amount has no value until it is answered', async () => {
    expect(listValues(await readColumn('Cost', ['1.234', '18']), 'productCost')).toEqual([1800]);
  });

  test.each([
    [',', 123400],
    ['.', 123],
  ])('the answer "%s" reads 1.234 as %i cents', async (decimalMark, expected) => {
    const catalog = await readColumn('Cost', ['1.234'], { decimalMark });
    expect(listValues(catalog, 'productCost')).toEqual([expected]);
  });

  test('a currency without cents is rounded to whole units', async () => {
    const catalog = await readColumn('Cost', ['$ 12.990,5'], { currency: 'CLP' });
    expect(listValues(catalog, 'productCost')).toEqual([1299100]);
  });

  test('a column titled with another currency is not read as the current one', async () => {
    const { problems } = await readColumn('Cost (USD)', ['7.80']);
    expect(problems).toMatchObject([{ error: { code: 'otherCurrency' } }]);
  });

  test('any formatted amount is read back exactly', async () => {
    const amounts = fc.array(fc.integer({ min: 1, max: 1_000_000_000 }), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(amounts, fc.constantFrom(',', '.'), async (costs, mark) => {
        const catalog = await readColumn(
          'Cost',
          costs.map((cost) => formatMoney(cost, 'BRL', mark)),
        );
        expect(listValues(catalog, 'productCost')).toEqual(costs);
      }),
    );
  });
});

describe('weights', () => {
  test.each([
    ['Weight (kg)', ['2', '1,5', '300 g'], [2000, 1500, 300]],
    ['Weight (g)', ['2', '1.200', '1,5 kg'], [2, 1200, 1500]],
    ['Weight', ['0,3', '2'], [300, 2000]],
    ['Weight', ['45', '1200'], [45, 1200]],
    ['Weight', ['2kg', '80g', '0'], [2000, 80, null]],
  ])('"%s" with %j is read without a question', async (title, cells, expected) => {
    expect(listValues(await readColumn(title, cells), 'weightGrams')).toEqual(expected);
  });

  test.each([[['2', '15']], [['500', '1,5']]])('%j asks for the unit', async (cells) => {
    expect((await readColumn('Weight', cells)).unansweredTopics).toEqual(['weightUnit']);
  });

  test.each([
    ['Weight (g)', '1,2'],
    ['Weight (kg)', '450'],
  ])('"%s" with %s asks for the unit', async (title, cell) => {
    expect((await readColumn(title, [cell])).unansweredTopics).toEqual(['weightUnit']);
  });

  test('an answer overrides the inferred unit', async () => {
    const catalog = await readColumn('Weight', ['120'], { weightUnit: 'kg' });
    expect(listValues(catalog, 'weightGrams')).toEqual([120_000]);
  });
});

describe('margins', () => {
  test.each([
    [
      ['20', '12,5', '0', '1'],
      [20, 12.5, 0, 1],
    ],
    [
      ['0.2', '0,145', '0.33333', '30%'],
      [20, 14.5, 33.33, 30],
    ],
    [['0,5%'], [0.5]],
  ])('%j is read without a question', async (cells, expected) => {
    expect(listValues(await readColumn('Margin', cells), 'marginPct')).toEqual(expected);
  });

  test('fractions beside percentages ask for the scale', async () => {
    expect((await readColumn('Margin', ['0.2', '25'])).unansweredTopics).toEqual(['marginScale']);
  });

  test.each([
    ['mixed', [20, 25]],
    ['percent', [0.2, 25]],
  ])('the answer "%s" gives %j', async (marginScale, expected) => {
    const catalog = await readColumn('Margin', ['0.2', '25'], { marginScale });
    expect(listValues(catalog, 'marginPct')).toEqual(expected);
  });
});

describe('bad rows', () => {
  test.each([
    ['Cost', '', 'required'],
    ['Cost', '0,001', 'zero'],
    ['Cost', '-5', 'negative'],
    ['Cost', '(5,00)', 'negative'],
    ['Cost', '2x10', 'notANumber'],
    ['Cost', '1e3', 'notANumber'],
    ['Cost', '1,2,3', 'notANumber'],
    ['Cost', 'US$ 5', 'otherCurrency'],
    ['Cost', '10000000,01', 'tooLarge'],
    ['Packaging', 'n/a', 'notANumber'],
    ['Weight (g)', '2 lb', 'notANumber'],
    ['Margin', '120%', 'tooLarge'],
    ['Margin', '-0.2', 'negative'],
  ])('%s "%s" is listed as %s', async (title, cell, code) => {
    expect((await readColumn(title, [cell])).problems).toMatchObject([
      { rowNumber: 2, error: { code } },
    ]);
  });

  test('a row number counts titles and empty rows', async () => {
    const { problems } = await readCatalog('Stock\n\nName;Cost\nMug;1\n\n;2');
    expect(problems).toMatchObject([{ rowNumber: 6, field: 'productName' }]);
  });

  test('a name over 80 characters is not shortened', async () => {
    const { problems } = await readCatalog(`Name;Cost\n${'a'.repeat(81)};1`);
    expect(problems).toMatchObject([{ error: { code: 'tooLong' } }]);
  });

  test('a totals row is not a product', async () => {
    const { problems } = await readCatalog('Name;Cost\nTotal Clean soap;1\nTOTAL;1');
    expect(problems).toEqual([{ rowNumber: 3, cause: 'totalRow' }]);
  });

  test('an unquoted decimal comma does not shift the cents into the next column', async () => {
    const { problems } = await readCatalog('Name,Cost,Packaging\nMug,18,50,');
    expect(problems).toEqual([{ rowNumber: 2, cause: 'extraCells' }]);
  });

  test('every row becomes a product with valid amounts or a problem', async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'0159.,-e+%$kg '), maxLength: 8 });
    const titles = fc.constantFrom('Cost', 'Packaging', 'Weight', 'Price');
    await fc.assert(
      fc.asyncProperty(titles, fc.array(cell, { minLength: 20 }), async (title, cells) => {
        const { products, problems } = await readColumn(title, cells);
        const validProducts = products.filter(({ productName, ...values }) =>
          Object.values(values).every(
            (value) => value === null || (Number.isInteger(value) && value >= 0),
          ),
        );
        expect(validProducts.length + problems.length).toBe(cells.length);
      }),
    );
  });
});
