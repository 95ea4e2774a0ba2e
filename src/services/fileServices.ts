export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileServices {
  /** Writes `file` to the cache, then opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes every file that this service has written. */
  deleteSharedFiles(): Promise<void>;
}
