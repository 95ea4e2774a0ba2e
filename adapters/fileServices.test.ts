import { beforeEach, describe, expect, test, vi } from 'vitest';

import { bytesByUri, File, printToFileAsync, shareAsync } from '../test/fixtures/fileModules';

import { createFileServices } from './fileServices';

vi.mock('expo-file-system', () => import('../test/fixtures/fileModules'));
vi.mock('expo-print', () => import('../test/fixtures/fileModules'));
vi.mock('expo-sharing', () => import('../test/fixtures/fileModules'));

const REPORT = { fileName: 'Report.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) };
const REPORT_URI = 'file:///cache/SharedFiles/Report.pdf';

const files = createFileServices();

beforeEach(() => {
  bytesByUri.clear();
  vi.resetAllMocks();
});

describe('shareFile', () => {
  test('shares the bytes under the file name', async () => {
    await files.shareFile(REPORT);
    expect(shareAsync).toHaveBeenCalledExactlyOnceWith(REPORT_URI, {
      mimeType: 'application/pdf',
      dialogTitle: 'Report.pdf',
    });
    expect(bytesByUri.get(REPORT_URI)).toEqual(REPORT.bytes);
  });

  test('replaces an earlier file of the same name', async () => {
    await files.shareFile(REPORT);
    await files.shareFile({ ...REPORT, bytes: Uint8Array.of(3) });
    expect(bytesByUri.get(REPORT_URI)).toEqual(Uint8Array.of(3));
  });

  test('leaves no partial file when the write fails', async () => {
    vi.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('no space left on device');
    });
    await expect(files.shareFile(REPORT)).rejects.toThrow('no space');
    expect(bytesByUri.size).toBe(0);
  });

  test('leaves no file when the share sheet does not open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('no current activity'));
    await expect(files.shareFile(REPORT)).rejects.toThrow('no current activity');
    expect(bytesByUri.size).toBe(0);
  });
});

describe('renderPdf', () => {
  test('prints on A4', async () => {
    await files.renderPdf('page');
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: 'page', width: 595, height: 842 }),
    );
  });

  test('returns the bytes instead of leaving the printed file', async () => {
    expect(Buffer.from(await files.renderPdf('page')).toString()).toBe('page');
    expect(bytesByUri.size).toBe(0);
  });

  test('leaves no partial file when printing fails', async () => {
    printToFileAsync.mockImplementationOnce(async () => {
      bytesByUri.set('file:///cache/Print/partial.pdf', Uint8Array.of(1));
      throw new Error('write failed');
    });
    await expect(files.renderPdf('page')).rejects.toThrow('write failed');
    expect(bytesByUri.size).toBe(0);
  });

  test('starts a job only after the previous one has ended', async () => {
    let failFirstJob;
    printToFileAsync.mockImplementationOnce(
      () => new Promise((_, reject) => (failFirstJob = reject)),
    );
    const jobs = Promise.allSettled([files.renderPdf('first'), files.renderPdf('second')]);
    await new Promise(setImmediate);
    expect(printToFileAsync).toHaveBeenCalledOnce();

    failFirstJob(new Error('write failed'));
    expect((await jobs).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('deleteSharedFiles', () => {
  test('deletes shared and printed files only', async () => {
    await files.shareFile(REPORT);
    bytesByUri.set('file:///cache/Print/interrupted.pdf', Uint8Array.of(1));
    bytesByUri.set('file:///cache/font.ttf', Uint8Array.of(1));
    await files.deleteSharedFiles();
    expect([...bytesByUri.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  test('succeeds before the first export', async () => {
    await expect(files.deleteSharedFiles()).resolves.toBeUndefined();
  });
});
