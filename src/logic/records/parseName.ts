import { createFailure, createSuccess, type Result } from '../result';

export type NameError = { code: 'required' } | { code: 'tooLong'; maxLength: number };

// Control characters are invalid in a workbook's XML, and a NUL truncates a SQLite string.
const WHITESPACE_OR_CONTROL = /[\s\u0000-\u001f\u007f]+/g;

/** Normalizes a product, platform, structure or cost line name to one trimmed line. */
export function parseName(text: string, maxLength: number): Result<string, NameError> {
  const name = text.normalize('NFC').replace(WHITESPACE_OR_CONTROL, ' ').trim();
  if (name === '') return createFailure({ code: 'required' });
  if (name.length > maxLength) return createFailure({ code: 'tooLong', maxLength });
  return createSuccess(name);
}

/** Appends `suffix`, and shortens `name` by whole characters if the result exceeds `maxLength`. */
export function appendNameSuffix(name: string, suffix: string, maxLength: number): string {
  const characters = Array.from(name);
  while (characters.length > 0 && `${characters.join('')} ${suffix}`.length > maxLength)
    characters.pop();
  return `${characters.join('').trimEnd()} ${suffix}`;
}
