// Lengths in CSS pixels, shared by the stylesheet and the height estimates.
import type { Markup } from './markup';
import type { Font } from './textMetrics';

/** Slightly under A4 (793.7 × 1122.5), so that rounding never adds a blank page. */
export const PAGE = { width: 793, height: 1118, margin: 44, contentTop: 100, contentHeight: 950 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const SECTION_GAP = 22;
export const HEADING_HEIGHT = 26;
export const CELL_PADDING = 5;
export const DETAIL_GAP = 2;
export const BADGE_SIZE = 15;
export const BADGE_GAP = 5;

export const FONTS = {
  price: { size: 46, lineHeight: 52, isBold: true },
  title: { size: 24, lineHeight: 30, isBold: true },
  figure: { size: 20, lineHeight: 26, isBold: true },
  headline: { size: 16, lineHeight: 22, isBold: true },
  heading: { size: 14, lineHeight: 20, isBold: true },
  body: { size: 12.5, lineHeight: 18 },
  cell: { size: 11, lineHeight: 15 },
  strongCell: { size: 11, lineHeight: 15, isBold: true },
  detail: { size: 9.5, lineHeight: 13 },
} satisfies Record<string, Font>;

export type FontName = keyof typeof FONTS;

/** Content that is never split across pages. `height` is an upper bound. */
export interface Block {
  content: Markup;
  height: number;
}

/** Content that is laid out once its container knows the available width. */
export type FluidBlock = (width: number) => Block;

/** Rows that can continue on the next page, inside a frame that repeats there. */
export interface PageSection {
  rows: Block[];
  frameHeight: number;
  renderFrame: (rows: Markup[]) => Markup;
}
