import { expect, test } from 'vitest';

import { hasPremiumAccess } from './entitlement';

const SUBSCRIPTION = {
  tier: 'premium',
  productId: 'monthly',
  expiresAt: Date.parse('2027-02-01T10:00:00Z'),
  verifiedAt: 0,
};
const GRACE_END_TIME = Date.parse('2027-02-04T10:00:00Z');

test('grants Premium at exactly expiresAt plus 3 days', () => {
  expect(hasPremiumAccess(SUBSCRIPTION, GRACE_END_TIME)).toBe(true);
});

test('denies Premium one millisecond later', () => {
  expect(hasPremiumAccess(SUBSCRIPTION, GRACE_END_TIME + 1)).toBe(false);
});

test('a lifetime purchase never expires', () => {
  expect(hasPremiumAccess({ ...SUBSCRIPTION, expiresAt: null }, Number.MAX_SAFE_INTEGER)).toBe(
    true,
  );
});

test('the free tier has no access', () => {
  expect(hasPremiumAccess({ tier: 'free', verifiedAt: 0 }, 0)).toBe(false);
});
