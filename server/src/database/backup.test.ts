import { writeFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createDataDirectory } from '../../../test/support/server/dataDirectory';
import { buildChange, createTestServer } from '../../../test/support/server/testServer';

import { createBackup, restoreBackup } from './backup';

/** A running server with one account and one record, and a backup of that state. */
async function createBackedUpServer() {
  const { databasePath, getPath } = createDataDirectory();
  const backupPath = getPath('backup.sqlite');
  const server = createTestServer({ databasePath });
  const { token } = await server.signIn();
  const record = buildChange();
  const { cursor } = (await server.sendSync(token, [record])).body;
  createBackup(databasePath, backupPath);

  function restoreServer() {
    server.database.close();
    restoreBackup(databasePath, backupPath);
    return createTestServer({ databasePath });
  }
  return { server, token, record, cursor, databasePath, backupPath, restoreServer };
}

describe('createBackup', () => {
  it('refuses to overwrite a file', async () => {
    const { databasePath, backupPath } = await createBackedUpServer();
    expect(() => createBackup(databasePath, backupPath)).toThrow('already exists');
  });

  it('refuses a missing database and creates no file', () => {
    const { databasePath, getPath, listFiles } = createDataDirectory();
    expect(() => createBackup(databasePath, getPath('backup.sqlite'))).toThrow('does not exist');
    expect(listFiles()).toEqual([]);
  });
});

describe('restoreBackup', () => {
  it('keeps a cursor from before the backup valid', async () => {
    const { token, cursor, restoreServer } = await createBackedUpServer();
    expect((await restoreServer().sendSync(token, [], cursor)).status).toBe(200);
  });

  it('makes a sync with a later cursor get 409 and store nothing', async () => {
    const { server, token, record, restoreServer } = await createBackedUpServer();
    const { cursor } = (await server.sendSync(token, [buildChange()])).body;
    const restoredServer = restoreServer();
    expect(await restoredServer.sendSync(token, [buildChange()], cursor)).toMatchObject({
      status: 409,
      body: { error: 'unknown_cursor' },
    });
    expect(await restoredServer.pullRecords(token)).toEqual([record]);
  });

  it('does not bring back an account that was deleted after the backup', async () => {
    const { server, token, restoreServer } = await createBackedUpServer();
    await server.deleteAccount(token);
    const restoredServer = restoreServer();
    expect(['accounts', 'records', 'challenges'].map(restoredServer.countRows)).toEqual([0, 0, 0]);
    expect((await restoredServer.deleteAccount(token)).status).toBe(204);
  });

  it('replaces a corrupt database', async () => {
    const { server, token, record, databasePath, restoreServer } = await createBackedUpServer();
    server.database.close();
    writeFileSync(databasePath, 'corrupt');
    expect(await restoreServer().pullRecords(token)).toEqual([record]);
  });

  it.each([
    ['a text file', 'text'],
    ['an empty file', ''],
  ])('refuses %s and keeps the database', async (_, content) => {
    const { token, record, databasePath, backupPath, restoreServer } = await createBackedUpServer();
    writeFileSync(backupPath, content);
    expect(restoreServer).toThrow(/is not a .*database/);
    expect(await createTestServer({ databasePath }).pullRecords(token)).toEqual([record]);
  });
});
