import { createHeading, createText } from './blocks';
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  DETAIL_GAP,
  type Block,
  type FluidBlock,
  type PageSection,
} from './layout';
import { markup } from './markup';

export interface TableColumn<Row> {
  header: string | FluidBlock;
  /** Columns without a width share the remaining space equally. */
  width?: number;
  isNumeric?: boolean;
  getCell: (row: Row) => FluidBlock;
}

interface TableOptions<Row> {
  title: string;
  note?: string;
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  /** Small text under a row, from the second column to the last. */
  getDetail?: (row: Row) => string | undefined;
  getHighlight?: (row: Row) => 'gray' | 'green' | undefined;
  rowPadding?: number;
}

type SizedColumn<Row> = TableColumn<Row> & { width: number };

const BORDER_WIDTH = 1;

function resolveWidths<Row>(columns: readonly TableColumn<Row>[]): SizedColumn<Row>[] {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const flexibleCount = columns.filter(({ width }) => width === undefined).length;
  const flexibleWidth = Math.floor((CONTENT_WIDTH - fixedWidth) / flexibleCount);
  return columns.map((column) => ({ ...column, width: column.width ?? flexibleWidth }));
}

function layOutCells<Row>(
  tag: 'th' | 'td',
  columns: readonly SizedColumn<Row>[],
  getCell: (column: TableColumn<Row>) => FluidBlock,
): Block {
  let height = 0;
  const cells = columns.map((column) => {
    const block = getCell(column)(column.width - 2 * CELL_PADDING);
    height = Math.max(height, block.height);
    return markup`<${tag}${column.isNumeric && markup` class="end"`}>${block.content}</${tag}>`;
  });
  return { content: markup`<tr>${cells}</tr>`, height };
}

function layOutDetail<Row>(text: string, columns: readonly SizedColumn<Row>[]): Block {
  const spannedColumns = columns.slice(1);
  const width = spannedColumns.reduce((sum, column) => sum + column.width, 0);
  const { content, height } = createText(text, 'detail', 'secondary')(width - 2 * CELL_PADDING);
  return {
    content: markup`<tr><td></td><td colspan="${spannedColumns.length}">${content}</td></tr>`,
    height: height + DETAIL_GAP,
  };
}

/** The title and the column headers repeat on every page that the table reaches. */
export function createTableSection<Row>(options: TableOptions<Row>): PageSection {
  const { title, note, rows, getDetail, getHighlight, rowPadding = 6 } = options;
  const columns = resolveWidths(options.columns);
  const heading = createHeading(title, note)(CONTENT_WIDTH);
  const headerRow = layOutCells('th', columns, ({ header }) =>
    typeof header === 'string' ? createText(header, 'detail', 'secondary') : header,
  );
  const columnGroup = columns.map(({ width }) => markup`<col style="width: ${width}px">`);

  function layOutRow(row: Row): Block {
    const cells = layOutCells('td', columns, ({ getCell }) => getCell(row));
    const detailText = getDetail?.(row);
    const detail = detailText === undefined ? undefined : layOutDetail(detailText, columns);
    const highlight = getHighlight?.(row);
    const className = highlight && markup` class="highlight-${highlight}"`;
    return {
      content: markup`<tbody${className}>${cells.content}${detail?.content}</tbody>`,
      height: cells.height + (detail?.height ?? 0) + 2 * rowPadding + BORDER_WIDTH,
    };
  }

  return {
    rows: rows.map(layOutRow),
    frameHeight: heading.height + headerRow.height + 2 * CELL_PADDING + BORDER_WIDTH,
    renderFrame: (pageRows) => markup`${heading.content}
      <table style="--row-padding: ${rowPadding}px">
        <colgroup>${columnGroup}</colgroup><thead>${headerRow.content}</thead>${pageRows}
      </table>`,
  };
}
