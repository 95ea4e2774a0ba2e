import { afterEach, expect, test, vi } from 'vitest';

import createAppConfig from '../../app.config';
import { expo as baseConfig } from '../../app.json';

const STORE_SETTINGS = {
  APP_VARIANT: 'store',
  APP_ID: 'com.example.sobra',
  EXPO_PUBLIC_BACKEND_URL: 'https://api.example.com',
};

function resolveConfig(overrides) {
  for (const [name, value] of Object.entries({ ...STORE_SETTINGS, ...overrides }))
    vi.stubEnv(name, value);
  return createAppConfig({ config: baseConfig });
}

afterEach(() => {
  vi.unstubAllEnvs();
});

test('a store build uses APP_ID and BUILD_NUMBER on both platforms', () => {
  expect(resolveConfig({ BUILD_NUMBER: '42' })).toMatchObject({
    name: 'Sobra',
    ios: { bundleIdentifier: 'com.example.sobra', buildNumber: '42' },
    android: { package: 'com.example.sobra', versionCode: 42 },
  });
});

test('a development build has its own identifier and needs no backend', () => {
  expect(resolveConfig({ APP_VARIANT: '', EXPO_PUBLIC_BACKEND_URL: '' })).toMatchObject({
    name: 'Sobra Dev',
    ios: { bundleIdentifier: 'com.example.sobra.dev' },
    android: { package: 'com.example.sobra.dev' },
  });
});

test.each([
  ['EXPO_PUBLIC_BACKEND_URL', undefined],
  ['EXPO_PUBLIC_BACKEND_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_BACKEND_URL', 'https://'],
  ['APP_VARIANT', 'production'],
  ['BUILD_NUMBER', '1.5'],
])('a store build rejects %s=%s', (name, value) => {
  expect(() => resolveConfig({ [name]: value })).toThrow(name);
});
