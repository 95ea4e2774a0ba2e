import { afterEach, expect, test, vi } from 'vitest';

import { getMessages } from './createI18n';
import { createLocalizer } from './localizer';
import { resolveDecimalMark, resolveLanguage } from './resolveLocale';

function listPlaceholders(messages) {
  return Object.fromEntries(
    Object.entries(messages).map(([key, message]) => [
      key,
      typeof message === 'string'
        ? [...new Set(message.match(/{{.+?}}|<\w+>/g))].sort()
        : listPlaceholders(message),
    ]),
  );
}

afterEach(() => vi.unstubAllGlobals());

test.each(['pt-BR', 'es'])('%s has the keys and placeholders of English', (language) => {
  expect(listPlaceholders(getMessages(language))).toEqual(listPlaceholders(getMessages('en')));
});

test.each([
  ['with', Intl],
  ['without', {}],
])('plurals are the same %s Intl.PluralRules', (_, intl) => {
  vi.stubGlobal('Intl', intl);
  const { t } = createLocalizer('pt-BR', ',');

  const texts = [0, 1, 2, 1_000_000].map((count) => t('pricing.summary.costLines', { count }));

  expect(texts).toEqual([
    '0 linhas de custo',
    '1 linha de custo',
    '2 linhas de custo',
    '1000000 linhas de custo',
  ]);
});

test.each(['A & <b>', '$t(common.back)', '$&', '{{name}}'])(
  "a seller's text %s is interpolated unchanged",
  (name) => {
    const { t } = createLocalizer('en', '.');

    expect(t('common.actionsFor', { name })).toBe(`Actions for ${name}`);
  },
);

test('the first supported device language is used', () => {
  expect(resolveLanguage(null, [{ languageCode: 'ja' }, { languageCode: 'pt' }])).toBe('pt-BR');
});

test.each([
  ['MXN', '.'],
  ['ARS', ','],
])('Spanish with %s on an English device uses "%s" as decimal mark', (currency, expectedMark) => {
  expect(resolveDecimalMark('es', currency, [{ languageCode: 'en', decimalSeparator: '.' }])).toBe(
    expectedMark,
  );
});
