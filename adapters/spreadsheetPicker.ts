import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { XLSX_MIME_TYPE } from '@/reports/xlsx/writeWorkbook';
import type { SpreadsheetPicker } from '@/services/spreadsheetPicker';

/** Android's document providers do not agree on the type of a .csv file. */
const CSV_MIME_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];

export const spreadsheetPicker: SpreadsheetPicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      type: [XLSX_MIME_TYPE, ...CSV_MIME_TYPES],
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    const copy = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: copy.size,
      readBytes: () => copy.bytes(),
      deleteCopy: () => copy.delete(),
    };
  },
};
