import type { FileServices } from '@/services/fileServices';

export function createFileServices(): FileServices {
  return { shareFile: async () => undefined, deleteSharedFiles: async () => undefined };
}
