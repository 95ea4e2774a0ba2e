import type { FileServices } from '@/services/fileServices';

export function createBrowserFileServices(backendUrl: string): FileServices {
  return { shareFile: async () => undefined, deleteSharedFiles: async () => undefined };
}
