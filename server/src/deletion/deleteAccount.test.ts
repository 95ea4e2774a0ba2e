import { appendFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { createDataDirectory } from '../../../test/support/server/dataDirectory';
import { buildChange, createTestServer, EMAIL } from '../../../test/support/server/testServer';
import { DAY_MS, MINUTE_MS } from '../time';

import { openDeletionLog } from './deletionLog';

it('leaves no record, session, challenge or account', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  await server.sendSync(token, [buildChange(), buildChange({ deleted: true })]);
  expect((await server.deleteAccount(token)).status).toBe(204);
  expect(['records', 'sessions', 'challenges', 'accounts'].map(server.countRows)).toEqual([
    0, 0, 0, 0,
  ]);
});

it('leaves no record text, record id or address in any file', async () => {
  const { databasePath, readAllFiles } = createDataDirectory();
  const server = createTestServer({ databasePath });
  const { token } = await server.signIn();
  const change = buildChange({ name: 'Private platform' });
  await server.sendSync(token, [change]);
  const privateTexts = [change.data.name, change.id, EMAIL];
  const findStoredTexts = () => privateTexts.filter((text) => readAllFiles().includes(text));

  expect(findStoredTexts()).toEqual(privateTexts);
  await server.deleteAccount(token);
  expect(findStoredTexts()).toEqual([]);
});

it('responds 204 to a repeated request, however late', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  await server.deleteAccount(token);
  server.advanceClock(365 * DAY_MS);
  server.runPurge();
  server.restartApp();
  expect((await server.deleteAccount(token)).status).toBe(204);
});

it('keeps a new account with the same address when the request is repeated', async () => {
  const server = createTestServer();
  const oldSession = await server.signIn();
  await server.deleteAccount(oldSession.token);
  const newSession = await server.signIn();
  await server.deleteAccount(oldSession.token);
  server.restartApp();
  expect((await server.sendSync(newSession.token)).status).toBe(200);
});

it("ends the sessions of the account's other devices", async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  server.advanceClock(MINUTE_MS);
  const otherSession = await server.signIn();
  await server.deleteAccount(token);
  expect((await server.sendSync(otherSession.token, [buildChange()])).status).toBe(401);
});

it('responds 401 to an expired token and keeps the account', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  server.advanceClock(90 * DAY_MS);
  expect((await server.deleteAccount(token)).status).toBe(401);
  expect(server.countRows('accounts')).toBe(1);
});

it('responds 401 to a sync whose body arrives after the deletion', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  const { readable, writable } = new TextEncoderStream();
  const pendingResponse = server.fetchPath('/sync', {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: readable,
    duplex: 'half',
  });

  await server.deleteAccount(token);
  const writer = writable.getWriter();
  await writer.write(JSON.stringify({ cursor: null, changes: [buildChange()] }));
  await writer.close();
  expect((await pendingResponse).status).toBe(401);
});

it('reads an account id that was logged after a partial line', () => {
  const logPath = createDataDirectory().getPath('deletions');
  appendFileSync(logPath, '\npartial');
  const deletionLog = openDeletionLog(logPath);
  deletionLog.appendAccountId('account-id');
  expect(deletionLog.listAccountIds()).toContain('account-id');
});
