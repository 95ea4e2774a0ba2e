import { buildCalculation, buildProfile } from '../support/records';

import {
  calculatePrice,
  expect,
  getButton,
  getText,
  openApp,
  openTab,
  test,
  waitForStoredDraft,
} from './support/app';
import { openPremiumApp } from './support/premium';

const SALE_FIELDS = { 'Product cost': '30', 'Desired margin': '25' };
const AD_OR_CONSENT = /^ad-(banner|consent)$/;

async function openHistory(page) {
  await openTab(page, 'History');
  await expect(getText(page, 'Mug')).toBeVisible();
}

test('Result asks for consent below the price and shows no ad without an answer', async ({
  page,
}) => {
  await openApp(page);
  await calculatePrice(page, SALE_FIELDS);
  await expect(page.getByTestId('result-price')).toBeInViewport();
  await expect(page.getByTestId('ad-consent')).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
});

test('History shows an ad once consent is granted', async ({ page }) => {
  await openApp(page, { calculations: [buildCalculation()] });
  await openHistory(page);
  await getButton(page, 'Allow ads').click();
  await expect(page.getByTestId('ad-banner')).toBeVisible();
});

test('denied consent is not requested again', async ({ page }) => {
  await openApp(page, { calculations: [buildCalculation()] });
  await calculatePrice(page, SALE_FIELDS);
  await getButton(page, 'No, thanks').click();
  await expect(page.getByTestId(AD_OR_CONSENT)).toHaveCount(0);
  await page.goto('/');
  await openHistory(page);
  await expect(page.getByTestId(AD_OR_CONSENT)).toHaveCount(0);
});

test('Settings withdraws consent', async ({ page }) => {
  await openApp(page, { calculations: [buildCalculation()], settings: { adsConsent: 'granted' } });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Allow ads' }).click();
  await openHistory(page);
  await expect(page.getByTestId(AD_OR_CONSENT)).toHaveCount(0);
});

test('a Premium seller is not asked for consent', async ({ page }) => {
  await openPremiumApp(page);
  await calculatePrice(page, SALE_FIELDS);
  await expect(page.getByTestId(AD_OR_CONSENT)).toHaveCount(0);
});

test('the ad opens the paywall', async ({ page }) => {
  await openApp(page, { settings: { adsConsent: 'granted' } });
  await calculatePrice(page, SALE_FIELDS);
  await page.getByTestId('ad-banner').click();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('no screen other than Result and History shows an ad', async ({ page }) => {
  test.slow();
  const comparisonGroupId = crypto.randomUUID();
  const calculations = [
    buildCalculation({ comparisonGroupId }),
    buildCalculation({ comparisonGroupId }),
  ];
  await openApp(page, {
    calculations,
    profiles: [buildProfile(), buildProfile()],
    settings: { adsConsent: 'granted' },
  });
  await calculatePrice(page, SALE_FIELDS);
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  await waitForStoredDraft(page, { margin: '25' });

  for (const route of [
    '/',
    '/platforms',
    '/platform/add',
    '/platform/new',
    '/structures',
    '/structure/new',
    '/settings',
    '/paywall',
    '/compare',
    `/comparison/${comparisonGroupId}`,
    '/product?key=mug',
    `/calculation/${calculations[0].id}`,
    '/export',
    '/import',
    '/margin-check',
    '/sign-in',
    '/delete-data',
  ]) {
    await page.goto(route);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await expect(page.getByTestId(AD_OR_CONSENT), route).toHaveCount(0);
  }
});
