import type { SpreadsheetPicker } from '@/services/spreadsheetPicker';

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.xlsx,.csv,.tsv,.txt';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserSpreadsheetPicker: SpreadsheetPicker = {
  async pickFile() {
    const file = await openFileDialog();
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      // A browser reads the file in place.
      deleteCopy: () => undefined,
    };
  },
};
