import { readPdf } from '../../support/readPdf';
import { listRecords, readWorkbook } from '../../support/readWorkbook';

import { expect, openApp } from './app';
import { downloadFile } from './downloads';

export async function openExport(page, seed, parameters = {}) {
  await openApp(page, seed);
  await page.goto(`/export?${new URLSearchParams(parameters)}`);
  await expect(page.getByTestId('export-count')).toBeVisible();
}

export async function selectOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Returns the file name and the records of the first sheet. */
export async function downloadWorkbook(page, buttonName = 'Export') {
  const { fileName, bytes } = await downloadFile(page, buttonName);
  return { fileName, records: listRecords((await readWorkbook(bytes)).worksheets[0]) };
}

export async function downloadPdf(page, buttonName = 'Export') {
  const { fileName, bytes } = await downloadFile(page, buttonName);
  return { fileName, ...readPdf(bytes) };
}
