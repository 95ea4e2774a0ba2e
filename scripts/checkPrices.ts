import { isDeepStrictEqual } from 'node:util';

import { readCaseFile, runPricingCase } from './pricingCases';

const { cases, profiles } = readCaseFile(process.argv[2] ?? 'test/fixtures/pricing-cases.json');

let failedCount = 0;
for (const pricingCase of cases) {
  const { name, expected } = pricingCase;
  const actual = runPricingCase(pricingCase, profiles);
  if (isDeepStrictEqual(actual, expected)) continue;
  failedCount += 1;
  console.log(`${name}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`);
}

console.log(`${cases.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
