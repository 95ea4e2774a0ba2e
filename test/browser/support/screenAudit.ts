import { AxeBuilder } from '@axe-core/playwright';

import { getMessages } from '@/i18n/createI18n';

const NAMESPACES = Object.keys(getMessages('en')).join('|');
const UNTRANSLATED_TEXT = new RegExp(
  `\\b(${NAMESPACES})\\.[a-z]\\w+|{{|\\bundefined\\b|\\bNaN\\b`,
  'g',
);

/** Runs in the page. Returns text that leaves the viewport or its own box, and cut-off amounts. */
function findOverflowingText() {
  const overflowingTexts = [];
  for (const element of document.querySelectorAll('[dir="auto"]')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const text = element.value ?? element.textContent;
    const { left, right } = element.getBoundingClientRect();
    const isOutsideViewport = left < -1 || right > window.innerWidth + 1;
    const isWiderThanBox = element.scrollWidth > element.clientWidth + 1;
    const mayBeShortened =
      (element.tagName === 'INPUT' || getComputedStyle(element).textOverflow === 'ellipsis') &&
      /\p{L}{4}/u.test(text);
    if (isOutsideViewport || (isWiderThanBox && !mayBeShortened)) overflowingTexts.push(text);
  }
  return overflowingTexts;
}

/** Returns a description of each problem on the current screen. */
export async function auditScreen(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const overflowingTexts = await page.evaluate(findOverflowingText);
  const untranslatedTexts =
    (await page.locator('body').ariaSnapshot()).match(UNTRANSLATED_TEXT) ?? [];
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`)),
    ...overflowingTexts.map((text) => `overflow: ${text}`),
    ...untranslatedTexts.map((text) => `untranslated: ${text}`),
  ];
}
