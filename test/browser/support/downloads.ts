import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { getButton } from './app';

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    getButton(page, buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Reads `bytes` with Poppler. Each page's text has its whitespace collapsed. */
export function readPdf(bytes) {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes }).toString();
  const info = execFileSync('pdfinfo', ['-'], { input: bytes }).toString();
  return {
    paperSize: /Page size:.*\((\w+)\)/.exec(info)?.[1],
    pages: text
      .split('\f')
      .slice(0, -1)
      .map((pageText) => pageText.replace(/\s+/g, ' ')),
  };
}
