import { expect, test } from 'vitest';

import { findCode, normalizeCodeInput } from './signInCode';

test.each([
  ['01234567', '01234567'],
  [' 0123 4567\n', '01234567'],
  ['0123-4567', '01234567'],
  ['Valid for 10 minutes: 01234567.', '01234567'],
  ['0123456', null],
  ['11987654321', null],
  ['', null],
])('findCode(%j) returns %j', (text, expected) => {
  expect(findCode(text)).toBe(expected);
});

test.each([
  ['12a 3', '123'],
  ['123456789', '12345678'],
  ['Valid for 10 minutes: 01234567.', '01234567'],
])('normalizeCodeInput(%j) returns %j', (text, expected) => {
  expect(normalizeCodeInput(text)).toBe(expected);
});
