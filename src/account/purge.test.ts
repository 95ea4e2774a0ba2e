import { millisecondsInDay } from 'date-fns/constants';
import { beforeEach, expect, test } from 'vitest';

import { deleteCalculations, insertCalculations } from '@/db/calculationRepository';
import { sourceSnapshots } from '@/db/schema';
import { toPlatformSource } from '@/logic/records/feeSource';

import { buildCalculation, buildProfile } from '../../test/support/records';
import { EMAIL, launchDevice, launchSignedInDevice } from '../../test/support/syncDevice';
import { SyncServer } from '../../test/support/syncServer';

let server, phone, profile;

beforeEach(async () => {
  server = new SyncServer();
  phone = await launchDevice(server);
  profile = buildProfile();
  await phone.saveProfile(profile);
});

async function relaunchAfterDays(dayCount) {
  server.advanceClock(dayCount * millisecondsInDay);
  await phone.launch();
}

test.each([
  [29, 1],
  [31, 0],
])('without an account, %i days after a delete %i rows remain', async (dayCount, rowCount) => {
  await phone.deleteProfile(profile);
  await relaunchAfterDays(dayCount);
  expect(await phone.listVersions()).toHaveLength(rowCount);
});

test('a delete that the account has received is purged', async () => {
  await phone.signIn();
  await phone.deleteProfile(profile);
  await relaunchAfterDays(31);
  expect(await phone.listVersions()).toEqual([]);
});

test('an unsent delete is kept until the account receives it', async () => {
  await phone.signIn();
  await phone.remote.signOut();
  await phone.deleteProfile(profile);
  await relaunchAfterDays(31);

  await phone.signIn();

  expect(server.listNames(EMAIL)).toEqual([]);
});

test('a device that was offline past the purge removes the record', async () => {
  await phone.signIn();
  const tablet = await launchSignedInDevice(server);
  await phone.deleteProfile(profile);
  await relaunchAfterDays(31);

  await tablet.launch();

  expect(await tablet.listVersions()).toEqual([]);
});

test('a purged record does not come back from an older server backup', async () => {
  await phone.signIn();
  const backup = server.createBackup();
  await phone.deleteProfile(profile);
  await relaunchAfterDays(31);
  server.restoreBackup(backup);

  await phone.sync();

  expect(server.listNames(EMAIL)).toEqual([]);
  expect(await phone.listVersions()).toEqual([]);
});

test('a snapshot is purged with its last calculation', async () => {
  const [kept, deleted] = ['Kept', 'Deleted'].map((name) =>
    buildCalculation({ source: toPlatformSource(buildProfile({ name })) }),
  );
  await insertCalculations(phone.database, [kept, deleted]);
  await deleteCalculations(phone.database, [deleted.id], server.now);

  await relaunchAfterDays(31);

  const rows = await phone.database.read((session) => session.select().from(sourceSnapshots));
  expect(rows.map((row) => JSON.parse(row.json).name)).toEqual(['Kept']);
});
