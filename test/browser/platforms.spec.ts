import { buildProfile } from '../support/records';

import {
  buildMarketplaces,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  setWriteFailing,
  test,
} from './support/app';

const { shopee, mercadoLivre } = buildMarketplaces();
const DAY_MS = 24 * 60 * 60 * 1000;

const getBand = (page, number) => page.getByRole('group', { name: `Band ${number}` });

async function openPlatforms(page, profiles) {
  await openApp(page, { profiles });
  await openTab(page, 'Platforms');
}

async function openEditor(page, profile) {
  await openPlatforms(page, [profile]);
  await page.getByRole('button', { name: new RegExp(`^${profile.name}`) }).click();
}

test('the Magalu template assumes no fixed fee', async ({ page }) => {
  await openPlatforms(page, []);
  await getButton(page, 'Add platform').click();
  await page.getByRole('button', { name: 'Magalu' }).click();
  await expect(getButton(page, 'Add Magalu')).toBeDisabled();

  await fillFields(page, { 'Fixed fee per sale': '5' });
  await getButton(page, 'Add Magalu').click();

  await expect(getText(page, '18% + R$ 5.00')).toBeVisible();
});

test('a profile can be duplicated', async ({ page }) => {
  await openPlatforms(page, [shopee]);

  await getButton(page, 'Actions for Shopee').click();
  await getButton(page, 'Duplicate').click();

  await expect(getText(page, 'Shopee (copy)')).toBeVisible();
});

test('a profile is deleted after a confirmation', async ({ page }) => {
  await openPlatforms(page, [shopee]);
  await getButton(page, 'Actions for Shopee').click();
  await getButton(page, 'Delete').click();

  await getButton(page.getByRole('dialog', { name: 'Delete Shopee?' }), 'Delete').click();

  await expect(getText(page, 'Where do you sell?')).toBeVisible();
});

test('confirming the fees clears the 90-day reminder', async ({ page }) => {
  await openPlatforms(page, [buildProfile({ feesCheckedAt: Date.now() - 92 * DAY_MS })]);

  await getButton(page, 'Still right').click();

  await expect(getText(page, 'Fees checked')).toBeHidden();
});

test('the example follows the typed fees', async ({ page }) => {
  await openEditor(page, buildProfile());

  await fillFields(page, { Commission: '12,5' });

  await expect(page.getByTestId('example-fees')).toHaveText('R$ 17.50');
});

test("adding a band covers the other prices with the profile's fees", async ({ page }) => {
  await openEditor(page, buildProfile());
  await getButton(page, 'Add band').click();
  const sheet = page.getByRole('dialog');

  await fillFields(sheet, { To: '78.99', 'Fixed fee': '6.75' });
  await getButton(sheet, 'Add band').click();

  await expect(getField(getBand(page, 2), 'From')).toHaveValue('79.00');
  await expect(getField(getBand(page, 2), 'Fixed fee')).toHaveValue('5.00');
});

test('an overlap is refused on its row', async ({ page }) => {
  await openEditor(page, shopee);

  await fillFields(getBand(page, 2), { From: '70' });
  await getButton(page, 'Save').click();

  await expect(getBand(page, 2).getByRole('alert')).toHaveText('Overlaps band 1.');
});

test('a gap between bands is pointed out', async ({ page }) => {
  await openEditor(page, shopee);

  await getButton(page, 'Remove Band 2').click();

  await expect(getText(page, 'R$ 80.00 to R$ 99.99. They will pay')).toBeVisible();
});

test('an edited shipping fee changes the price', async ({ page }) => {
  await openEditor(page, mercadoLivre);
  await page.getByRole('button', { name: 'Shipping table' }).click();
  await page.getByRole('radio', { name: 'R$ 49.00' }).click();
  await fillFields(page, { 'Shipping, row 2': '9.60' });
  await getButton(page, 'Save').click();

  await openTab(page, 'Calculator');
  await fillFields(page, { 'Product cost': '30', 'Desired margin': '20', Weight: '500' });

  await expect(page.getByTestId('live-price')).toHaveText('R$ 60.00');
});

test('leaving with unsaved edits can be cancelled', async ({ page }) => {
  await openEditor(page, shopee);
  await fillFields(page, { Commission: '15' });

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Commission')).toHaveValue('15');
});

test("the browser's Back button also asks before discarding edits", async ({ page }) => {
  await openEditor(page, shopee);
  await fillFields(page, { Commission: '15' });

  await page.goBack();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('discarding edits returns to the unchanged profile', async ({ page }) => {
  await openEditor(page, buildProfile());
  await fillFields(page, { Commission: '15' });

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getText(page, '12% + R$ 5.00')).toBeVisible();
});

test('a failed save keeps the editor and its edits', async ({ page }) => {
  await openEditor(page, shopee);
  await fillFields(page, { Commission: '15' });
  await setWriteFailing(page, true);

  await getButton(page, 'Save').click();

  await expect(page.getByTestId('toast')).toContainText('Could not save');
  await expect(getField(page, 'Commission')).toHaveValue('15');
});
