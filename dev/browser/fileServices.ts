import { loadWorkbookEncoder } from '@/reports/xlsx/writeWorkbook';
import type { FileServices, SharedFile } from '@/services/fileServices';

const ENCODER_PRELOAD_DELAY_MS = 1500;
const OBJECT_URL_LIFETIME_MS = 60_000;

async function downloadFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** A download replaces the share sheet, and the dev backend's Chromium replaces expo-print. */
export function createBrowserFileServices(backendUrl: string): FileServices {
  // A phone has the encoder in its bundle. A browser fetches it after startup, so that Excel
  // export also works offline. If this request fails, the export repeats it.
  setTimeout(() => loadWorkbookEncoder().catch(() => undefined), ENCODER_PRELOAD_DELAY_MS);

  return {
    async renderPdf(html) {
      const response = await fetch(`${backendUrl}/dev/pdf`, {
        method: 'POST',
        headers: { 'Content-Type': 'text/html' },
        body: html,
      });
      if (!response.ok) throw new Error(`POST /dev/pdf returned status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
    shareFile: downloadFile,
    // A page has no access to the browser's downloads.
    deleteSharedFiles: async () => undefined,
  };
}
