const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes accents, letter case and redundant whitespace, so "RELÓGIO " equals "relogio". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Orders alphabetically, ignoring accents and letter case. */
export function compareFolded(left: string, right: string): number {
  return foldText(left) < foldText(right) ? -1 : 1;
}
