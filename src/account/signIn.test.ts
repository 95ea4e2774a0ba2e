import { beforeEach, describe, expect, test } from 'vitest';

import { buildProfile } from '../../test/support/records';
import {
  EMAIL,
  launchDevice,
  launchSignedInDevice,
  OTHER_EMAIL,
} from '../../test/support/syncDevice';
import { SyncServer } from '../../test/support/syncServer';

let server, phone;

beforeEach(async () => {
  server = new SyncServer();
  phone = await launchDevice(server);
  await phone.saveProfile(buildProfile({ name: 'Sent' }));
  await phone.signIn();
});

test('the first account adopts the records that have no owner', () => {
  expect(server.listNames(EMAIL)).toEqual(['Sent']);
});

test('signing out deletes the token, and keeps the records and their owner', async () => {
  await phone.remote.signOut();
  expect(await phone.loadToken()).toBeNull();
  expect(await phone.loadAccount()).toMatchObject({ email: EMAIL, sessionStatus: 'signedOut' });
  expect(await phone.listNames()).toEqual(['Sent']);
});

test('signing out revokes the token on the server', async () => {
  const { token } = await phone.loadToken();
  await phone.remote.signOut();
  await expect
    .poll(() => phone.dependencies.backend.syncRecords(token, { cursor: null, changes: [] }))
    .toMatchObject({ error: { code: 'unauthorized' } });
});

test('a token that outlives a reinstall is deleted without being used', async () => {
  const reinstalled = await launchDevice(server, { tokenStore: phone.dependencies.tokenStore });
  expect(await reinstalled.loadToken()).toBeNull();
  expect(reinstalled.requests).toEqual([]);
});

test('a database that is restored without its token asks for sign-in', async () => {
  const restored = await launchDevice(server, { database: phone.database });
  expect(await restored.loadAccount()).toMatchObject({ sessionStatus: 'expired' });
});

describe('signing in to another account', () => {
  let conflict;

  beforeEach(async () => {
    await phone.remote.signOut();
    const deletedProfile = buildProfile({ name: 'Deleted' });
    await phone.saveProfile(deletedProfile);
    await phone.deleteProfile(deletedProfile);
    await phone.saveProfile(buildProfile({ name: 'Unsent' }));
    ({ conflict } = await phone.signIn(OTHER_EMAIL));
  });

  async function resolveConflict(choice) {
    await phone.remote.resolveOwnerConflict(conflict, choice);
    await phone.waitUntilIdle();
  }

  test('reports the owner and the unsent count', () => {
    expect(conflict).toMatchObject({ ownerEmail: EMAIL, unsentCount: 2 });
  });

  test('sends nothing before the choice, even after a relaunch', async () => {
    phone.requests = [];
    await phone.launch();
    expect(phone.requests).toEqual([]);
  });

  test('copy sends the live records and no deleted one', async () => {
    await resolveConflict('copy');
    const versions = server.listVersions(server.findAccountId(OTHER_EMAIL));
    expect(versions.map((version) => version.name).sort()).toEqual(['Sent', 'Unsent']);
  });

  test('erase empties the device and changes neither account', async () => {
    await resolveConflict('erase');
    expect(await phone.listVersions()).toEqual([]);
    expect(server.listNames(OTHER_EMAIL)).toEqual([]);
    expect(server.listNames(EMAIL)).toEqual(['Sent']);
  });

  test('cancel keeps the unsent records for their owner', async () => {
    await resolveConflict('cancel');
    await phone.signIn(EMAIL);
    expect(server.listNames(EMAIL)).toEqual(['Sent', 'Unsent']);
  });
});

describe('a reply that arrives after an account switch', () => {
  async function syncDuringAccountSwitch() {
    phone.runBeforeNextReply(async () => {
      await phone.remote.signOut();
      const { conflict } = await phone.submitSignIn(OTHER_EMAIL);
      await phone.remote.resolveOwnerConflict(conflict, 'erase');
    });
    await phone.sync();
  }

  test('stores no record', async () => {
    const tablet = await launchSignedInDevice(server);
    await tablet.saveProfile(buildProfile());
    await syncDuringAccountSwitch();
    expect(await phone.listVersions()).toEqual([]);
  });

  test('does not end the new session with its 401', async () => {
    server.revokeSessions();
    await syncDuringAccountSwitch();
    const account = await phone.loadAccount();
    expect(account).toMatchObject({ email: OTHER_EMAIL, sessionStatus: 'active' });
  });
});
