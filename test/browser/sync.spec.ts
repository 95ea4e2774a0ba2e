import { buildProfile } from '../support/records';

import { createEmail, getSyncStatus, signIn, stubResponse } from './support/account';
import { expect, getButton, getText, openApp, openTab, test as appTest } from './support/app';

/** `otherPage` is a second browser profile, signed in to the same account as `page`. */
const test = appTest.extend({
  otherPage: async ({ browser, page }, runTest) => {
    const otherPage = await browser.newPage();
    const email = createEmail();
    for (const devicePage of [page, otherPage]) {
      await openApp(devicePage);
      await signIn(devicePage, email);
    }
    await runTest(otherPage);
    await otherPage.close();
  },
});

async function addShopee(page) {
  await openTab(page, 'Platforms');
  await getButton(page, 'Add platform').click();
  await page.getByRole('button', { name: /Shopee/ }).click();
  await getButton(page, 'Add Shopee').click();
}

async function addShopeeAndWaitForSync(page) {
  await Promise.all([
    page.waitForResponse((response) => Boolean(response.request().postData()?.includes('Shopee'))),
    addShopee(page),
  ]);
}

test('acceptance 10: a profile from device A appears on device B after relaunch', async ({
  page,
  otherPage,
}) => {
  await addShopeeAndWaitForSync(page);
  await otherPage.reload();
  await openTab(otherPage, 'Platforms');
  await expect(getButton(otherPage, 'Actions for Shopee')).toBeVisible();
});

test('returning to the foreground refreshes the open list', async ({ page, otherPage }) => {
  await openTab(otherPage, 'Platforms');
  await addShopeeAndWaitForSync(page);
  await otherPage.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(otherPage, 'Actions for Shopee')).toBeVisible();
});

test('shows the changes waiting offline, and sends them on reconnect', async ({
  page,
  context,
}) => {
  await openApp(page);
  await signIn(page, createEmail());
  await context.setOffline(true);
  await addShopee(page);
  await openTab(page, 'Settings');
  await expect(getSyncStatus(page)).toContainText(/Offline.*1 change waiting/);

  await context.setOffline(false);

  await expect(getSyncStatus(page)).toContainText('Synced');
});

test('a sync without a reply does not block saving', async ({ page }) => {
  await openApp(page);
  await signIn(page, createEmail());
  await page.route('**/sync', () => undefined);
  await getButton(page, 'Sync now').click();

  await addShopee(page);

  await openTab(page, 'Settings');
  await expect(getSyncStatus(page)).toContainText(/Syncing.*1 change waiting/);
});

test('a 401 asks to sign in again and keeps the records', async ({ page }) => {
  await openApp(page, { profiles: [buildProfile({ name: 'Corner shop' })] });
  await signIn(page, createEmail());
  await stubResponse(page, '/sync', 401, { error: 'unauthorized' });

  await getButton(page, 'Sync now').click();

  await expect(page.getByRole('button', { name: /^Sign in again/ })).toBeVisible();
  await openTab(page, 'Platforms');
  await expect(getText(page, 'Corner shop')).toBeVisible();
});

test('the sync status reports a record that the server rejects', async ({ page }) => {
  await openApp(page, { profiles: [buildProfile({ name: 'x'.repeat(41) })] });
  await signIn(page, createEmail());
  await expect(getText(page, '1 item was not accepted')).toBeVisible();
});
