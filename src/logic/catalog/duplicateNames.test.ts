import { expect, test } from 'vitest';

import { numberDuplicateNames } from './duplicateNames';

const numberNames = (...names) =>
  numberDuplicateNames(names.map((productName, index) => ({ productName, rowNumber: index + 2 })));
const listNames = ({ products }) => products.map((product) => product.productName);

test('names that History would group are numbered', () => {
  expect(listNames(numberNames('Relógio', 'Mug', 'RELOGIO', 'relógio'))).toEqual([
    'Relógio',
    'Mug',
    'RELOGIO (2)',
    'relógio (3)',
  ]);
});

test('a repeated name points to its first row', () => {
  expect(numberNames('Mug', 'Cup', 'Mug').duplicates).toEqual([
    { rowNumber: 4, firstRowNumber: 2, numberedName: 'Mug (2)' },
  ]);
});

test('a number that another row already has is skipped', () => {
  expect(listNames(numberNames('Mug', 'Mug', 'Mug (2)'))).toEqual(['Mug', 'Mug (3)', 'Mug (2)']);
});

test('a numbered name stays within 80 characters', () => {
  const name = 'a'.repeat(80);
  expect(listNames(numberNames(name, name))[1]).toBe(`${'a'.repeat(76)} (2)`);
});
