import { expect, getButton, getText, openApp, openTab, test } from './support/app';

test('onboarding sets the currency, creates no profile and appears once', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('radio', { name: 'Chilean peso' }).click();
  await getButton(page, 'Get started').click();
  await expect(getButton(page, 'Create your first platform')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId('live-price')).toContainText('CL$');
});

test('the language can be changed', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('tab', { name: 'Historial' })).toBeVisible();
});

test('a second tab reports the open database and starts once the first closes', async ({
  page,
  context,
}) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getText(secondPage, 'Sobra is open in another tab')).toBeVisible();

  await page.close();
  await getButton(secondPage, 'Retry').click();

  await expect(secondPage.getByTestId('live-price')).toBeVisible();
});

for (const path of [
  '/unknown',
  '/platform/missing',
  '/platform/template/missing',
  '/comparison/missing',
]) {
  test(`the link ${path} says that nothing is there and leads back`, async ({ page }) => {
    await openApp(page);

    await page.goto(path);
    await getButton(page, 'Go back').click();

    await expect(page.getByTestId('live-price')).toBeVisible();
  });
}

test('a link to Result without inputs leads to the Calculator', async ({ page }) => {
  await openApp(page);

  await page.goto('/result');
  await getButton(page, 'Edit inputs').click();

  await expect(page.getByTestId('live-price')).toBeVisible();
});

test('a link that is opened before onboarding leads back to onboarding', async ({ page }) => {
  await page.goto('/result');

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Get started')).toBeVisible();
});
