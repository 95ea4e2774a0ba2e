import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the raw bytes of every file in `directory`, as one searchable string. */
export function readDirectoryText(directory) {
  return readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'latin1'))
    .join('');
}
