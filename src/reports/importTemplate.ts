import type { Localizer } from '@/i18n/localizer';
import { PRODUCT_FIELDS, type ProductField } from '@/logic/spreadsheet/headerNames';
import type { SharedFile } from '@/services/fileServices';

import { writeWorkbook, XLSX_MIME_TYPE } from './xlsx/writeWorkbook';

const UNIT_SUFFIXES: Partial<Record<ProductField, string>> = {
  weightGrams: ' (g)',
  marginPct: ' (%)',
};

/** Returns a workbook with only the header row that the spreadsheet reader recognizes. */
export async function createImportTemplate({ t }: Localizer): Promise<SharedFile> {
  const headers = PRODUCT_FIELDS.map(
    (field) => t(`catalog.fields.${field}`) + (UNIT_SUFFIXES[field] ?? ''),
  );
  return {
    fileName: `${t('catalog.template.fileName')}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    bytes: await writeWorkbook([{ name: t('catalog.template.sheetName'), headers, rows: [] }]),
  };
}
