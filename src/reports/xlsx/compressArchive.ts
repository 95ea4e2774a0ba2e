import { Zip, ZipDeflate, type Unzipped } from 'fflate';

import type { ReportProgress } from '../progress';

const CHUNK_BYTES = 256 * 1024;

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

/** Zips non-empty `entries` in chunks, so that the UI can run in between. */
export async function compressArchive(
  entries: Unzipped,
  reportProgress: ReportProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  const totalByteCount = countBytes(Object.values(entries));
  let compressedByteCount = 0;
  for (const [path, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(path, { level: 1 });
    archive.add(entry);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const chunk = bytes.subarray(start, start + CHUNK_BYTES);
      entry.push(chunk, start + chunk.length === bytes.length);
      compressedByteCount += chunk.length;
      await reportProgress(compressedByteCount / totalByteCount);
    }
  }
  archive.end();
  return concatBytes(outputChunks);
}
