import { expect, test } from 'vitest';

import { readTable } from '../../../test/support/spreadsheets';

import { assignColumn } from './productTable';
import { getColumnLetters } from './worksheet';

async function readMapping(...titles) {
  return (await readTable(`${titles.join(';')}\n${titles.map(() => '1').join(';')}`)).mapping;
}

test.each([
  ['Nome do Produto', 'productName'],
  ['DESCRIPCIÓN', 'productName'],
  ['product_name', 'productName'],
  ['Preço de custo (R$)', 'productCost'],
  ['Custo unitário R$', 'productCost'],
  ['Costo del producto', 'productCost'],
  ['Cost per item', 'productCost'],
  ['Custo da embalagem', 'packagingCost'],
  ['packagingCost', 'packagingCost'],
  ['Peso em gramas', 'weightGrams'],
  ['Peso bruto (Kg)', 'weightGrams'],
  ['Margem de lucro %', 'marginPct'],
  ['Precio de venta', 'price'],
])('the title "%s" maps to %s', async (title, field) => {
  expect((await readMapping('Stock', title))[field]).toBe(1);
});

test.each([
  'Custo do frete',
  'Custo total',
  'Peso da embalagem',
  'Embalagem (g)',
  'Margem (R$)',
  'Weight (lb)',
  'Markup',
  'Preço sugerido',
  'Nome do fornecedor',
])('the title "%s" maps to no field', async (title) => {
  expect(Object.values(await readMapping(title, 'Produto', 'Custo'))).not.toContain(0);
});

test('a description is preferred to an item number', async () => {
  expect((await readMapping('Item', 'Descrição', 'Custo')).productName).toBe(1);
});

test('two equally good columns leave the choice to the seller', async () => {
  const mapping = await readMapping('Name', 'Cost', 'Price (Shopee)', 'Price (Amazon)');
  expect(mapping).toHaveProperty('price', undefined);
});

test('two pasted columns without a header are a name and a cost', async () => {
  expect((await readTable('Mug\t18,50\nCup\t7')).mapping).toMatchObject({
    productName: 0,
    productCost: 1,
  });
});

test('with several unnamed amounts, the cost column is not guessed', async () => {
  expect((await readTable('Mug\t18,50\t49,90')).mapping.productCost).toBeUndefined();
});

test('a decimal comma is not taken for the delimiter before a cost', async () => {
  expect((await readTable('Mug 18,50')).mapping.productCost).toBeUndefined();
});

test('a first product named like a column is not a header', async () => {
  expect((await readTable('Embalagem\t2,00\nMug\t18,50')).rows).toHaveLength(2);
});

test('assigning a column takes it from its previous field', async () => {
  const table = await readTable('Name;Cost;Price\nMug;1;2');
  expect(assignColumn(table, 'productCost', 2).mapping).toMatchObject({
    productCost: 2,
    price: null,
  });
});

test('columns are lettered as in a spreadsheet program', () => {
  expect([0, 25, 26, 701, 702].map(getColumnLetters)).toEqual(['A', 'Z', 'AA', 'ZZ', 'AAA']);
});
