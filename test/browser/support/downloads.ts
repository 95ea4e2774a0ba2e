import { readFileSync } from 'node:fs';

import { getButton } from './app';

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    getButton(page, buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
