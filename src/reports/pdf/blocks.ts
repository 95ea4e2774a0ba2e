import { getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import { getInitials } from '@/logic/records/badge';
import type { SourceSnapshot } from '@/logic/records/calculation';
import type { TextTone } from '@/theme/palette';

import {
  BADGE_GAP,
  BADGE_SIZE,
  CONTENT_WIDTH,
  FONTS,
  HEADING_HEIGHT,
  type FluidBlock,
  type FontName,
} from './layout';
import { markup } from './markup';
import { estimateTextHeight, estimateTextWidth, fitFontSize } from './textMetrics';

export function createText(
  text: string,
  font: FontName = 'cell',
  tone: TextTone = 'primary',
): FluidBlock {
  return (width) => ({
    content: markup`<p class="${font} ${tone}">${text}</p>`,
    height: estimateTextHeight(text, FONTS[font], width),
  });
}

/** One line that shrinks to fit, so that an amount is never wrapped or cut off. */
export function createFittedText(
  text: string,
  font: FontName = 'cell',
  tone: TextTone = 'primary',
): FluidBlock {
  return (width) => {
    const size = fitFontSize(text, FONTS[font], width);
    const style = size < FONTS[font].size && markup` style="font-size: ${size}px"`;
    return {
      content: markup`<p class="${font} ${tone} single-line"${style}>${text}</p>`,
      height: FONTS[font].lineHeight,
    };
  };
}

export function createSourceLabel(
  source: SourceSnapshot,
  localizer: Localizer,
  font: FontName = 'cell',
): FluidBlock {
  const badge =
    source.type === 'none'
      ? markup`<span class="badge">–</span>`
      : markup`<span class="badge badge-${source.badgeColor}">${getInitials(source.name)}</span>`;
  return (width) => {
    const name = createText(getSourceName(source, localizer), font)(width - BADGE_SIZE - BADGE_GAP);
    return {
      content: markup`<div class="source">${badge}${name.content}</div>`,
      height: name.height,
    };
  };
}

export function stackBlocks(...fluidBlocks: FluidBlock[]): FluidBlock {
  return (width) => {
    const blocks = fluidBlocks.map((layOut) => layOut(width));
    return {
      content: markup`${blocks.map((block) => block.content)}`,
      height: blocks.reduce((sum, block) => sum + block.height, 0),
    };
  };
}

export function createSpacer(height: number): FluidBlock {
  return () => ({ content: markup`<div style="height: ${height}px"></div>`, height });
}

/** Lays out `fluidBlocks` side by side in equal widths. */
export function createColumns(fluidBlocks: readonly FluidBlock[], gap = 12): FluidBlock {
  return (width) => {
    const columnWidth = (width + gap) / fluidBlocks.length - gap;
    const blocks = fluidBlocks.map((layOut) => layOut(columnWidth));
    const columns = blocks.map(
      ({ content }) => markup`<div style="width: ${columnWidth}px">${content}</div>`,
    );
    return {
      content: markup`<div class="spread columns">${columns}</div>`,
      height: Math.max(...blocks.map((block) => block.height)),
    };
  };
}

export function createPanel(layOut: FluidBlock, accent?: 'green' | 'red'): FluidBlock {
  const padding = 16;
  return (width) => {
    const { content, height } = layOut(width - 2 * padding);
    return {
      content: markup`<div class="panel ${accent && `panel-${accent}`}" style="padding: ${padding}px">${content}</div>`,
      height: height + 2 * padding,
    };
  };
}

/** A large value under its label. */
export function createFigure(
  label: string,
  value: string,
  tone?: TextTone,
  font: FontName = 'figure',
): FluidBlock {
  return stackBlocks(
    createFittedText(label, 'cell', 'secondary'),
    createFittedText(value, font, tone),
  );
}

export function createTitle(title: string, facts: readonly string[]): FluidBlock {
  const font = estimateTextWidth(title, FONTS.title) > CONTENT_WIDTH ? 'headline' : 'title';
  return stackBlocks(
    createText(title, font),
    createSpacer(4),
    createText(facts.join(' · '), 'body', 'secondary'),
  );
}

export function createHeading(title: string, note?: string): FluidBlock {
  const content = markup`<div class="spread section-heading">
    <h2 class="heading">${title}</h2><p class="detail secondary">${note}</p>
  </div>`;
  return () => ({ content, height: HEADING_HEIGHT });
}
