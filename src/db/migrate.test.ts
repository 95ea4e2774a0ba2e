import { expect, test } from 'vitest';

import { openNodeConnection } from '../../dev/node/nodeDatabase';

import { DatabaseTooNewError, migrateDatabase } from './migrate';

const CREATE_TABLES = `
  CREATE TABLE parent (id INTEGER PRIMARY KEY);
  CREATE TABLE child (parent_id INTEGER REFERENCES parent ON DELETE CASCADE);
  INSERT INTO parent VALUES (1);
  INSERT INTO child VALUES (1);`;

const REBUILD_PARENT = `
  CREATE TABLE new_parent (id INTEGER PRIMARY KEY, name TEXT);
  INSERT INTO new_parent (id) SELECT id FROM parent;
  DROP TABLE parent;
  ALTER TABLE new_parent RENAME TO parent;`;

async function openVersionOne() {
  const connection = openNodeConnection();
  await migrateDatabase(connection, [CREATE_TABLES]);
  await connection.executeScript('PRAGMA foreign_keys = ON');
  return connection;
}

test('a table rebuild keeps child rows', async () => {
  const connection = await openVersionOne();

  await migrateDatabase(connection, [CREATE_TABLES, REBUILD_PARENT]);

  expect(await connection.queryRows('SELECT * FROM child', [])).toEqual([[1]]);
});

test('a failing migration changes neither the data nor the version', async () => {
  const connection = await openVersionOne();

  await expect(
    migrateDatabase(connection, [CREATE_TABLES, 'DELETE FROM child; INVALID;']),
  ).rejects.toThrow('syntax error');

  expect(await connection.queryRows('SELECT * FROM child', [])).toEqual([[1]]);
  expect(await connection.queryRows('PRAGMA user_version', [])).toEqual([[1]]);
});

test('a database from a later release is refused', async () => {
  const connection = await openVersionOne();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(DatabaseTooNewError);
});
