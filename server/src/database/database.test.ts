import { describe, expect, it } from 'vitest';

import { createDataDirectory } from '../../../test/support/server/dataDirectory';
import {
  buildChange,
  createTestServer,
  OTHER_EMAIL,
} from '../../../test/support/server/testServer';

import { applyMigrations, compactDatabase, openDatabase } from './database';
import { MIGRATIONS } from './migrations';

const getVersion = (database) => database.pragma('user_version', { simple: true });

describe('applyMigrations', () => {
  it('applies only the new migration and keeps existing rows', () => {
    const database = openDatabase(':memory:');
    database.exec("INSERT INTO accounts VALUES ('id', 'seller@example.com')");
    applyMigrations(database, [...MIGRATIONS, 'ALTER TABLE accounts ADD COLUMN note TEXT']);
    expect(getVersion(database)).toBe(MIGRATIONS.length + 1);
    expect(database.prepare('SELECT id, note FROM accounts').all()).toEqual([
      { id: 'id', note: null },
    ]);
  });

  it('rolls back a migration that fails partway', () => {
    const database = openDatabase(':memory:');
    const migration = 'CREATE TABLE notes (id TEXT); DROP TABLE missing';
    expect(() => applyMigrations(database, [...MIGRATIONS, migration])).toThrow('no such table');
    expect(getVersion(database)).toBe(MIGRATIONS.length);
    expect(database.pragma('table_info(notes)')).toEqual([]);
  });

  it('refuses a database from a newer release', () => {
    expect(() => applyMigrations(openDatabase(':memory:'), [])).toThrow('is newer than');
  });
});

describe('compactDatabase', () => {
  it('erases text in the unused part of a page', () => {
    const { databasePath, readAllFiles } = createDataDirectory();
    const { database } = createTestServer({ databasePath });
    // Without secure_delete, a delete leaves the same stale bytes as a moved row.
    database.pragma('secure_delete = OFF');
    database.exec("INSERT INTO accounts VALUES ('1', 'stale@example.com'), ('2', 'live')");
    database.exec("DELETE FROM accounts WHERE id = '1'");
    compactDatabase(database);
    expect(readAllFiles().includes('stale@example.com')).toBe(false);
  });

  it('keeps a cursor valid when the newest rows were deleted', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const otherSession = await server.signIn(OTHER_EMAIL);
    await server.sendSync(otherSession.token, [buildChange()]);
    const { cursor } = (await server.sendSync(token)).body;
    await server.deleteAccount(otherSession.token);
    compactDatabase(server.database);
    expect((await server.sendSync(token, [], cursor)).status).toBe(200);
  });
});
