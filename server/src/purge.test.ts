import { expect, it } from 'vitest';

import { createDataDirectory } from '../../test/support/server/dataDirectory';
import { buildChange, createTestServer, OTHER_EMAIL } from '../../test/support/server/testServer';

import { DAY_MS, HOUR_MS } from './time';

it('keeps live records, and deletes that arrived less than 30 days ago', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  const liveChange = buildChange();
  const recentDelete = buildChange({ deleted: true, updatedAt: 1 });
  await server.sendSync(token, [liveChange]);
  server.advanceClock(DAY_MS);
  await server.sendSync(token, [recentDelete]);
  server.advanceClock(30 * DAY_MS - 1);
  server.runPurge();
  expect(await server.pullRecords(token)).toEqual([liveChange, recentDelete]);
});

it("erases a deleted record's text from the files after 30 days", async () => {
  const { databasePath, readAllFiles } = createDataDirectory();
  const server = createTestServer({ databasePath });
  const { token } = await server.signIn();
  await server.sendSync(token, [buildChange({ name: 'Private platform', deleted: true })]);
  expect(readAllFiles().includes('Private platform')).toBe(true);
  server.advanceClock(30 * DAY_MS);
  server.runPurge();
  expect(readAllFiles().includes('Private platform')).toBe(false);
});

it('does not let an older copy bring a purged record back', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  const olderCopy = buildChange({ updatedAt: 100 });
  const deletedCopy = { ...olderCopy, updatedAt: 200, deleted: true };
  await server.sendSync(token, [deletedCopy]);
  server.advanceClock(31 * DAY_MS);
  server.runPurge();
  const { body } = await server.sendSync(token, [olderCopy]);
  expect(body.changes).toEqual([{ ...deletedCopy, data: null }]);
});

it('deletes only the sessions that have been idle for 90 days', async () => {
  const server = createTestServer();
  await server.signIn();
  server.advanceClock(90 * DAY_MS);
  const { token } = await server.signIn(OTHER_EMAIL);
  server.runPurge();
  expect(server.countRows('sessions')).toBe(1);
  expect((await server.sendSync(token)).status).toBe(200);
});

it('deletes a challenge, with its address, after a day', async () => {
  const server = createTestServer();
  await server.requestCode();
  server.advanceClock(DAY_MS + HOUR_MS);
  server.runPurge();
  expect(server.countRows('challenges')).toBe(0);
});
