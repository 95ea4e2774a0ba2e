import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { beforeEach, describe, expect, test } from 'vitest';

import { findCalculation, insertCalculations } from '@/db/calculationRepository';
import { listProfiles, saveProfile } from '@/db/profileRepository';
import { listStructures, saveStructure } from '@/db/structureRepository';
import { MAX_SYNC_RECORDS } from '@/logic/records/apiLimits';
import { NO_PLATFORM_SOURCE, toPlatformSource } from '@/logic/records/feeSource';

import { buildCalculation, buildProfile, buildStructure, FEES } from '../../test/support/records';
import { EMAIL, launchSignedInDevice } from '../../test/support/syncDevice';
import { SyncServer } from '../../test/support/syncServer';

let server, phone, tablet, profile;

beforeEach(async () => {
  server = new SyncServer();
  phone = await launchSignedInDevice(server);
  tablet = await launchSignedInDevice(server);
  profile = buildProfile({ name: 'Original' });
});

test('every field of each kind of record reaches the other device', async () => {
  const source = buildProfile({ fees: FEES.mercadoLivre });
  const structure = buildStructure();
  const foreignCost = {
    amount: 1000,
    currency: 'CLP',
    rate: 0.005625,
    rateDate: '2027-01-04',
    importChargesPct: 3.5,
  };
  const calculation = buildCalculation({
    productName: 'Relógio "🎁"',
    source: toPlatformSource(source),
    inputs: { weightGrams: 500, adsPct: 1.15, foreignCost },
  });
  await saveProfile(phone.database, source, source.createdAt);
  await saveStructure(phone.database, structure, structure.createdAt);
  await insertCalculations(phone.database, [calculation]);
  await phone.waitUntilIdle();

  await tablet.launch();

  expect(await listProfiles(tablet.database)).toEqual([source]);
  expect(await listStructures(tablet.database)).toEqual([structure]);
  expect(await findCalculation(tablet.database, calculation.id)).toEqual(calculation);
});

test('an offline save stays unsent, and is sent on reconnect', async () => {
  phone.isOnline = false;
  await phone.saveProfile(profile);
  expect(phone.getStatus().failure).toBe('offline');
  expect(await phone.countUnsentRecords()).toBe(1);

  await phone.reconnect();

  expect(phone.getStatus().failure).toBeNull();
  expect(server.listNames(EMAIL)).toEqual(['Original']);
});

test('only a complete sync sets lastSyncAt', async () => {
  await phone.sync();
  const syncTime = server.now;
  server.advanceClock(millisecondsInMinute);
  phone.dropNextReply();
  await phone.sync();
  expect((await phone.loadAccount()).lastSyncAt).toBe(syncTime);
});

test('an edit made during a sync is sent by the next one', async () => {
  phone.runBeforeNextReply(() =>
    saveProfile(phone.database, { ...profile, name: 'Edited' }, phone.getNow()),
  );
  await phone.saveProfile(profile);
  expect(server.listNames(EMAIL)).toEqual(['Edited']);
});

test('several triggers during a sync cause one more request', async () => {
  phone.requests = [];
  for (let count = 0; count < 5; count += 1) phone.remote.requestSync();
  await phone.waitUntilIdle();
  expect(phone.requests).toHaveLength(2);
});

test('applying a reply does not trigger another sync', async () => {
  await phone.saveProfile(profile);
  tablet.requests = [];
  await tablet.sync();
  expect(tablet.requests).toHaveLength(1);
});

describe('conflicts', () => {
  beforeEach(async () => {
    await phone.saveProfile(profile);
    await tablet.sync();
    server.advanceClock(millisecondsInMinute);
  });

  test('the later edit wins even if the earlier one arrives last', async () => {
    tablet.isOnline = false;
    await tablet.saveProfile({ ...profile, name: 'Earlier' });
    server.advanceClock(millisecondsInMinute);
    await phone.saveProfile({ ...profile, name: 'Later' });
    await tablet.reconnect();
    expect(await tablet.listNames()).toEqual(['Later']);
  });

  test('the first edit to arrive wins a tie', async () => {
    await phone.saveProfile({ ...profile, name: 'First' });
    await tablet.saveProfile({ ...profile, name: 'Second' });
    expect(await tablet.listNames()).toEqual(['First']);
  });

  test('a device with a slow clock can still edit a record', async () => {
    tablet.clockSkewMs = -millisecondsInDay;
    await tablet.saveProfile({ ...profile, name: 'Edited' });
    await phone.sync();
    expect(await phone.listNames()).toEqual(['Edited']);
  });
});

test.each([
  ['record count', NO_PLATFORM_SOURCE],
  ['byte count', toPlatformSource(buildProfile({ fees: FEES.mercadoLivre }))],
])('pages by %s in both directions', async (_, source) => {
  const calculations = Array.from({ length: MAX_SYNC_RECORDS + 1 }, () =>
    buildCalculation({ source, inputs: { weightGrams: 500 } }),
  );
  await insertCalculations(phone.database, calculations);
  await phone.waitUntilIdle();
  await tablet.sync();
  expect(await tablet.listNames()).toHaveLength(calculations.length);
});

describe('an invalid record', () => {
  beforeEach(() => phone.saveProfile({ ...profile, badgeColor: 'invalid' }));

  test('stays on the device and shows in the status', async () => {
    expect(await phone.listNames()).toEqual(['Original']);
    expect(phone.getStatus()).toMatchObject({ failure: null, rejectedCount: 1 });
  });

  test('blocks no other record', async () => {
    await phone.saveProfile(buildProfile({ name: 'Valid' }));
    expect(server.listNames(EMAIL)).toEqual(['Valid']);
  });

  test('is sent once it is corrected', async () => {
    await phone.saveProfile(profile);
    expect(server.listNames(EMAIL)).toEqual(['Original']);
    expect(phone.getStatus().rejectedCount).toBe(0);
  });
});

test('a full page of invalid records does not block the next page', async () => {
  const invalidCalculations = Array.from({ length: MAX_SYNC_RECORDS }, () =>
    buildCalculation({ productName: '' }),
  );
  await insertCalculations(phone.database, [
    ...invalidCalculations,
    buildCalculation({ productName: 'Valid' }),
  ]);
  await phone.waitUntilIdle();
  expect(server.listNames(EMAIL)).toEqual(['Valid']);
});

test.each(['currency', 'sourceSnapshot.type'])(
  'an unknown %s does not advance the cursor',
  async (field) => {
    await insertCalculations(phone.database, [buildCalculation()]);
    await phone.waitUntilIdle();
    server.options.database.exec(`UPDATE records SET data = json_set(data, '$.${field}', 'new')`);
    const { cursor } = await tablet.loadAccount();

    await tablet.sync();

    expect(tablet.getStatus().failure).toBe('updateRequired');
    expect(await tablet.loadAccount()).toMatchObject({ cursor });
  },
);

test('a 401 clears the token and keeps the records', async () => {
  server.revokeSessions();
  await phone.saveProfile(profile);
  expect(await phone.loadAccount()).toMatchObject({ email: EMAIL, sessionStatus: 'expired' });
  expect(await phone.loadToken()).toBeNull();
  expect(await phone.listNames()).toEqual(['Original']);
});

test('a device sends everything again after the server is restored', async () => {
  const backup = server.createBackup();
  await phone.saveProfile(profile);
  server.restoreBackup(backup);
  await phone.sync();
  expect(server.listNames(EMAIL)).toEqual(['Original']);
});
