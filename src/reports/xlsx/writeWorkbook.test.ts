import { expect, test } from 'vitest';

import { listRecords, readWorkbook } from '../../../test/support/readWorkbook';

import { createDayCell, createMoneyCell, createPctCell, createTimeCell } from './cells';
import { writeWorkbook } from './writeWorkbook';

async function writeColumn(cells) {
  const sheet = { name: 'Test', headers: ['Value'], rows: cells.map((cell) => [cell]) };
  return (await readWorkbook(await writeWorkbook([sheet]))).getWorksheet('Test');
}

async function writeCell(cell) {
  return (await writeColumn([cell])).getCell('A2');
}

test.each([
  '=1+1',
  '+55 11',
  '@SUM(A1)',
  '007',
  '<img src=x onerror=alert(1)>',
  'Pão & Café "Nº 1" 🎁',
  'SKU_x0041_',
  '__proto__',
])('writes %s as text', async (text) => {
  expect((await writeCell(text)).value).toBe(text);
});

test('writes money as a number in currency units', async () => {
  expect(await writeCell(createMoneyCell(6912, 'BRL'))).toMatchObject({
    value: 69.12,
    numFmt: expect.stringContaining('"R$ "#,##0.00;'),
  });
});

test('formats a currency without cents in whole units', async () => {
  expect((await writeCell(createMoneyCell(1_299_000, 'CLP'))).numFmt).toContain('"CL$ "#,##0;');
});

test('writes a percentage as a fraction', async () => {
  expect(await writeCell(createPctCell(14.35))).toMatchObject({
    value: 0.1435,
    numFmt: expect.stringContaining('0.00%'),
  });
});

test('keeps the last millisecond of a local day on that day', async () => {
  const cell = await writeCell(
    createTimeCell(Date.parse('2026-12-31T23:59:59.999-03:00'), 'pt-BR'),
  );
  expect(cell).toMatchObject({
    value: new Date('2026-12-31T23:59:59Z'),
    numFmt: 'dd/mm/yyyy hh:mm',
  });
});

test('writes a day without a time, also when daylight saving skips its midnight', async () => {
  const cell = await writeCell(createDayCell('2018-11-04', 'en'));
  expect(cell.value).toEqual(new Date('2018-11-04T00:00:00Z'));
});

test('fits a column to its largest amount', async () => {
  const worksheet = await writeColumn(
    [100, -123_456_789_012].map((cents) => createMoneyCell(cents, 'BRL')),
  );
  expect(worksheet.getColumn(1).width).toBeGreaterThan('-R$ 1,234,567,890.12'.length);
});

test('freezes the header row and filters all rows', async () => {
  const worksheet = await writeColumn(['a', 'b']);
  expect(worksheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(worksheet.autoFilter).toBe('A1:A3');
});

test('makes only the header row bold', async () => {
  const worksheet = await writeColumn(Array(12).fill('text'));
  const boldRows = worksheet.getRows(1, 13).filter((row) => row.getCell(1).font?.bold);
  expect(boldRows.map((row) => row.number)).toEqual([1]);
});

test('keeps every row of a sheet that spans several compression chunks', async () => {
  const numbers = Array.from({ length: 20_000 }, (_, index) => index);
  const records = listRecords(await writeColumn(numbers));
  expect(records.map((record) => record.Value)).toEqual(numbers);
});
