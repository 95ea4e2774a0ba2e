// Pages are filled before any browser measures them, so widths are estimated. Each is in em, and
// is an upper bound for Roboto, Helvetica and Arial.

const LATIN_WIDTH_RULES: [RegExp, number][] = [
  [/[\s.,:;!'|·ijlíI]/, 0.29],
  [/[-()/"ftrº]/, 0.41],
  [/[@%mwMWæÆ¼-¾]/, 1],
  [/[A-ZÀ-Þ&©®]/, 0.76],
];
const DEFAULT_LATIN_WIDTH = 0.57;
/** Covers CJK characters and emoji. */
const NON_LATIN_WIDTH = 1.3;
const BOLD_WIDTH_RATIO = 1.08;

const LATIN_WIDTHS = Array.from({ length: 256 }, (_, code) => {
  const rule = LATIN_WIDTH_RULES.find(([pattern]) => pattern.test(String.fromCharCode(code)));
  return rule?.[1] ?? DEFAULT_LATIN_WIDTH;
});

/** In CSS pixels. */
export interface Font {
  size: number;
  lineHeight: number;
  isBold?: boolean;
}

export function estimateTextWidth(text: string, { size, isBold }: Font): number {
  let width = 0;
  for (const character of text) width += LATIN_WIDTHS[character.charCodeAt(0)] ?? NON_LATIN_WIDTH;
  return width * size * (isBold ? BOLD_WIDTH_RATIO : 1);
}

/** Wraps at spaces, and inside a word that is wider than `maxWidth`. */
export function estimateTextHeight(text: string, font: Font, maxWidth: number): number {
  const spaceWidth = estimateTextWidth(' ', font);
  // A line that breaks inside a word can leave almost one character unused.
  const brokenLineWidth = maxWidth - font.size * NON_LATIN_WIDTH;
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, font);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    const breakCount = wordWidth > maxWidth ? Math.floor(wordWidth / brokenLineWidth) : 0;
    lineCount += breakCount;
    lineWidth += wordWidth - breakCount * brokenLineWidth + spaceWidth;
  }
  return lineCount * font.lineHeight;
}

/** Returns the largest size up to `font.size` at which `text` fits on one line. */
export function fitFontSize(text: string, font: Font, maxWidth: number): number {
  return font.size * Math.min(maxWidth / estimateTextWidth(text, font), 1);
}
