import { buildCalculation } from '../support/records';

import { createEmail, openSignIn, signIn, submitSignIn } from './support/account';
import {
  calculatePrice,
  expect,
  getButton,
  openApp,
  test,
  waitForStoredDraft,
} from './support/app';

const MARKER = 'markerproduct';

/** Makes every SQL statement with the marker in its parameters fail with an error that quotes it. */
function failStatementsWithMarker(page) {
  return page.evaluate((marker) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function postOrFail(message, ...rest) {
      if (JSON.stringify(message).includes(marker)) throw new Error(`cannot store ${marker}`);
      postMessage.call(this, message, ...rest);
    };
  }, MARKER);
}

/** Runs `action` until a report with `code` arrives, and returns the text of all reports. */
async function captureReports(page, code, action) {
  let reports = '';
  page.on('console', (message) => {
    if (message.text().startsWith('Crash report')) reports += message.text();
  });
  await action();
  await expect.poll(() => reports).toContain(`"code":"${code}","stackFrames":["at `);
  return reports;
}

test('a failing save is reported without the product name', async ({ page }) => {
  await openApp(page);
  await calculatePrice(page, {
    'Product cost': '30',
    'Desired margin': '25',
    'Product name': MARKER,
  });
  await waitForStoredDraft(page, { productName: MARKER });
  await failStatementsWithMarker(page);
  const reports = await captureReports(page, 'databaseWrite', () =>
    getButton(page, 'Save to history').click(),
  );
  expect(reports).not.toContain(MARKER);
});

test('a failing sync is reported without the product name', async ({ page, browser }) => {
  const email = createEmail();
  const otherDevice = await browser.newPage();
  await openApp(otherDevice, { calculations: [buildCalculation({ productName: MARKER })] });
  await signIn(otherDevice, email);
  await otherDevice.close();

  await openApp(page);
  await failStatementsWithMarker(page);
  await openSignIn(page);
  const reports = await captureReports(page, 'sync', () => submitSignIn(page, email));
  expect(reports).not.toContain(MARKER);
});

test('a failing export is reported without the product name', async ({ page }) => {
  await openApp(page, { calculations: [buildCalculation({ productName: MARKER })] });
  await page.goto(`/export?productKey=${MARKER}`);
  await page.getByRole('radio', { name: 'Excel' }).click();
  await page.evaluate((marker) => {
    URL.createObjectURL = () => {
      throw new Error(`cannot write ${marker}.xlsx\n    at ${marker} (${marker}.js:1:1)`);
    };
  }, MARKER);
  const reports = await captureReports(page, 'export', () => getButton(page, 'Export').click());
  expect(reports).not.toContain(MARKER);
});
