// Visits every screen. With SCREENSHOT_DIRECTORY set, it also saves a picture of each.
import { createLocalizer } from '@/i18n/localizer';
import { MARKETPLACE_IDS } from '@/logic/records/enums';

import { createEmail, fetchLatestCode, getBackendUrl } from './support/account';
import { expect, getButton, getField, openApp, openTab, test } from './support/app';
import { buildAuditData, EXTREME_PRODUCT, TYPICAL_PRODUCT } from './support/auditSeed';
import { openPremiumApp } from './support/premium';
import { auditScreen } from './support/screenAudit';

const VARIANTS = [
  { language: 'pt-BR', width: 320, colorScheme: 'light', product: EXTREME_PRODUCT },
  { language: 'es', width: 390, colorScheme: 'dark', product: TYPICAL_PRODUCT },
  { language: 'en', width: 820, colorScheme: 'light', product: TYPICAL_PRODUCT },
];

for (const { language, width, colorScheme, product } of VARIANTS) {
  test.describe(`${language}, ${width} wide, ${colorScheme}`, () => {
    test.use({ locale: language, viewport: { width, height: 1400 }, colorScheme });
    test.slow();

    const { t } = createLocalizer(language, '.');
    const data = buildAuditData(product);
    const [mainProfile, shippingProfile] = data.seed.profiles;

    async function checkScreen(page, name) {
      await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect.soft(await auditScreen(page), name).toEqual([]);
      const directory = process.env.SCREENSHOT_DIRECTORY;
      if (directory) await page.screenshot({ path: `${directory}/${language}-${name}.png` });
    }

    async function checkRoute(page, name, path) {
      await page.goto(path);
      await checkScreen(page, name);
    }

    async function checkAfterTap(page, name, buttonName) {
      await page.getByRole('button', { name: buttonName }).first().click();
      await checkScreen(page, name);
    }

    async function checkSheet(page, name, buttonName) {
      await page.getByRole('button', { name: buttonName }).first().click();
      await page.getByRole('dialog').waitFor();
      await checkScreen(page, name);
      await getButton(page, t('common.close')).click();
    }

    async function checkTabs(page, namePrefix) {
      for (const tab of ['settings', 'history', 'structures', 'platforms', 'calculator']) {
        await openTab(page, t(`common.tabs.${tab}`));
        await checkScreen(page, `${namePrefix}-${tab}`);
      }
    }

    test('the screens of a first launch pass the audit', async ({ page }) => {
      await checkRoute(page, 'onboarding', '/');
      await getButton(page, t('onboarding.start')).click();
      await checkTabs(page, 'empty');
      for (const route of ['compare', 'export', 'margin-check', 'unknown']) {
        await checkRoute(page, `empty-${route}`, `/${route}`);
      }
    });

    test('the pricing screens pass the audit', async ({ page }) => {
      await openApp(page, data.seed);
      await page.reload();
      await checkTabs(page, 'full');
      await checkSheet(page, 'source-picker', `${t('pricing.platform')}:`);
      await checkSheet(page, 'help', t('common.help'));
      await checkAfterTap(page, 'result', new RegExp(`^${t('calculator.calculate')}$`));
      await checkAfterTap(page, 'result-discount', t('result.discount.title'));
      await checkAfterTap(page, 'compare', t('result.compare'));
      await checkSheet(page, 'compare-breakdown', mainProfile.name);
      await page.goto('/');
      await page.getByRole('switch').click();
      await checkAfterTap(page, 'calculator-expanded', t('calculator.moreCosts'));
    });

    test('the platform screens pass the audit', async ({ page }) => {
      await openApp(page, data.seed);
      await checkRoute(page, 'add-platform', '/platform/add');
      for (const id of MARKETPLACE_IDS)
        await checkRoute(page, `template-${id}`, `/platform/template/${id}`);
      await checkRoute(page, 'editor', `/platform/${mainProfile.id}`);
      await checkSheet(page, 'editor-new-band', t('platformEditor.bands.add'));
      await page.goto(`/platform/${shippingProfile.id}`);
      await checkAfterTap(page, 'editor-shipping', t('platformEditor.shipping.title'));
    });

    test('the history screens pass the audit', async ({ page }) => {
      await openApp(page, data.seed);
      await openTab(page, t('common.tabs.history'));
      await checkSheet(page, 'history-filters', t('common.dates.period'));
      await checkRoute(page, 'product', `/product?key=${data.productKey}`);
      await checkRoute(page, 'calculation', `/calculation/${data.newerId}`);
      await checkRoute(page, 'comparison', `/comparison/${data.comparisonGroupId}`);
      await checkRoute(
        page,
        'side-by-side',
        `/side-by-side?firstId=${data.olderId}&secondId=${data.newerId}`,
      );
      await checkRoute(page, 'export', '/export');
      await checkRoute(page, 'margin-check', '/margin-check');
    });

    test('the spreadsheet screens pass the audit', async ({ page }) => {
      await openApp(page, data.seed);
      await checkRoute(page, 'import', '/import');
      await checkAfterTap(page, 'import-paste', t('catalog.start.paste'));
      await getField(page, t('catalog.paste.label')).fill(data.pastedRows);
      await getButton(page, t('catalog.paste.submit')).click();
      await getButton(page, t('catalog.setup.submit')).waitFor();
      await checkScreen(page, 'import-setup');
      await checkAfterTap(page, 'import-results', t('catalog.setup.submit'));
    });

    test('the Premium screens pass the audit', async ({ page }) => {
      await checkRoute(page, 'paywall', '/paywall');
      await openPremiumApp(page, data.seed);
      await checkRoute(page, 'structures', '/structures');
      await checkRoute(page, 'structure-editor', `/structure/${data.seed.structures[0].id}`);
      await checkRoute(page, 'paywall-active', '/paywall');
    });

    test('the account screens pass the audit', async ({ page }) => {
      const email = createEmail();
      await openApp(page);
      await openTab(page, t('common.tabs.settings'));
      await checkAfterTap(page, 'sign-in', t('account.signInBenefit'));
      await getField(page, t('account.email.label')).fill(email);
      await getButton(page, t('account.email.submit')).click();
      const codeField = getField(page, t('account.code.label', { length: 8 }));
      await codeField.waitFor();
      await checkScreen(page, 'sign-in-code');
      await codeField.fill(await fetchLatestCode(getBackendUrl(page), email));
      await page.getByTestId('sync-status').waitFor();
      await checkScreen(page, 'settings-signed-in');
      await checkAfterTap(page, 'delete-data', t('account.deletion.title'));
    });
  });
}
