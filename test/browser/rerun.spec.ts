import { NO_PLATFORM_SOURCE, toStructureSource } from '@/logic/records/feeSource';

import { CHEAP_PROFILE, CHEAP_SOURCE, EXPENSIVE_SOURCE } from '../support/history';
import { buildCalculation, buildStructure } from '../support/records';

import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  test,
} from './support/app';
import { openHistory, openProduct, runEntryAction } from './support/history';

const RERUN = 'Re-run with today’s inputs';

async function rerunFromHistory(page, calculationFields) {
  const calculations = [buildCalculation(calculationFields)];
  await openHistory(page, { profiles: [CHEAP_PROFILE], calculations });
  await runEntryAction(page, RERUN);
}

test('a re-run uses the current fees and shows the difference', async ({ page }) => {
  await openProduct(page, {
    profiles: [{ ...CHEAP_PROFILE, fees: EXPENSIVE_SOURCE.snapshot.fees }],
    calculations: [buildCalculation({ source: CHEAP_SOURCE })],
  });

  await getButton(page, RERUN).click();

  await expect(getField(page, 'Product cost')).toHaveValue('40.00');
  await expect(page.getByTestId('live-price')).toHaveText('R$ 75.00');
  await expect(page.getByTestId('rerun-difference')).toContainText('+R$ 8.82');
});

test('a deleted profile can be re-run with its saved fees', async ({ page }) => {
  await rerunFromHistory(page, { source: EXPENSIVE_SOURCE });

  await getButton(page, 'Use the saved fees').click();

  await expect(getButton(page, 'Platform: Expensive')).toBeVisible();
  await expect(page.getByTestId('live-price')).toHaveText('R$ 75.00');
});

test('a deleted profile can be replaced by another platform', async ({ page }) => {
  await rerunFromHistory(page, { source: EXPENSIVE_SOURCE });

  await getButton(page, 'Choose another platform').click();
  await page.getByRole('radio', { name: 'Cheap' }).click();

  await expect(getButton(page, 'Platform: Cheap')).toBeVisible();
  await expect(page.getByTestId('live-price')).toHaveText('R$ 66.18');
});

test('the saved copy of a cost structure is locked without Premium', async ({ page }) => {
  await rerunFromHistory(page, { source: toStructureSource(buildStructure()) });

  await expect(getText(page, 'Direct needs Premium')).toBeVisible();
  await expect(getButton(page, 'Use the saved fees')).toHaveCount(0);
});

test('a calculation in another currency is re-run after a switch to it', async ({ page }) => {
  await rerunFromHistory(page, { source: NO_PLATFORM_SOURCE, inputs: { currency: 'USD' } });

  await getButton(page, 'Switch to USD').click();

  await expect(getField(page, 'Product cost')).toHaveValue('40.00');
  await expect(page.getByTestId('live-price')).toHaveText('US$ 50.00');
});

test('Undo brings back the draft that a re-run replaced', async ({ page }) => {
  await openApp(page, { calculations: [buildCalculation({ source: NO_PLATFORM_SOURCE })] });
  await fillFields(page, { 'Product cost': '123' });
  await openTab(page, 'History');
  await runEntryAction(page, RERUN);
  await expect(getField(page, 'Product cost')).toHaveValue('40.00');

  await getButton(page, 'Undo').click();

  await expect(getField(page, 'Product cost')).toHaveValue('123');
});
