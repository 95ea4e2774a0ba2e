import type { SpreadsheetPicker } from '@/services/spreadsheetPicker';

export const browserSpreadsheetPicker: SpreadsheetPicker = {};
