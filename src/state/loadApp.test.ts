import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { openNodeConnection } from '../../dev/node/nodeDatabase';

import { loadApp } from './loadApp';

test('a corrupt database is reported and left unchanged', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'sobra-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'sobra.db');
  const contents = 'not a SQLite file'.repeat(100);
  writeFileSync(filePath, contents);

  const startup = await loadApp({
    openSqlConnection: async () => openNodeConnection(filePath),
    crashReporter: { sendReport: () => undefined },
  });

  expect(startup).toEqual({ ok: false, error: 'databaseUnreadable' });
  expect(readFileSync(filePath, 'utf8')).toBe(contents);
});
