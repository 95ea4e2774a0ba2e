import { expect, it } from 'vitest';

import { REQUIRED_SETTINGS } from '../../test/support/server/serverProcess';

import { parseSettings, serverSettingsSchema } from './settings';

function parseServerSettings(overrides) {
  return parseSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

it('defaults to loopback, no trusted proxy and no rate source', () => {
  const settings = parseServerSettings({});
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8080, TRUSTED_PROXY_HOPS: 0 });
  expect(settings.RATES_SOURCE).toBeUndefined();
});

it.each(['SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET'])('treats an empty %s as not set', (name) => {
  expect(() => parseServerSettings({ [name]: '' })).toThrow(`${name} is not set`);
});

it.each([
  ['SMTP_URL', 'https://user:password@example.com'],
  ['MAIL_FROM', 'Sobra'],
  ['AUTH_SECRET', 'short-secret'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXY_HOPS', '-1'],
  ['CONTACT_EMAIL', 'support'],
])('names an invalid %s without quoting its value', (name, value) => {
  const parse = () => parseServerSettings({ [name]: value });
  expect(parse).toThrow(`${name} is invalid`);
  expect(parse).not.toThrow(value);
});
