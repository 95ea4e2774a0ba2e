import { expect, test } from 'vitest';

import { buildQuote } from '../../../test/support/records';
import { feeScheduleSchema } from '../records/platformProfile';

import { isFeeReviewDue } from './feeReview';
import {
  createAmazonFees,
  createMagaluFees,
  createMercadoLivreFees,
  createShopeeFees,
  createTikTokShopFees,
} from './templateFees';
import { MARKETPLACE_TEMPLATES } from './templates';

const getPlatformFees = (fees, price) => buildQuote(fees, {}, price).breakdown.platformFees;
const createSelfShippedAmazonFees = (category, isIndividualPlan = false) =>
  createAmazonFees({ category, isIndividualPlan, usesFba: false });

test.each(Object.values(MARKETPLACE_TEMPLATES))(
  'the $name template is a valid fee schedule',
  ({ fees }) => {
    expect(feeScheduleSchema.parse(fees)).toEqual(fees);
  },
);

test.each([
  [
    'a Shopee company pays at most half a cheap price as fixed fee',
    createShopeeFees('company'),
    500,
    350,
  ],
  ['a Shopee individual pays the full fixed fee', createShopeeFees('individual'), 500, 550],
  [
    'a high-volume Shopee individual pays 3.00 more',
    createShopeeFees('highVolumeIndividual'),
    10_000,
    3700,
  ],
  [
    'TikTok Shop without the shipping program has no service fee',
    createTikTokShopFees(false),
    10_000,
    1200,
  ],
  [
    'Mercado Livre without Mercado Envios has no shipping charge',
    createMercadoLivreFees(19, false),
    10_000,
    1900,
  ],
  [
    'Amazon furniture pays 15% of 200.00 and 10% of the rest',
    createSelfShippedAmazonFees('furniture'),
    30_000,
    4000,
  ],
  [
    'Amazon furniture pays 15% below its upper band',
    createSelfShippedAmazonFees('furniture'),
    10_000,
    1500,
  ],
  [
    'the Amazon Individual plan adds 2.00 in the upper band too',
    createSelfShippedAmazonFees('electronicsAccessories', true),
    20_000,
    2700,
  ],
  [
    'Amazon food has a minimum commission of 1.00',
    createSelfShippedAmazonFees('foodAndDrink'),
    500,
    100,
  ],
  ['a new Magalu seller pays 9.9% and the contract fee', createMagaluFees(true, 500), 10_000, 1490],
])('%s', (_, fees, price, expectedFees) => {
  expect(getPlatformFees(fees, price)).toBe(expectedFees);
});

test.each([
  ['2026-12-30T23:59', false],
  ['2026-12-31T00:00', true],
])('fees checked on 1 October are due for review at %s: %s', (now, isDue) => {
  expect(isFeeReviewDue(Date.parse('2026-10-01T12:00'), Date.parse(now))).toBe(isDue);
});
