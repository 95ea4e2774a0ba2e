import { toStructureSource } from '@/logic/records/feeSource';

import { buildCalculation, buildProfile, buildStructure } from '../support/records';

import {
  calculatePrice,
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
import { openPremiumApp, updateStoreAccount } from './support/premium';

const SALE_FIELDS = { 'Product cost': '30.00', 'Desired margin': '25' };

async function openStructures(page, structures) {
  await openPremiumApp(page, { structures });
  await openTab(page, 'Structures');
}

async function openEditor(page, structure = buildStructure()) {
  await openStructures(page, [structure]);
  await page.getByRole('button', { name: /^Direct/ }).click();
}

function getLine(page, lineNumber) {
  return page.getByRole('group', { name: `Cost ${lineNumber}`, exact: true });
}

test('acceptance 7: a structure of 15.00 and 5% prices cost 30.00 at 25% margin as 64.29', async ({
  page,
}) => {
  await openStructures(page, []);
  await getButton(page, 'New structure').click();
  await fillFields(page, { Name: 'Direct', 'Try a product cost': '30.00', 'Try a margin': '25' });
  await getButton(page, 'Add cost').click();
  await fillFields(getLine(page, 1), {
    'Name of the cost': 'Delivery',
    'Amount per sale': '15.00',
  });
  await getButton(page, 'Add cost').click();
  await getLine(page, 2).getByRole('radio', { name: '% of price' }).click();
  await fillFields(getLine(page, 2), { 'Name of the cost': 'Card', Percentage: '5' });
  await expect(page.getByTestId('structure-price')).toHaveText('R$ 64.29');

  await getButton(page, 'Save').click();
  await openTab(page, 'Calculator');
  await expect(getButton(page, 'Platform: Direct')).toBeVisible();
  await calculatePrice(page, SALE_FIELDS);
  await expect(page.getByTestId('result-price')).toHaveText('R$ 64.29');
});

test('a starter fills the editor and marks its rates as examples', async ({ page }) => {
  await openStructures(page, []);
  await page.getByRole('button', { name: 'WhatsApp' }).click();
  await expect(getField(getLine(page, 1), 'Name of the cost')).toHaveValue('Pix fee');
  await expect(getText(page, 'These rates are examples')).toBeVisible();
});

test('a starter keeps the name that was already typed', async ({ page }) => {
  await openStructures(page, []);
  await getButton(page, 'New structure').click();
  await getField(page, 'Name').fill('Kiosk');
  await page.getByRole('button', { name: 'Physical shop' }).click();
  await expect(getLine(page, 3)).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Kiosk');
});

test('the order of lines is saved', async ({ page }) => {
  await openEditor(page);
  await getButton(page, 'Move Card up').click();
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^Direct/ }).click();
  await expect(getField(getLine(page, 1), 'Name of the cost')).toHaveValue('Card');
});

test('Undo returns a removed line to its index', async ({ page }) => {
  await openEditor(page);
  await getButton(page, 'Remove Delivery').click();
  await expect(getLine(page, 2)).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(getField(getLine(page, 1), 'Amount per sale')).toHaveValue('15.00');
});

test('an invalid line has no price and blocks saving', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Percentage').fill('101');
  await getButton(page, 'Save').click();
  await expect(getLine(page, 2).getByRole('alert')).toHaveText('The maximum is 100.');
  await expect(page.getByTestId('structure-price')).toHaveText('R$ –');
});

test('the preview explains an impossible price', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Percentage').fill('70');
  await expect(
    getText(page, 'Fees and margin reach 100% — no price can achieve this'),
  ).toBeVisible();
});

test('a structure with 20 lines accepts no more', async ({ page }) => {
  await openEditor(
    page,
    buildStructure({ lines: Array(20).fill({ label: 'Fee', kind: 'fixed', value: 1 }) }),
  );
  await expect(getText(page, 'A structure holds up to 20 costs.')).toBeVisible();
  await expect(getButton(page, 'Add cost')).toHaveCount(0);
});

test('a failed save keeps the form', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Name').fill('Renamed');
  await setWriteFailing(page, true);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Could not save');
  await expect(getField(page, 'Name')).toHaveValue('Renamed');
});

test('leaving with unsaved changes asks for confirmation', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Percentage').fill('6');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});

test('a structure is duplicated with its lines', async ({ page }) => {
  await openStructures(page, [buildStructure()]);
  await getButton(page, 'Actions for Direct').click();
  await getButton(page, 'Duplicate').click();
  await expect(page.getByRole('button', { name: /^Direct \(copy\)/ })).toContainText(
    'R$ 15.00 + 5% of the price',
  );
});

test('a structure is deleted after confirmation', async ({ page }) => {
  await openStructures(page, [buildStructure()]);
  await getButton(page, 'Actions for Direct').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete Direct?' }), 'Delete').click();
  await expect(getText(page, 'How do you sell direct?')).toBeVisible();
});

test('Result lists the lines of a structure by label', async ({ page }) => {
  await openPremiumApp(page, { structures: [buildStructure()] });
  await calculatePrice(page, SALE_FIELDS);
  await expect(page.getByTestId('charge-costLine').locator('..')).toHaveText([
    /^Delivery.*15\.00$/,
    /^Card.*3\.21$/,
  ]);
});

test('Compare ranks a structure with the platforms', async ({ page }) => {
  await openPremiumApp(page, { profiles: [buildProfile()], structures: [buildStructure()] });
  await calculatePrice(page, SALE_FIELDS);
  await getButton(page, 'Compare across platforms').click();
  await expect(getText(page, /more per sale than Direct/)).toBeVisible();
});

test('a lapse removes structures from the picker', async ({ page }) => {
  await openPremiumApp(page, { structures: [buildStructure()] });
  await getButton(page, 'Platform: Direct').click();
  await expect(page.getByRole('radio', { name: 'Direct' })).toBeVisible();
  await updateStoreAccount(page, { ownedPlan: null });
  await expect(page.getByRole('radio', { name: 'Direct' })).toHaveCount(0);
});

test('structures are kept through a lapse', async ({ page }) => {
  await openStructures(page, [buildStructure()]);
  await updateStoreAccount(page, { ownedPlan: null });
  await expect(getText(page, 'Your structure is kept')).toBeVisible();
  await updateStoreAccount(page, { ownedPlan: 'monthly' });
  await expect(getButton(page, 'Actions for Direct')).toBeVisible();
});

test('a saved calculation shows its line labels without Premium', async ({ page }) => {
  const calculation = buildCalculation({ source: toStructureSource(buildStructure()) });
  await openApp(page, { calculations: [calculation] });
  await page.goto(`/calculation/${calculation.id}`);
  await expect(page.getByTestId('charge-costLine').locator('..')).toHaveText([
    /^Delivery/,
    /^Card/,
  ]);
});
