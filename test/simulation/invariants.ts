import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { millisecondsInDay } from 'date-fns/constants';

import { createDeviceModel, getAccountModel, indexById, listLiveVersions } from './model';

export const MAX_CLOCK_SKEW_MS = 2 * millisecondsInDay;
const MIN_PURGE_AGE_MS = 30 * millisecondsInDay - 2 * MAX_CLOCK_SKEW_MS;

function checkAccount(world, accountId) {
  const account = getAccountModel(world, accountId);
  const versions = indexById(world.server.listVersions(accountId));
  assert(!account.isDeleted, 'a deleted account came back');

  for (const { id, updatedAt } of account.versions.values()) {
    assert(versions.get(id)?.updatedAt >= updatedAt, 'the server lost a version');
  }
  for (const version of versions.values()) {
    if (isDeepStrictEqual(version, account.versions.get(version.id))) continue;
    const isOwn = version.name === null || account.ownNames.has(version.name);
    assert(isOwn, "the server holds another account's record");
    account.history.push(version);
  }
  account.versions = versions;
}

export function checkServer(world) {
  const accountIds = world.server.listAccountIds();
  for (const accountId of accountIds) checkAccount(world, accountId);

  for (const missingId of world.accountIds.filter((id) => !accountIds.includes(id))) {
    const account = getAccountModel(world, missingId);
    assert(account.isDeletionRequested, 'an account was deleted without a request');
    account.isDeleted = true;
  }
  world.accountIds = accountIds;
}

/** A row may vanish only through an old delete, which its account must have received. */
function listPurgeableDeletes(world, ownerId, version) {
  const candidates = ownerId ? getAccountModel(world, ownerId).history : [version];
  return candidates.filter(
    ({ id, deleted, updatedAt }) =>
      id === version.id &&
      deleted &&
      updatedAt >= version.updatedAt &&
      world.server.now - updatedAt >= MIN_PURGE_AGE_MS,
  );
}

async function checkDeviceRecords(world, device) {
  const { model } = device;
  const versions = indexById(await device.listVersions());

  for (const previous of model.versions.values()) {
    const current = versions.get(previous.id);
    if (current) {
      assert(current.updatedAt >= previous.updatedAt, 'a device lost an edit');
    } else {
      const deletes = listPurgeableDeletes(world, model.ownerId, previous);
      assert(deletes.length > 0, 'a device lost a record');
      model.purgedStamps.set(previous.id, Math.min(...deletes.map(({ updatedAt }) => updatedAt)));
    }
  }
  for (const version of versions.values()) {
    if (isDeepStrictEqual(version, model.versions.get(version.id))) continue;
    const history = model.ownerId ? getAccountModel(world, model.ownerId).history : [];
    const isFromOwner = history.some((entry) => isDeepStrictEqual(entry, version));
    assert(isFromOwner, 'a device holds a version that its account never had');
    const purgedStamp = model.purgedStamps.get(version.id) ?? 0;
    assert(version.updatedAt >= purgedStamp, 'a purged record came back');
  }
  model.versions = versions;
}

async function checkDeviceAccount(world, device) {
  const account = await device.loadAccount();
  if (account === null && device.model.isDeletionRequested) {
    const isConfirmed = !world.accountIds.includes(device.model.ownerId);
    assert(isConfirmed, 'a device was erased while its account still exists');
    device.model = createDeviceModel();
  }

  const { ownerId, token, isDeletionRequested } = device.model;
  assert((account?.userId ?? null) === ownerId, 'the owner changed without a choice');
  assert(Boolean(account?.isDeletionPending) === isDeletionRequested, 'a deletion was dropped');
  if (account?.sessionStatus === 'expired') {
    const wasRefused = device.requests.some(
      ({ status, authorization }) => status === 401 && authorization === `Bearer ${token}`,
    );
    assert(wasRefused, "another token's 401 ended the session");
  }
}

/** Holds after every action, even while a request is in flight. */
export async function checkInvariants(world) {
  checkServer(world);
  for (const device of world.devices) {
    assert.deepEqual(device.crashReports, []);
    await checkDeviceAccount(world, device);
    await checkDeviceRecords(world, device);
  }
}

/** Holds for a device that has just completed a sync with nothing else running. */
export async function checkConvergence(world, device) {
  assert(device.getStatus().failure === null, 'a sync without a fault failed');
  assert(!device.model.isDeletionRequested, 'a deletion without a fault stayed pending');
  assert((await device.countUnsentRecords()) === 0, 'a record stayed unsent');
  assert.deepEqual(
    listLiveVersions(await device.listVersions()),
    listLiveVersions(world.server.listVersions(device.model.ownerId)),
    'a device diverged from the server',
  );
}
