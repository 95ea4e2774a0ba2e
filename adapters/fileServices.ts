import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileServices, SharedFile } from '@/services/fileServices';

const SHARED_DIRECTORY_NAME = 'SharedFiles';
/** expo-print writes here, and a failed or interrupted job leaves its file behind. */
const PRINT_DIRECTORY_NAME = 'Print';

const A4_PRINT_OPTIONS: FilePrintOptions = {
  width: 595,
  height: 842,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  // Android would otherwise apply the system font scale and overflow the fixed-size pages.
  textZoom: 100,
};

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function runPrintJob(html: string): Promise<Uint8Array<ArrayBuffer>> {
  try {
    const { uri } = await printToFileAsync({ ...A4_PRINT_OPTIONS, html });
    return await new File(uri).bytes();
  } finally {
    deleteIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  }
}

/** A shared file stays in the cache, because the receiving app can read it later. */
async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

async function deleteSharedFiles(): Promise<void> {
  deleteIfExists(new Directory(Paths.cache, SHARED_DIRECTORY_NAME));
  deleteIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
}

export function createFileServices(): FileServices {
  let printQueueTail: Promise<unknown> = Promise.resolve();

  /** expo-print runs one job at a time, and the job of a cancelled export still runs to its end. */
  function renderPdf(html: string) {
    const job = printQueueTail.then(() => runPrintJob(html));
    printQueueTail = job.catch(() => undefined);
    return job;
  }

  return { renderPdf, shareFile, deleteSharedFiles };
}
