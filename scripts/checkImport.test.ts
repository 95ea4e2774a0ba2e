import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

function runCheckImport(content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sobra-import-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'products.csv');
  writeFileSync(filePath, content);
  return spawnSync('npm', ['run', '-s', 'check:import', '--', filePath], { encoding: 'utf8' });
}

test('products go to standard output and bad rows to standard error', () => {
  const { status, stdout, stderr } = runCheckImport('Nome;Custo\nCaneca;18,50\nCopo;abc');
  expect({ status, products: JSON.parse(stdout), stderr }).toEqual({
    status: 0,
    products: [
      {
        productName: 'Caneca',
        productCost: 1850,
        packagingCost: null,
        weightGrams: null,
        marginPct: null,
        price: null,
      },
    ],
    stderr: expect.stringContaining('Row 3: Cost “abc”: This is not a valid number.'),
  });
});

test('an open question fails and names the option that answers it', () => {
  expect(runCheckImport('Nome;Custo;Peso\nCaneca;18,50;2')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--weightUnit=kg'),
  });
});
