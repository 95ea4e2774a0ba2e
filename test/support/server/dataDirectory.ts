import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** A temporary directory that is removed after the current test. */
export function createDataDirectory() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'sobra-server-'));
  onTestFinished(() => rmSync(directoryPath, { recursive: true }));
  const getPath = (fileName) => path.join(directoryPath, fileName);
  const listFiles = () => readdirSync(directoryPath);

  return {
    databasePath: getPath('sobra.sqlite'),
    getPath,
    listFiles,
    readAllFiles: () =>
      Buffer.concat(listFiles().map((fileName) => readFileSync(getPath(fileName)))),
  };
}
