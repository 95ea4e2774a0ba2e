import { getButton, getField, openApp, openTab } from './app';

export async function openImport(page, seed = {}) {
  await openApp(page, seed);
  await openTab(page, 'History');
  await getButton(page, 'Price a spreadsheet').click();
}

/** `file` is a result of `buildFile` or `buildWorkbook`. */
export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const buffer = Buffer.from(await file.readBytes());
  await (await chooser).setFiles({ name: file.name, mimeType: 'application/octet-stream', buffer });
}

export async function pasteRows(page, text) {
  await page.getByRole('button', { name: 'Paste rows' }).click();
  await getField(page, 'Rows').fill(text);
  await getButton(page, 'Continue').click();
}
