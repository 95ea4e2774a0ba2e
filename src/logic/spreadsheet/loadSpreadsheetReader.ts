/** The dynamic import keeps the three parsing libraries off the start path. */
export function loadSpreadsheetReader() {
  return import('./readSpreadsheet');
}
