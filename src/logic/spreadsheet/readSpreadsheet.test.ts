import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { unparse } from 'papaparse';
import { describe, expect, test, vi } from 'vitest';

import {
  buildFile,
  buildWorkbook,
  readCatalog,
  readTable,
} from '../../../test/support/spreadsheets';

import { readSpreadsheet } from './readSpreadsheet';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from './worksheet';

const CLEAN_CSV = `Product,Cost,Packaging,Weight (g),Margin (%),Current price
Caneca de cerâmica,18.50,2.00,450,20,49.90
"Fone, preto",1234.56,,1200,25.5,
`;
const BRAZILIAN_CSV = `Produto;Preço de custo;Embalagem;Peso (kg);Margem;Preço de venda
Caneca de cerâmica;R$ 18,50;R$ 2,00;0,45;20%;R$ 49,90
Fone, preto;R$ 1.234,56; R$ -   ;1,200;25,5%;
`;
const WORKBOOK_ROWS = [
  ['Producto', 'Costo', 'Empaque', 'Peso (kg)', 'Margen', 'Precio actual'],
  ['Caneca de cerâmica', 18.5, 2, 0.45, 0.2, 49.9],
  ['Fone, preto', 1234.56, null, 1.2, 0.255],
];
const EXPECTED_VALUES = [
  ['Caneca de cerâmica', 1850, 200, 450, 20, 4990],
  ['Fone, preto', 123456, null, 1200, 25.5, null],
];

async function readValues(source) {
  const { products } = await readCatalog(source);
  return products.map(({ rowNumber, ...fields }) => Object.values(fields));
}

const readError = async (source) => (await readSpreadsheet(source)).error;
const buildRows = (count) => [
  ['Product', 'Cost'],
  ...Array.from({ length: count }, (_, index) => [`Mug ${index}`, 10]),
];

describe('text', () => {
  test.each([
    ['clean content', CLEAN_CSV],
    ['semicolons, decimal commas and symbols', BRAZILIAN_CSV],
    ['tabs', BRAZILIAN_CSV.replaceAll(';', '\t')],
    ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
    ['Windows line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r')],
    ['titles with commas', `Produtos\nLoja, centro\nJaneiro, 2027\n\n${BRAZILIAN_CSV}`],
    ['a sep= line', `sep=;\n${BRAZILIAN_CSV}`],
    ['empty rows', BRAZILIAN_CSV.replaceAll('\n', '\n;;;;;\n \n')],
    ['an extra column', BRAZILIAN_CSV.replace(/^(?=.)/gm, 'Código do produto;')],
    ['upper-case headers', BRAZILIAN_CSV.replace(/.*/, (header) => header.toUpperCase())],
    ['decomposed accents', BRAZILIAN_CSV.normalize('NFD')],
    ['a space before a quoted field', CLEAN_CSV.replace(/^(?=.)/gm, 'SKU, ')],
    ['exponent notation', CLEAN_CSV.replace('1234.56', '1.23456E+03')],
  ])('a file with %s gives the expected products', async (_name, content) => {
    expect(await readValues(buildFile(content))).toEqual(EXPECTED_VALUES);
  });

  test.each(['"Premium" mug', '"Mug', 'TV 32"'])(
    'the name %s consumes no later row',
    async (name) => {
      const values = await readValues(`Name;Cost\n${name};10\nCup;20\n"Plate";30`);
      expect(values.map(([productName]) => productName)).toEqual([name, 'Cup', 'Plate']);
    },
  );

  test('any quoted text is read back unchanged', async () => {
    const cellText = fc.string({ unit: fc.constantFrom('a', 'é', '"', ',', ';', '\t', '\n', ' ') });
    const delimiters = fc.constantFrom(',', ';', '\t');
    await fc.assert(
      fc.asyncProperty(
        fc.array(cellText, { minLength: 1 }),
        delimiters,
        async (names, delimiter) => {
          const text = unparse([['Name', 'Cost'], ...names.map((name) => [name, '1'])], {
            delimiter,
          });
          const { rows } = await readTable(text);
          expect(rows.map((row) => row.cells)).toEqual(names.map((name) => [name.trim(), '1']));
        },
      ),
    );
  });

  test.each([
    ['Windows-1252', Buffer.from(BRAZILIAN_CSV, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from('Name,Cost\nMug,1', 'utf16le')],
  ])('%s is refused', async (_name, bytes) => {
    expect(await readError(buildFile(bytes))).toBe('notUtf8');
  });

  test.each(['', ' \n;;\n', 'Product;Cost\n'])('%j is reported as empty', async (content) => {
    expect(await readError(buildFile(content))).toBe('empty');
  });
});

