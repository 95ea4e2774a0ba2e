import type { SpreadsheetPicker } from '@/services/spreadsheetPicker';

export const spreadsheetPicker: SpreadsheetPicker = {};
