import type { Database } from '@/db/database';
import type { TokenStore } from '@/services/accountServices';
import type { Backend } from '@/services/backend';
import type { FileServices } from '@/services/fileServices';

/** What is available in every build. */
export interface DeviceContext {
  database: Database;
  tokenStore: TokenStore;
  files: Pick<FileServices, 'deleteSharedFiles'>;
  getNow: () => number;
  /** Called after local data is erased, to clear the copies of it that are in memory. */
  onErased: () => void;
}

/** What is available in a build with a backend address. */
export interface BackendContext extends DeviceContext {
  backend: Backend;
}
