import type { SpreadsheetFile } from '@/logic/spreadsheet/worksheet';

export interface PickedSpreadsheet extends SpreadsheetFile {
  /** Deletes the app's temporary copy. The seller's own file is never changed. */
  deleteCopy(): void;
}

export interface SpreadsheetPicker {
  /** Opens the system's file picker. Resolves with null when the seller cancels. */
  pickFile(): Promise<PickedSpreadsheet | null>;
}
