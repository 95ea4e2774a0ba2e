import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDevApp } from '../../dev/backend/devApp';
import { createStandInOptions } from '../../dev/backend/standInOptions';
import { startHttpServer } from '../../server/src/http/httpServer';
import { readDirectoryText } from '../support/readDirectoryText';
import { buildCalculation, buildProfile, buildStructure } from '../support/records';

import {
  createEmail,
  getBackendUrl,
  signIn,
  signOut,
  stubResponse,
  submitDeletion,
  submitSignIn,
} from './support/account';
import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  listSavedCalculations,
  openApp,
  openTab,
  setWriteFailing,
  test as appTest,
} from './support/app';

/** `fileServer` is a file-backed server that receives all of the page's backend requests. */
const test = appTest.extend({
  fileServer: async ({ page, baseURL }, runTest) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'sobra-server-'));
    const options = createStandInOptions(path.join(directory, 'sobra.db'));
    const server = await startHttpServer(createDevApp(options, baseURL), '127.0.0.1', 0);
    const url = `http://127.0.0.1:${server.port}`;
    await page.route(`${getBackendUrl(page)}/**`, (route) =>
      route.continue({ url: url + new URL(route.request().url()).pathname }),
    );
    await runTest({ url, directory, database: options.database });
    await server.close();
    options.database.close();
    rmSync(directory, { recursive: true });
  },
});

test.beforeEach(({ page }) =>
  openApp(page, {
    profiles: [buildProfile({ name: 'Private shop' })],
    structures: [buildStructure({ name: 'Private stall' })],
    calculations: [buildCalculation({ productName: 'Private mug' })],
  }),
);

function countServerRows(database) {
  return database
    .prepare(
      `SELECT (SELECT count(*) FROM accounts) AS accounts,
              (SELECT count(*) FROM sessions) AS sessions,
              (SELECT count(*) FROM records) AS records`,
    )
    .get();
}

async function expectDataDeleted(page) {
  await expect(getText(page, 'Your data was deleted')).toBeVisible();
  expect(await listSavedCalculations(page)).toEqual([]);
}

test('acceptance 11: Delete my data empties the device and the server, and signs out', async ({
  page,
  fileServer: { url, directory, database },
}) => {
  const email = createEmail();
  await fillFields(page, { 'Product name': 'Private draft' });
  await signIn(page, email, url);
  expect(countServerRows(database)).toEqual({ accounts: 1, sessions: 1, records: 3 });
  expect(readDirectoryText(directory)).toContain('Private mug');

  await submitDeletion(page);

  await expectDataDeleted(page);
  expect(countServerRows(database)).toEqual({ accounts: 0, sessions: 0, records: 0 });
  expect(readDirectoryText(directory)).not.toContain('Private');
  expect(readDirectoryText(directory)).not.toContain(email);
  expect(await page.evaluate(() => localStorage.getItem('sobra.session'))).toBeNull();

  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: /^Sign in Back up/ })).toBeVisible();
  await openTab(page, 'Calculator');
  await expect(getButton(page, 'Create your first platform')).toBeVisible();
  await expect(getField(page, 'Product name')).toHaveValue('');
});

test('deletion needs the typed word', async ({ page }) => {
  await page.goto('/delete-data');
  const confirmation = getField(page, 'Type DELETE to confirm');
  await confirmation.fill('DELET');
  await expect(getButton(page, 'Delete from this device')).toBeDisabled();
  await confirmation.fill('delete ');
  await expect(getButton(page, 'Delete from this device')).toBeEnabled();
});

test('the form says that a subscription goes on until it is cancelled', async ({ page }) => {
  await page.goto('/delete-data');
  await expect(getText(page, 'until you cancel in your app store')).toBeVisible();
});

test('a refused deletion stays pending across a relaunch, then completes', async ({ page }) => {
  await signIn(page, createEmail());
  await stubResponse(page, '/account', 500, { error: 'internal_error' });
  await submitDeletion(page);
  await expect(getText(page, 'Deletion pending')).toBeVisible();

  await Promise.all([page.waitForResponse('**/account'), page.reload()]);
  await expect(getText(page, 'Deletion pending')).toBeVisible();
  expect(await listSavedCalculations(page)).toHaveLength(1);

  await page.unrouteAll();
  await page.goto('/settings');
  await expect(getText(page, 'Your account is gone from the server')).toBeVisible();
  expect(await listSavedCalculations(page)).toEqual([]);
});

test('a deletion that gets 401 completes after sign-in with that address', async ({ page }) => {
  const email = createEmail();
  await signIn(page, email);
  await stubResponse(page, '/account', 401, { error: 'unauthorized' });
  await submitDeletion(page);
  await getButton(page, 'Sign in').click();
  await expect(getField(page, 'E-mail')).not.toBeEditable();

  await page.unrouteAll();
  await submitSignIn(page, email);

  await expectDataDeleted(page);
});

test('a pending deletion can be replaced by clearing only the device', async ({ page }) => {
  await signIn(page, createEmail());
  await stubResponse(page, '/account', 401, { error: 'unauthorized' });
  await submitDeletion(page);
  await getButton(page, 'Clear only this device').click();
  await getButton(page, 'Delete from this device').click();
  await expectDataDeleted(page);
  await expect(getText(page, 'its copy remains')).toBeVisible();
});

test("signed out, deletion clears the device and the account's copy remains", async ({ page }) => {
  const email = createEmail();
  await signIn(page, email);
  await signOut(page);

  await submitDeletion(page, 'Delete from this device');

  await expectDataDeleted(page);
  await expect(getText(page, 'its copy remains')).toBeVisible();
  await getButton(page, 'Done').click();
  await signIn(page, email);
  expect(await listSavedCalculations(page)).toHaveLength(1);
});

test('a failed erase shows an error and keeps the records', async ({ page }) => {
  await openTab(page, 'Settings');
  await setWriteFailing(page, true);
  await submitDeletion(page, 'Delete from this device');
  await expect(page.getByTestId('toast')).toContainText('Nothing was changed');
  expect(await listSavedCalculations(page)).toHaveLength(1);
});
