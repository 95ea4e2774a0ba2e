import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';

import { LANGUAGES } from '@/logic/records/enums';

import { getBackendPort } from '../../dev/ports';

import { expect, getButton, getField, test } from './support/app';

test.use({
  viewport: { width: 320, height: 640 },
  baseURL: ({ baseURL }, runTest) =>
    runTest(`http://127.0.0.1:${getBackendPort(Number(new URL(baseURL).port))}`),
});

async function getLastCode(request, email) {
  const sentMail = await (await request.get('/dev/mail')).json();
  return sentMail.find((mail) => mail.email === email).code;
}

/** Returns the new account's token, and resets its send limits. */
async function createAccount(request, email) {
  const postSignIn = async (data) => (await request.post('/auth/sign-in', { data })).json();
  const { challengeId } = await postSignIn({ email, locale: 'en' });
  const { token } = await postSignIn({ challengeId, code: await getLastCode(request, email) });
  await request.delete(`/dev/challenges/${email}`);
  return token;
}

test('a seller without the app deletes an account on the web page', async ({ page, request }) => {
  const email = `${randomUUID()}@example.com`;
  const token = await createAccount(request, email);

  await page.goto('/privacy');
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await getField(page, 'Your account’s e-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();
  await getField(page, 'Code').fill(await getLastCode(request, email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('status')).toHaveText('Your account and its records were deleted.');
  const response = await request.post('/sync', {
    headers: { Authorization: `Bearer ${token}` },
    data: { cursor: null, changes: [] },
  });
  expect(response.status()).toBe(401);
});

for (const path of ['/privacy', '/terms', '/delete-account']) {
  test(`${path} has no accessibility violation in light or dark`, async ({ page }) => {
    await page.goto(path);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });

  test(`${path} fits a width of 320 in each language`, async ({ page }) => {
    for (const language of LANGUAGES) {
      await page.goto(`${path}?lang=${language}`);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    }
  });
}
