import { describe, expect, test } from 'vitest';

import { buildCalculation } from '../../test/support/records';
import { exportCalculations } from '../../test/support/reportFiles';

import { createProgressReporter } from './progress';

async function getPriceSheetName(productName) {
  const calculation = buildCalculation({ productName });
  const scope = { kind: 'calculation', calculationId: calculation.id };
  return (await exportCalculations([calculation], { scope, format: 'pdf' })).fileName;
}

describe('file name', () => {
  test.each([
    ['Mug', 'Sobra - Price sheet - Mug - 2027-01-08.pdf'],
    ['a/b', 'Sobra - Price sheet - a b - 2027-01-08.pdf'],
    ['Pão & Café "Nº 1" 🎁', 'Sobra - Price sheet - Pão & Café Nº 1 🎁 - 2027-01-08.pdf'],
    ['[50%] #1\u202e', 'Sobra - Price sheet - 50 1 - 2027-01-08.pdf'],
    ['???', 'Sobra - Price sheet - 2027-01-08.pdf'],
  ])('is safe for the product %s', async (productName, expected) => {
    expect(await getPriceSheetName(productName)).toBe(expected);
  });

  test('stays within 255 bytes', async () => {
    expect(Buffer.byteLength(await getPriceSheetName('杯'.repeat(80)))).toBeLessThanOrEqual(255);
  });

  test('has the date range and the part in the language of the app', async () => {
    const file = await exportCalculations([buildCalculation()], {
      language: 'pt-BR',
      scope: { kind: 'period', range: { firstDay: '2027-01-01', lastDay: '2027-01-31' } },
      part: { partNumber: 1, partCount: 2, offset: 0, limit: 1 },
    });
    expect(file.fileName).toBe(
      'Sobra - Relatório de preços - 2027-01-01 a 2027-01-31 - Parte 1 de 2.xlsx',
    );
  });
});

describe.each(['pdf', 'xlsx'])('%s export', (format) => {
  test('reports progress that ascends to 1', async () => {
    const fractions = [];
    const reportProgress = async (fraction) => void fractions.push(Number(fraction.toFixed(6)));
    await exportCalculations([buildCalculation()], { format, reportProgress });
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  test('returns no file after a cancel during the last step', async () => {
    const controller = new AbortController();
    const reportCancellableProgress = createProgressReporter(controller.signal, () => undefined);
    const reportProgress = (fraction) => {
      if (fraction === 1) controller.abort();
      return reportCancellableProgress(fraction);
    };
    await expect(
      exportCalculations([buildCalculation()], { format, reportProgress }),
    ).rejects.toThrow('aborted');
  });
});
