import { BADGE_PALETTE, LIGHT_PALETTE } from '@/theme/palette';
import { radius } from '@/theme/tokens';

import {
  BADGE_GAP,
  BADGE_SIZE,
  CELL_PADDING,
  CONTENT_WIDTH,
  DETAIL_GAP,
  FONTS,
  HEADING_HEIGHT,
  PAGE,
  SECTION_GAP,
} from './layout';
import { markup } from './markup';
import type { Font } from './textMetrics';

const { text, tint, separator, page: panel } = LIGHT_PALETTE;

const FONT_RULES = Object.entries<Font>(FONTS).map(
  ([name, { size, lineHeight, isBold }]) =>
    markup`.${name} { font-size: ${size}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 400} }`,
);
const TONE_RULES = Object.entries(text).map(
  ([tone, color]) => markup`.${tone} { color: ${color} }`,
);
const BADGE_RULES = Object.entries(BADGE_PALETTE).map(
  ([name, colors]) =>
    markup`.badge-${name} { background: ${colors.background}; color: ${colors.text} }`,
);

export const STYLESHEET = markup`
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0 }
body {
  font-family: Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant: no-common-ligatures tabular-nums;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
svg { display: block; flex: none }
svg text { fill: ${text.secondary} }

.page { position: relative; width: ${PAGE.width}px; height: ${PAGE.height}px; overflow: hidden }
.page + .page { page-break-before: always }
header, main, footer { position: absolute; left: ${PAGE.margin}px; width: ${CONTENT_WIDTH}px }
header { top: 36px; padding-bottom: 10px; border-bottom: 1px solid ${separator} }
main { top: ${PAGE.contentTop}px; height: ${PAGE.contentHeight}px }
footer { bottom: 30px }
section + section { margin-top: ${SECTION_GAP}px }

.row { display: flex; align-items: center; gap: 5px }
.legend { display: flex; flex-wrap: wrap; column-gap: 8px }
.spread { display: flex; align-items: center; justify-content: space-between }
.section-heading { height: ${HEADING_HEIGHT}px; align-items: baseline }
.columns { align-items: flex-start }
.end { text-align: right }
.single-line { white-space: nowrap }
.panel { border-radius: ${radius.card}px; background: ${panel} }
.panel-green { background: ${tint.green} }
.panel-red { background: ${tint.red} }

table { width: 100%; table-layout: fixed; border-spacing: 0 }
th, td { padding: var(--row-padding) ${CELL_PADDING}px; text-align: left; vertical-align: top }
th { padding: ${CELL_PADDING}px; vertical-align: bottom; border-bottom: 1px solid ${text.primary} }
tr:last-child td { border-bottom: 1px solid ${separator} }
tr:not(:last-child) td { padding-bottom: 0 }
tr + tr td { padding-top: ${DETAIL_GAP}px }
.highlight-gray { background: ${panel} }
.highlight-green { background: ${tint.green} }

.source { display: flex; gap: ${BADGE_GAP}px }
.badge {
  flex: none; width: ${BADGE_SIZE}px; height: ${BADGE_SIZE}px; overflow: hidden;
  border-radius: 4px; background: ${separator};
  font-size: 7px; line-height: ${BADGE_SIZE}px; font-weight: 700; text-align: center; white-space: nowrap;
}
${[FONT_RULES, TONE_RULES, BADGE_RULES]}
`;
