import {
  buildComparison,
  CHEAP_PROFILE,
  CHEAP_SOURCE,
  EXPENSIVE_SOURCE,
  getTimeDaysAgo,
} from '../support/history';
import { buildCalculation, buildProfile } from '../support/records';

import {
  calculatePrice,
  expect,
  fillFields,
  getButton,
  getText,
  listSavedCalculations,
  openApp,
  openTab,
  setWriteFailing,
  test,
} from './support/app';
import { expectProductNames, getEntries, openHistory, runEntryAction } from './support/history';

async function swipeLeft(page, row, distance = 200) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

async function filterByDays(page, firstDay, lastDay) {
  await getButton(page, 'Period').click();
  await page.getByRole('radio', { name: 'Pick dates' }).click();
  await fillFields(page, { From: firstDay, To: lastDay });
  await getButton(page, 'Done').click();
}

async function saveResult(page) {
  await getButton(page, 'Save to history').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Fails if the list jumps, because the next product is then never rendered. */
async function scrollThroughProducts(list, names) {
  function scrollToProduct(element, name) {
    const heading = [...element.querySelectorAll('[data-testid="history-product-name"]')].find(
      ({ textContent }) => textContent === name,
    );
    heading?.scrollIntoView({ block: 'center' });
    // FlashList ignores scroll events just after a page change. A finger would keep sending them.
    element.dispatchEvent(new Event('scroll'));
    return heading !== undefined;
  }

  for (const name of names) {
    await expect.poll(() => list.evaluate(scrollToProduct, name), { intervals: [20] }).toBe(true);
  }
}

test('acceptance 5: a saved calculation keeps the old commission and price', async ({ page }) => {
  await openApp(page, { profiles: [buildProfile()] });
  await calculatePrice(page, {
    'Product name': 'Mug',
    'Product cost': '40.00',
    Packaging: '2.00',
    'Desired margin': '20',
  });
  await saveResult(page);

  await openTab(page, 'Platforms');
  await page.getByRole('button', { name: /^Basic/ }).click();
  await fillFields(page, { Commission: '20' });
  await getButton(page, 'Save').click();
  await expect(getText(page, '20% + R$ 5.00')).toBeVisible();
  await openTab(page, 'History');

  await expect(getEntries(page)).toContainText('R$ 69.12');
  await getEntries(page).click();
  await expect(getText(page, '12% + R$ 5.00')).toBeVisible();
  await getEntries(page).click();
  await expect(page.getByTestId('saved-price')).toHaveText('R$ 69.12');
  await expect(page.getByTestId('charge-commission')).toHaveText('R$ 8.29');
  await expect(page.getByTestId('saved-fees')).toContainText('Commission12%');
});

test('a first launch has an empty History that leads to the Calculator', async ({ page }) => {
  await openHistory(page);

  await getButton(page, 'Price a product').click();

  await expect(page.getByTestId('live-price')).toBeVisible();
});

test('an entry shows platform, price, profit and margin in its own currency', async ({ page }) => {
  await openHistory(page, { calculations: [buildCalculation({ inputs: { currency: 'USD' } })] });

  await expect(getEntries(page)).toHaveAccessibleName(
    'Basic, Jan 8, 2027, Price US$ 66.18, Profit US$ 13.24, Net margin 20.0%',
  );
});

test('search, a deleted platform and a date range combine, with a live count', async ({ page }) => {
  const lastEvening = Date.parse('2026-12-31T23:30:00-03:00');
  const calculations = [
    { productName: 'Relógio', source: CHEAP_SOURCE, createdAt: getTimeDaysAgo(0) },
    { productName: 'relogio', source: EXPENSIVE_SOURCE, createdAt: getTimeDaysAgo(7) },
    { productName: 'RELÓGIO', source: EXPENSIVE_SOURCE, createdAt: lastEvening },
    { productName: 'Mug', source: EXPENSIVE_SOURCE, createdAt: lastEvening },
  ].map((fields) => buildCalculation(fields));
  await openHistory(page, { profiles: [CHEAP_PROFILE], calculations });
  const count = page.getByTestId('history-list').getByTestId('history-count');
  await expect(count).toHaveText('2 products · 4 entries');

  await fillFields(page, { 'Search products': 'RELOGIO ' });
  await expect(count).toHaveText('1 product · 3 entries');

  await getButton(page, 'Platform').click();
  await page.getByRole('radio', { name: 'Expensive Deleted' }).click();
  await expect(count).toHaveText('1 product · 2 entries');

  await filterByDays(page, '2026-12-31', '2026-12-31');
  await expect(count).toHaveText('1 product · 1 entry');
  await expect(getEntries(page)).toContainText(['Dec 31, 2026']);
});

test('a search without a match offers to clear the filters', async ({ page }) => {
  await openHistory(page, { calculations: [buildCalculation()] });
  await fillFields(page, { 'Search products': 'plate' });
  await expect(getText(page, 'Nothing matches')).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expectProductNames(page, ['Mug']);
});

test('a comparison is one entry that opens the saved comparison', async ({ page }) => {
  await openHistory(page, { calculations: buildComparison() });
  await expect(getEntries(page)).toContainText(['Best: Cheap']);

  await getEntries(page).click();

  await expect(page.getByRole('heading', { name: 'Saved comparison' })).toBeVisible();
});

test('a swipe deletes a whole comparison, and Undo restores it', async ({ page }) => {
  await openHistory(page, { calculations: buildComparison() });

  await swipeLeft(page, getEntries(page));
  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getEntries(page)).toBeInViewport({ ratio: 1 });
  expect(await listSavedCalculations(page)).toHaveLength(2);
});

