import { expect, test } from 'vitest';

import { findForbiddenSources } from './bundleSources';

test.each([
  'dev/standIns/billing.ts',
  'test/support/records.ts',
  'bench/measure.ts',
  'server/src/app.ts',
  'src/logic/quote.test.ts',
])('rejects %s', (source) => {
  expect(findForbiddenSources([`/${source}`])).toEqual([source]);
});

test('accepts the release entry, its sources and dependencies', () => {
  const sources = [
    '__prelude__',
    '/index.tsx',
    '/app/paywall.tsx',
    '/src/startApp.tsx',
    '/adapters/sqlConnection.ts',
    '/node_modules/library/dev/index.js',
  ];
  expect(findForbiddenSources(sources)).toEqual([]);
});
