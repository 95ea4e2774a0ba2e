// WebKit does not repeat a table's header, so each page gets a complete table of its own.
import { CONTENT_WIDTH, PAGE, SECTION_GAP, type FluidBlock, type PageSection } from './layout';
import { markup, type Markup } from './markup';

export function createBlockSection(layOut: FluidBlock): PageSection {
  return { rows: [layOut(CONTENT_WIDTH)], frameHeight: 0, renderFrame: (rows) => markup`${rows}` };
}

/** Returns the content of each page. A section without rows is omitted. */
export function paginateSections(sections: readonly PageSection[]): Markup[][] {
  let page: Markup[] = [];
  const pages = [page];
  let usedHeight = 0;

  for (const { rows, frameHeight, renderFrame } of sections) {
    let pageRows: Markup[] = [];
    const closeFrame = () => {
      if (pageRows.length === 0) return;
      page.push(markup`<section>${renderFrame(pageRows)}</section>`);
      usedHeight += frameHeight + SECTION_GAP;
      pageRows = [];
    };

    for (const row of rows) {
      if (usedHeight > 0 && usedHeight + frameHeight + row.height > PAGE.contentHeight) {
        closeFrame();
        page = [];
        pages.push(page);
        usedHeight = 0;
      }
      pageRows.push(row.content);
      usedHeight += row.height;
    }
    closeFrame();
  }
  return pages;
}

const ROW_PADDINGS = [8, 6, 4, 2, 1, 0];
const MULTI_PAGE_ROW_PADDING = 4;

/** Builds the sections with the largest row padding at which they fit on one page. */
export function fitSectionsToPage(
  createSections: (rowPadding: number) => PageSection[],
): PageSection[] {
  const fitsOnePage = (rowPadding: number) =>
    paginateSections(createSections(rowPadding)).length === 1;
  return createSections(ROW_PADDINGS.find(fitsOnePage) ?? MULTI_PAGE_ROW_PADDING);
}
