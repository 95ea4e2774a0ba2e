import { buildProfile } from '../support/records';

import {
  createEmail,
  fetchLatestCode,
  getBackendUrl,
  getCodeField,
  getSyncStatus,
  openSignIn,
  requestCode,
  resetSendLimits,
  signIn,
  signOut,
  submitSignIn,
} from './support/account';
import { expect, getButton, getField, getText, openApp, openTab, test } from './support/app';

test('signs in from Onboarding', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, email);
  await expect(getButton(page, 'Get started')).toBeVisible();
  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
});

test.describe('the Sign in screen', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openSignIn(page);
  });

  test('refuses an invalid address', async ({ page }) => {
    await getField(page, 'E-mail').fill('seller@');
    await getButton(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText('Enter an address like');
  });

  test('explains a wrong code, then accepts the right one', async ({ page }) => {
    const code = await requestCode(page, createEmail());
    await getCodeField(page).fill(code === '00000000' ? '11111111' : '00000000');
    await expect(page.getByRole('alert')).toContainText('That code is not right');
    await getCodeField(page).pressSequentially(code);
    await expect(getSyncStatus(page)).toContainText('Synced');
  });

  test('keeps the code after a network error', async ({ page, context }) => {
    const code = await requestCode(page, createEmail());
    await context.setOffline(true);
    await getCodeField(page).fill(code);
    await expect(page.getByRole('alert')).toContainText('No connection');
    await context.setOffline(false);
    await getButton(page, 'Sign in').click();
    await expect(getSyncStatus(page)).toContainText('Synced');
  });

  test('pastes the code out of a copied sentence', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const code = await requestCode(page, createEmail());
    await page.evaluate((text) => navigator.clipboard.writeText(text), `10 minutes: ${code}.`);
    await getButton(page, 'Paste code').click();
    await expect(getSyncStatus(page)).toContainText('Synced');
  });

  test('offers a new code after the countdown', async ({ page }) => {
    const email = createEmail();
    const startTime = Date.now();
    await page.clock.setFixedTime(startTime);
    await requestCode(page, email);
    await expect(getText(page, 'New code in 1:00')).toBeVisible();

    await page.clock.setFixedTime(startTime + 60_000);
    await resetSendLimits(getBackendUrl(page), email);
    await getButton(page, 'Send a new code').click();

    await expect(getText(page, 'New code in 1:00')).toBeVisible();
    await getCodeField(page).fill(await fetchLatestCode(getBackendUrl(page), email));
    await expect(getSyncStatus(page)).toContainText('Synced');
  });

  test('says how long to wait when a second code is requested too soon', async ({ page }) => {
    const email = createEmail();
    await getField(page, 'E-mail').fill(email);
    const data = { email, locale: 'en' };
    await page.request.post(`${getBackendUrl(page)}/auth/sign-in`, { data });
    await getButton(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText(/another in (\d+ s|1 min)/);
  });

  test('accepts a corrected address', async ({ page }) => {
    const email = createEmail();
    await requestCode(page, createEmail());
    await getButton(page, 'Use another e-mail').click();
    await submitSignIn(page, email);
    await expect(getSyncStatus(page)).toBeVisible();
    await expect(getText(page, email)).toBeVisible();
  });
});

test.describe("a device with another account's records", () => {
  let ownerEmail;

  test.beforeEach(async ({ page }) => {
    ownerEmail = createEmail();
    await openApp(page);
    await signIn(page, ownerEmail);
    await signOut(page);
    await openApp(page, { profiles: [buildProfile({ name: 'Corner shop' })] });
    await openSignIn(page);
    await submitSignIn(page, createEmail());
  });

  test('erase says what is unsent, and empties the device', async ({ page }) => {
    await page.getByRole('button', { name: /^Erase.*1 change was never sent/ }).click();
    await expect(getSyncStatus(page)).toContainText('Synced');
    await openTab(page, 'Calculator');
    await expect(getButton(page, 'Create your first platform')).toBeVisible();
  });

  test('copy keeps the records', async ({ page }) => {
    await page.getByRole('button', { name: /^Copy to this account/ }).click();
    await expect(getSyncStatus(page)).toContainText('Synced');
    await openTab(page, 'Platforms');
    await expect(getText(page, 'Corner shop')).toBeVisible();
  });

  test('cancel stays signed out with the same owner', async ({ page }) => {
    await getButton(page, 'Cancel').click();
    await expect(page.getByRole('button', { name: `belongs to ${ownerEmail}` })).toBeVisible();
  });
});
