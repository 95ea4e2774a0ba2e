import {
  buildComparison,
  CHEAP_SOURCE,
  EXPENSIVE_SOURCE,
  getTimeDaysAgo,
} from '../support/history';
import { buildCalculation } from '../support/records';

import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  setWriteFailing,
  test,
} from './support/app';
import { expectProductNames, getEntries, openHistory, openProduct } from './support/history';

const getPriceMarkers = (page) =>
  page.getByRole('img', { name: /^Price over time/ }).locator('circle');

async function renameProduct(page, name) {
  await getButton(page, 'Rename').click();
  await fillFields(page, { 'Product name': name });
  await getButton(page, 'Save').click();
}

async function openSideBySide(page, sourceNames) {
  await getButton(page, 'Side by side').click();
  for (const name of sourceNames) await page.getByRole('checkbox', { name }).click();
}

test('the chart spaces its points by time', async ({ page }) => {
  const calculations = [0, 30, 40].map((dayCount) =>
    buildCalculation({ source: CHEAP_SOURCE, createdAt: getTimeDaysAgo(dayCount) }),
  );
  await openProduct(page, { calculations });
  await expect(getPriceMarkers(page)).toHaveCount(3);

  const [first, second, third] = await getPriceMarkers(page).evaluateAll((circles) =>
    circles.map((circle) => Number(circle.getAttribute('cx'))),
  );

  expect((third - second) / (second - first)).toBeCloseTo(3);
});

test('a platform in the legend isolates its line', async ({ page }) => {
  await openProduct(page, { calculations: buildComparison() });
  await expect(getPriceMarkers(page)).toHaveCount(2);

  await page.getByRole('switch', { name: 'Cheap' }).click();

  await expect(getPriceMarkers(page)).toHaveCount(1);
});

test('a chart shows one currency at a time', async ({ page }) => {
  const inDollars = buildCalculation({ inputs: { currency: 'USD' }, createdAt: getTimeDaysAgo(1) });
  await openProduct(page, { calculations: [...buildComparison(), inDollars] });
  await expect(getPriceMarkers(page)).toHaveCount(2);

  await page.getByRole('radio', { name: 'USD' }).click();

  await expect(getText(page, 'Price (US$)')).toBeVisible();
  await expect(getPriceMarkers(page)).toHaveCount(1);
});

test('two entries side by side show what each change did to the profit', async ({ page }) => {
  const calculations = [
    { source: CHEAP_SOURCE, createdAt: getTimeDaysAgo(30) },
    { source: EXPENSIVE_SOURCE, inputs: { productCost: 4500 } },
  ].map((fields) => buildCalculation({ ...fields, manualPrice: 10_000 }));
  await openProduct(page, { calculations });

  await openSideBySide(page, ['Expensive', 'Cheap']);

  await expect(page.getByTestId('profit-change')).toHaveText('−R$ 13.00');
  await expect(page.getByTestId('change-goods')).toHaveText('−R$ 5.00');
  await expect(page.getByTestId('change-fees')).toHaveText('−R$ 8.00');
  await expect(getText(page, 'Commission: 12% → 20%')).toBeVisible();
});

test('entries in two currencies are never subtracted', async ({ page }) => {
  const inDollars = buildCalculation({ source: EXPENSIVE_SOURCE, inputs: { currency: 'USD' } });
  await openProduct(page, {
    calculations: [buildCalculation({ source: CHEAP_SOURCE }), inDollars],
  });

  await openSideBySide(page, ['Expensive', 'Cheap']);

  await expect(getText(page, 'different currencies')).toBeVisible();
  await expect(page.getByTestId('profit-change')).toHaveCount(0);
});

test('a renamed product survives a reload', async ({ page }) => {
  await openProduct(page, { calculations: buildComparison() });

  await renameProduct(page, '100% Cup & 50%25 off? #1/2+');
  await expect(page).toHaveURL(/cup/);
  await expect(page.getByRole('heading', { name: '100% Cup & 50%25 off? #1/2+' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: '100% Cup & 50%25 off? #1/2+' })).toBeVisible();
});

test('a rename to an existing name merges after a question', async ({ page }) => {
  const calculations = [buildCalculation(), buildCalculation({ productName: 'Xícara' })];
  await openProduct(page, { calculations });

  await renameProduct(page, 'xicara');
  await getButton(page, 'Merge').click();

  await expect(page.getByRole('heading', { name: '2 entries' })).toBeVisible();
});

test('a failed rename says so and keeps the typed name', async ({ page }) => {
  await openProduct(page, { calculations: [buildCalculation()] });
  await setWriteFailing(page, true);

  await renameProduct(page, 'Cup');

  await expect(page.getByTestId('toast')).toContainText('Nothing was changed');
  await getButton(page, 'Rename').click();
  await expect(getField(page, 'Product name')).toHaveValue('Cup');
});

test('deleting a product returns to History, where Undo restores it', async ({ page }) => {
  const calculations = [...buildComparison(), buildCalculation({ productName: 'Plate' })];
  await openProduct(page, { calculations });

  await getButton(page, 'Delete product').click();
  await expect(page).toHaveURL('/history');
  await expectProductNames(page, ['Plate']);
  await getButton(page, 'Undo').click();

  await expectProductNames(page, ['Mug', 'Plate']);
});

test('deleting the last calculation from its screen returns to History', async ({ page }) => {
  await openProduct(page, { calculations: [buildCalculation()] });
  await getEntries(page).click();

  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
});

test('a link to a missing record says so', async ({ page }) => {
  await openHistory(page);

  for (const path of [
    '/product',
    '/product?key=mug',
    '/calculation/1',
    '/side-by-side?firstId=1',
  ]) {
    await page.goto(path);
    await expect(getText(page, 'Not found')).toBeVisible();
  }
});
