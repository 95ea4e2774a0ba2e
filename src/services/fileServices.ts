export interface SharedFile {
  /** Includes the extension, from which iOS derives the file's type. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileServices {
  /** Prints `html` on A4 pages without margins. It leaves no file behind. */
  renderPdf(html: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Writes `file` to the cache, then opens the share sheet. A failure leaves no file behind. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes every file that this service has written. */
  deleteSharedFiles(): Promise<void>;
}