test('the entry that takes over a swiped row can be opened', async ({ page }) => {
  const older = buildCalculation({ source: CHEAP_SOURCE, createdAt: getTimeDaysAgo(1) });
  await openHistory(page, { calculations: [buildCalculation(), older] });
  await swipeLeft(page, getEntries(page).first());
  await expect(getEntries(page)).toHaveCount(1);

  await getEntries(page).click();

  await expect(getText(page, 'Latest price · Jan 7, 2027')).toBeVisible();
});

test('a failed swipe says so and brings the row back', async ({ page }) => {
  await openHistory(page, { calculations: [buildCalculation()] });
  await setWriteFailing(page, true);

  await swipeLeft(page, getEntries(page));

  await expect(page.getByTestId('toast')).toContainText('Nothing was changed');
  await expect(getEntries(page)).toBeInViewport({ ratio: 1 });
});

test('a deletion from the menu survives a reload', async ({ page }) => {
  await openHistory(page, { calculations: [buildCalculation()] });
  await runEntryAction(page, 'Delete');
  await expect(page.getByTestId('toast')).toContainText('Calculation deleted.');

  await page.reload();

  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
});

test('a failed Undo can be retried', async ({ page }) => {
  await openHistory(page, { calculations: [buildCalculation()] });
  await runEntryAction(page, 'Delete');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await setWriteFailing(page, true);
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('toast')).toContainText('Could not undo.');

  await setWriteFailing(page, false);
  await getButton(page, 'Retry').click();

  await expectProductNames(page, ['Mug']);
});

test('Export receives the active date range', async ({ page }) => {
  await openHistory(page, { calculations: [buildCalculation()] });
  await filterByDays(page, '2027-01-02', '2027-01-08');

  await getButton(page, 'Export').click();

  await expect(page).toHaveURL('/export?firstDay=2027-01-02&lastDay=2027-01-08');
});

test('scrolling down and back up passes every product while the list stays short', async ({
  page,
}) => {
  const names = Array.from({ length: 200 }, (_, index) => `Product ${1000 + index}`);
  await openHistory(page, {
    calculations: names.map((productName) =>
      buildCalculation({ productName, source: CHEAP_SOURCE }),
    ),
  });
  const list = page.getByTestId('history-list');
  const { height: cardHeight } = await page.getByTestId('history-product').first().boundingBox();

  const sampledNames = names.filter((_, index) => index % 3 === 0);

  await scrollThroughProducts(list, sampledNames);
  expect(await list.evaluate((element) => element.scrollHeight)).toBeLessThan(cardHeight * 100);
  await scrollThroughProducts(list, sampledNames.reverse());

  await expect(getText(page, names[0])).toBeInViewport();
});

test('a product saved while History is hidden appears at its top', async ({ page }) => {
  const calculations = Array.from({ length: 12 }, (_, index) =>
    buildCalculation({ productName: `Old ${index}`, createdAt: getTimeDaysAgo(1000) }),
  );
  await openHistory(page, { calculations });
  await expect(getText(page, 'Old 0')).toBeVisible();
  await openTab(page, 'Calculator');
  await calculatePrice(page, {
    'Product name': 'Mug',
    'Product cost': '40',
    'Desired margin': '20',
  });
  await saveResult(page);

  await openTab(page, 'History');

  await expect(getButton(page, 'Mug')).toBeInViewport({ ratio: 1 });
});

test('returning from a product keeps the scroll position', async ({ page }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Product ${1000 + index}`);
  await openHistory(page, {
    calculations: names.map((productName) => buildCalculation({ productName })),
  });
  await scrollThroughProducts(page.getByTestId('history-list'), names.slice(0, 15));
  await getButton(page, names[14]).click();

  await getButton(page, 'Back').click();

  await expect(getButton(page, names[14])).toBeInViewport();
});
