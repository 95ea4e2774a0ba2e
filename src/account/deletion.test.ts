import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { insertCalculations } from '@/db/calculationRepository';
import { loadStoredValues, saveStoredValue } from '@/db/storedValueRepository';
import { toPlatformSource } from '@/logic/records/feeSource';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { readDirectoryText } from '../../test/support/readDirectoryText';
import { buildCalculation, buildProfile } from '../../test/support/records';
import {
  EMAIL,
  launchDevice,
  launchSignedInDevice,
  OTHER_EMAIL,
} from '../../test/support/syncDevice';
import { SyncServer } from '../../test/support/syncServer';

let server, phone, deleteSharedFiles, onErased;

beforeEach(async () => {
  server = new SyncServer();
  deleteSharedFiles = vi.fn(async () => undefined);
  onErased = vi.fn();
  phone = await launchSignedInDevice(server, { files: { deleteSharedFiles }, onErased });
  await phone.saveProfile(buildProfile({ name: 'Saved' }));
});

async function expectDeviceErased(deletionOutcome = 'accountDeleted') {
  expect(await phone.listVersions()).toEqual([]);
  expect(await phone.loadAccount()).toBeNull();
  expect(await phone.loadToken()).toBeNull();
  expect(phone.getStatus()).toMatchObject({ deletionOutcome });
}

async function expectDeletionPending(sessionStatus = 'active') {
  expect(await phone.loadAccount()).toMatchObject({ isDeletionPending: true, sessionStatus });
  expect(await phone.listNames()).toContain('Saved');
}

test('deletes the account, then erases the device', async () => {
  await phone.requestDeletion();
  expect(server.listAccountIds()).toEqual([]);
  await expectDeviceErased();
});

test('deletes exported files and the drafts in memory', async () => {
  await phone.requestDeletion();
  expect(deleteSharedFiles).toHaveBeenCalledOnce();
  expect(onErased).toHaveBeenCalledOnce();
});

test('keeps only the stored values on the allow-list', async () => {
  for (const key of ['calculatorDrafts', 'entitlement', 'rateCache', 'settings', 'unlisted']) {
    await saveStoredValue(phone.database, { key }, {});
  }
  await phone.requestDeletion();
  const keys = Object.keys(await loadStoredValues(phone.database));
  expect(keys.sort()).toEqual(['entitlement', 'rateCache', 'settings']);
});

test("leaves none of the seller's text in the device's database files", async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'sobra-device-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const database = await openNodeDatabase(path.join(directory, 'sobra.db'));
  const tablet = await launchSignedInDevice(server, { database });
  const source = toPlatformSource(buildProfile({ name: 'Private shop' }));
  await insertCalculations(database, [buildCalculation({ source, productName: 'Private mug' })]);
  expect(readDirectoryText(directory)).toContain('Private shop');

  await tablet.requestDeletion();

  expect(readDirectoryText(directory)).not.toMatch(/private|@example/i);
});

describe('while the server is unreachable', () => {
  beforeEach(async () => {
    phone.isOnline = false;
    await phone.requestDeletion();
  });

  test('stays pending across a relaunch', async () => {
    await phone.launch();
    await expectDeletionPending();
  });

  test('keeps the token on sign-out', async () => {
    await phone.remote.signOut();
    await expectDeletionPending();
  });

  test('sends the deletion on reconnect, and no sync', async () => {
    await phone.saveProfile(buildProfile());
    phone.requests = [];
    await phone.reconnect();
    expect(phone.requests.map((request) => request.url)).toEqual(['/account']);
    await expectDeviceErased();
  });
});

test('completes at the next launch after a lost confirmation', async () => {
  phone.dropNextReply();
  await phone.requestDeletion();
  await expectDeletionPending();
  await phone.launch();
  await expectDeviceErased();
});

test('completes at the next attempt after the files could not be deleted', async () => {
  deleteSharedFiles.mockRejectedValueOnce(new Error('file is in use'));
  await phone.requestDeletion();
  await expectDeletionPending();
  await phone.sync();
  await expectDeviceErased();
});

test("a captive portal's 200 is not a confirmation", async () => {
  phone.interceptNextRequest(async () => ({ status: 200, headers: {}, data: '<html></html>' }));
  await phone.requestDeletion();
  await expectDeletionPending();
});

test("a late confirmation does not erase the next account's session", async () => {
  phone.runBeforeNextReply(async () => {
    await phone.client.eraseDevice();
    await phone.submitSignIn(OTHER_EMAIL);
  });
  await phone.requestDeletion();
  expect(await phone.loadAccount()).toMatchObject({ email: OTHER_EMAIL });
});

describe('after a 401', () => {
  beforeEach(async () => {
    server.revokeSessions();
    await phone.requestDeletion();
  });

  test('stays pending and needs sign-in', async () => {
    await expectDeletionPending('expired');
  });

  test('completes after sign-in with the same address', async () => {
    await phone.signIn(EMAIL);
    expect(server.listAccountIds()).toEqual([]);
    await expectDeviceErased();
  });

  test('refuses sign-in with another address', async () => {
    await expect(phone.signIn(OTHER_EMAIL)).rejects.toThrow('pending deletion');
    await expectDeletionPending('expired');
  });

  test('leaves no account behind if another device has deleted it first', async () => {
    const tablet = await launchSignedInDevice(server);
    await tablet.requestDeletion();
    await phone.signIn(EMAIL);
    expect(server.listAccountIds()).toEqual([]);
    await expectDeviceErased();
  });

  test('keeps a newer account of the same address that has records', async () => {
    const tablet = await launchSignedInDevice(server);
    await tablet.requestDeletion();
    await tablet.signIn(EMAIL);
    await tablet.saveProfile(buildProfile({ name: 'Newer' }));

    await phone.signIn(EMAIL);

    expect(server.listNames(EMAIL)).toEqual(['Newer']);
    await expectDeviceErased('newerAccountKept');
  });
});

test("signed out, erases the device and leaves the account's copy", async () => {
  await phone.remote.signOut();
  await phone.client.eraseDevice();
  expect(server.listNames(EMAIL)).toEqual(['Saved']);
  await expectDeviceErased('deviceErased');
});

test('erases the device in a build without a backend', async () => {
  phone = await launchDevice(server, { backend: null });
  await phone.saveProfile(buildProfile());
  await phone.client.eraseDevice();
  await expectDeviceErased('deviceErased');
});