describe('workbooks', () => {
  test('numeric and percent cells give the expected products', async () => {
    const file = await buildWorkbook({ Productos: WORKBOOK_ROWS }, ({ worksheets: [sheet] }) => {
      sheet.getColumn(2).numFmt = '_-"R$"* #,##0.00_-;[Red]-"R$"* #,##0.00_-';
      sheet.getColumn(4).numFmt = '0.000 "kilos"';
      sheet.getColumn(5).numFmt = '0.0%';
      sheet.getColumn(6).numFmt = '[$R$-416] #,##0.00';
    });
    expect(await readValues(file)).toEqual(EXPECTED_VALUES);
  });

  test('the sheet with the most recognized columns is read', async () => {
    const file = await buildWorkbook({ Notes: [['Read me']], Productos: WORKBOOK_ROWS });
    expect(await readValues(file)).toEqual(EXPECTED_VALUES);
  });

  test('a formula gives its stored result, rounded to the cent', async () => {
    const rows = [
      ['Name', 'Cost'],
      ['Mug', { formula: '20/3', result: 20 / 3 }],
    ];
    const { products } = await readCatalog(await buildWorkbook({ Products: rows }));
    expect(products[0].productCost).toBe(667);
  });

  test.each([
    ['an error', { error: '#REF!' }, '#REF!'],
    ['a formula without a stored result', { formula: 'B3/10' }, '=B3/10'],
    ['a date', new Date('2027-05-02'), '2027-05-02'],
  ])('%s in an optional cell is a problem and not an absent value', async (_name, value, cell) => {
    const rows = [['Name', 'Cost', 'Packaging'], [], ['Mug', 10, value]];
    const { problems } = await readCatalog(await buildWorkbook({ Products: rows }));
    expect(problems).toMatchObject([{ rowNumber: 3, field: 'packagingCost', cell }]);
  });

  test('a truncated workbook is unreadable', async () => {
    const bytes = await (await buildWorkbook({ Productos: WORKBOOK_ROWS })).readBytes();
    expect(await readError(buildFile(bytes.slice(0, 2000), 'products.xlsx'))).toBe('unreadable');
  });

  test('a password-protected or legacy workbook is unreadable', async () => {
    const compoundFileSignature = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
    expect(await readError(buildFile(compoundFileSignature, 'products.XLS'))).toBe('unreadable');
  });
});

describe('limits', () => {
  test('5,000 rows are read', async () => {
    expect(await readValues(await buildWorkbook({ Products: buildRows(5000) }))).toHaveLength(5000);
  });

  test.each([5001, 20_000])('%i rows of text are refused', async (rowCount) => {
    expect(await readError(unparse(buildRows(rowCount)))).toBe('tooManyRows');
  });

  test.each([5001, 6000])('%i rows in a workbook are refused', async (rowCount) => {
    expect(await readError(await buildWorkbook({ Products: buildRows(rowCount) }))).toBe(
      'tooManyRows',
    );
  });

  test('a file over 10 MB is refused without being read', async () => {
    const readBytes = vi.fn();
    const error = await readError({
      name: 'products.csv',
      byteCount: MAX_FILE_BYTES + 1,
      readBytes,
    });
    expect([error, readBytes.mock.calls]).toEqual(['fileTooLarge', []]);
  });

  test('a small archive that unpacks to over 50 MB is refused', async () => {
    const entries = { 'xl/worksheets/sheet1.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) };
    expect(await readError(buildFile(zipSync(entries, { level: 1 })))).toBe('unpackedTooLarge');
  });

  test('a stray value far from the table is refused before the grid is allocated', async () => {
    const file = await buildWorkbook({ Products: buildRows(1) }, ({ worksheets: [sheet] }) => {
      sheet.getCell('XFD100000').value = 1;
    });
    expect(await readError(file)).toBe('unpackedTooLarge');
  });
});
