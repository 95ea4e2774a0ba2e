export type SpreadsheetPicker = Record<never, never>;
