import { expect, test } from 'vitest';

import { listReportParts } from './reportParts';

test.each([
  ['pdf', 0, 0],
  ['pdf', 2000, 1],
  ['pdf', 2001, 2],
  ['xlsx', 20_000, 1],
  ['xlsx', 20_001, 2],
])('%s splits %i rows into %i files', (format, rowCount, expectedPartCount) => {
  expect(listReportParts(rowCount, format)).toHaveLength(expectedPartCount);
});

test('parts cover every row once', () => {
  expect(listReportParts(4500, 'pdf')).toEqual([
    { partNumber: 1, partCount: 3, offset: 0, limit: 2000 },
    { partNumber: 2, partCount: 3, offset: 2000, limit: 2000 },
    { partNumber: 3, partCount: 3, offset: 4000, limit: 500 },
  ]);
});
