// These tests run the production commands as separate processes.
import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDataDirectory } from '../../../test/support/server/dataDirectory';
import { runServerCommand, startServerProcess } from '../../../test/support/server/serverProcess';
import { startSmtpServer } from '../../../test/support/server/smtpServer';
import { buildChange, createApiClient } from '../../../test/support/server/testServer';

const POLL_OPTIONS = { timeout: 30_000 };

async function startProductionServer(settings, smtpOverrides = {}) {
  const smtpServer = await startSmtpServer(smtpOverrides);
  const serverProcess = await startServerProcess({ ...settings, SMTP_URL: smtpServer.url });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  const fetchPath = (path, init) => fetch(serverProcess.origin + path, init);
  return { ...serverProcess, ...createApiClient(fetchPath, smtpServer.getLastCode) };
}

describe('start', () => {
  it('refuses to start, naming each missing setting', () => {
    expect(runServerCommand('start', {})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(
        'SMTP_URL is not set\nMAIL_FROM is not set\nAUTH_SECRET is not set',
      ),
    });
  });

  it('keeps an acknowledged write and its cursor after SIGKILL', async () => {
    const settings = { DATABASE_PATH: createDataDirectory().databasePath };
    const server = await startProductionServer(settings);
    const { token } = await server.signIn();
    const change = buildChange();
    const { cursor } = (await server.sendSync(token, [change])).body;
    await server.stop('SIGKILL');

    const restartedServer = await startProductionServer(settings);
    expect(await restartedServer.pullRecords(token)).toEqual([change]);
    expect((await restartedServer.sendSync(token, [], cursor)).status).toBe(200);
  });

  it('finishes a request in flight on SIGTERM, then closes the database', async () => {
    const { databasePath, listFiles } = createDataDirectory();
    const onRcptTo = vi.fn();
    const server = await startProductionServer({ DATABASE_PATH: databasePath }, { onRcptTo });
    const pendingResponse = server.requestCode();
    const [, , acceptRecipient] = await vi.waitUntil(() => onRcptTo.mock.lastCall, POLL_OPTIONS);

    const exitCode = server.stop('SIGTERM');
    // The next log line is "stopping".
    await once(server.child.stdout, 'data');
    acceptRecipient();

    expect((await pendingResponse).status).toBe(202);
    expect(await exitCode).toBe(0);
    expect(listFiles()).toEqual(['sobra.sqlite', 'sobra.sqlite.deletions']);
  });

  it('serves the rates of RATES_SOURCE', async () => {
    const { databasePath, getPath } = createDataDirectory();
    const settings = { DATABASE_PATH: databasePath, RATES_SOURCE: getPath('rates.json') };
    const expectedRate = { rate: 5.25, date: '2027-01-08' };
    writeFileSync(
      settings.RATES_SOURCE,
      JSON.stringify([{ base: 'USD', quote: 'BRL', ...expectedRate }]),
    );
    const server = await startProductionServer(settings);
    await expect
      .poll(() => server.sendRequest('GET', '/rates?base=USD&quote=BRL'), POLL_OPTIONS)
      .toMatchObject({ body: expectedRate });
  });
});

describe('backup and restore', () => {
  it('restores the backup of a running server over the files of a killed one', async () => {
    const { databasePath, getPath } = createDataDirectory();
    const settings = { DATABASE_PATH: databasePath };
    const server = await startProductionServer(settings);
    const { token } = await server.signIn();
    const backedUpChange = buildChange();
    await server.sendSync(token, [backedUpChange]);

    expect(runServerCommand('backup', settings, getPath('backup.sqlite')).status).toBe(0);
    await server.sendSync(token, [buildChange()]);
    await server.stop('SIGKILL');
    expect(runServerCommand('restore', settings, getPath('backup.sqlite')).status).toBe(0);

    const restoredServer = await startProductionServer(settings);
    expect(await restoredServer.pullRecords(token)).toEqual([backedUpChange]);
  });

  it('refuses to restore while the server runs', async () => {
    const { databasePath, getPath } = createDataDirectory();
    const settings = { DATABASE_PATH: databasePath };
    await startProductionServer(settings);
    expect(runServerCommand('restore', settings, getPath('backup.sqlite'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Stop the server before a restore'),
    });
  });

  it('creates files that only their owner can read', async () => {
    const { databasePath, getPath, listFiles } = createDataDirectory();
    await startProductionServer({ DATABASE_PATH: databasePath });
    runServerCommand('backup', { DATABASE_PATH: databasePath }, getPath('backup.sqlite'));
    const modes = listFiles().map((fileName) => statSync(getPath(fileName)).mode & 0o777);
    expect(new Set(modes)).toEqual(new Set([0o600]));
  });
});
