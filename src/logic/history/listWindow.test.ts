import { expect, test } from 'vitest';

import { getNextWindow, getPreviousWindow } from './listWindow';

const PAGE_SIZE = 10;

test('a window grows by one page', () => {
  expect(getNextWindow({ offset: 0, limit: 30 }, 30, PAGE_SIZE)).toEqual({ offset: 0, limit: 40 });
});

test('a full window drops its first two pages for the next one', () => {
  expect(getNextWindow({ offset: 0, limit: 40 }, 40, PAGE_SIZE)).toEqual({ offset: 20, limit: 30 });
});

test('a full window drops its last two pages for the previous one', () => {
  expect(getPreviousWindow({ offset: 50, limit: 40 }, 40, PAGE_SIZE)).toEqual({
    offset: 40,
    limit: 30,
  });
});

test('a window that ends the list has no next window', () => {
  expect(getNextWindow({ offset: 0, limit: 20 }, 19, PAGE_SIZE)).toBeNull();
});

test('a window that starts the list has no previous window', () => {
  expect(getPreviousWindow({ offset: 0, limit: 20 }, 20, PAGE_SIZE)).toBeNull();
});
