// The xlsx library writes no fonts, fills or frozen panes, so this adds them to its output.
import { strFromU8, strToU8, type Unzipped } from 'fflate';

import { LIGHT_PALETTE } from '@/theme/palette';

import { concatBytes } from './compressArchive';

const STYLES_PATH = 'xl/styles.xml';
const WORKSHEET_PATH = /^xl\/worksheets\/sheet\d+\.xml$/;
/** A worksheet can be tens of megabytes, and its header row ends well within this prefix. */
const WORKSHEET_PREFIX_BYTES = 32 * 1024;

const toArgb = (color: string) => color.replace('#', 'FF');

// The library always writes one font and two fills, so these get the indexes 1 and 2.
const HEADER_FONT = `<font><b/><sz val="12"/><color rgb="${toArgb(LIGHT_PALETTE.text.onButton)}"/><name val="Calibri"/><family val="2"/></font>`;
const HEADER_FILL = `<fill><patternFill patternType="solid"><fgColor rgb="${toArgb(LIGHT_PALETTE.button)}"/></patternFill></fill>`;
const HEADER_STYLE =
  '<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1" applyAlignment="1"><alignment horizontal="center" vertical="center"/></xf>';
const FROZEN_HEADER_VIEW =
  '<sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>';

function getListCount(xml: string, listTag: string): number {
  return Number(new RegExp(`<${listTag} count="(\\d+)">`).exec(xml)?.[1]);
}

function appendToList(xml: string, listTag: string, element: string): string {
  const count = getListCount(xml, listTag);
  return xml
    .replace(`<${listTag} count="${count}">`, `<${listTag} count="${count + 1}">`)
    .replace(`</${listTag}>`, `${element}</${listTag}>`);
}

function addHeaderStyle(stylesXml: string): string {
  const withFont = appendToList(stylesXml, 'fonts', HEADER_FONT);
  const withFill = appendToList(withFont, 'fills', HEADER_FILL);
  return appendToList(withFill, 'cellXfs', HEADER_STYLE);
}

/** All text is in the shared string table, so `bytes` is ASCII and splits at any offset. */
function styleWorksheet(bytes: Uint8Array, styleIndex: number): Uint8Array<ArrayBuffer> {
  const prefix = strFromU8(bytes.subarray(0, WORKSHEET_PREFIX_BYTES))
    .replace(/<sheetView [^>]*\/>/, FROZEN_HEADER_VIEW)
    .replace(/<c r="[A-Z]+1"/g, `$& s="${styleIndex}"`);
  return concatBytes([strToU8(prefix), bytes.subarray(WORKSHEET_PREFIX_BYTES)]);
}

/** Makes the first row of each worksheet in `entries` bold, colored and frozen. */
export function styleHeaderRows(entries: Unzipped): Unzipped {
  const stylesBytes = entries[STYLES_PATH];
  if (!stylesBytes) throw new Error(`workbook has no ${STYLES_PATH}`);
  const stylesXml = strFromU8(stylesBytes);
  const styleIndex = getListCount(stylesXml, 'cellXfs');

  const styledEntries: Unzipped = { ...entries, [STYLES_PATH]: strToU8(addHeaderStyle(stylesXml)) };
  for (const [path, bytes] of Object.entries(entries)) {
    if (WORKSHEET_PATH.test(path)) styledEntries[path] = styleWorksheet(bytes, styleIndex);
  }
  return styledEntries;
}
