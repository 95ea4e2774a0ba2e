import { execFileSync } from 'node:child_process';

/** Reads `bytes` with Poppler. Each page's text has its whitespace collapsed. */
export function readPdf(bytes) {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes }).toString();
  const info = execFileSync('pdfinfo', ['-'], { input: bytes }).toString();
  return {
    paperSize: /Page size:.*\((\w+)\)/.exec(info)?.[1],
    pages: text
      .split('\f')
      .slice(0, -1)
      .map((pageText) => pageText.replace(/\s+/g, ' ').trim()),
  };
}
