import { expect, test } from 'vitest';

import { listProfitSteps } from '@/logic/history/profitChange';
import { toStructureSource } from '@/logic/records/feeSource';

import { CHEAP_SOURCE, EXPENSIVE_SOURCE } from '../../test/support/history';
import { buildCalculation, buildStructure } from '../../test/support/records';

import { describeProfitStep } from './describeProfitStep';
import { createLocalizer } from './localizer';

function describeFirstStep(earlier, later) {
  const [step] = listProfitSteps(buildCalculation(earlier), buildCalculation(later));
  return describeProfitStep(step, createLocalizer('en', '.'));
}

test('a step names only the charges that changed', () => {
  expect(describeFirstStep({ source: CHEAP_SOURCE }, { source: EXPENSIVE_SOURCE })).toEqual([
    'Cheap → Expensive',
    'Commission: 12% → 20%',
  ]);
});

test('a charge that one side lacks is zero there', () => {
  expect(describeFirstStep({}, { inputs: { adsPct: 5 } })).toEqual(['Ads: 0% → 5%']);
});

test('cost lines that share a label are compared in order', () => {
  const buildSide = (values) => ({
    source: toStructureSource(
      buildStructure({
        lines: values.map((value) => ({ label: 'Tax', kind: 'pctOfPrice', value })),
      }),
    ),
  });

  expect(describeFirstStep(buildSide([4, 6]), buildSide([4, 8]))).toEqual(['Tax: 6% → 8%']);
});
