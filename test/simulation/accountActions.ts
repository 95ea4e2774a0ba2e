import assert from 'node:assert/strict';

import { EMAIL, OTHER_EMAIL } from '../support/syncDevice';

import { createDeviceModel, listLiveVersions, recordDeletionRequest, recordOwner } from './model';

export async function isSignedIn(device) {
  return (await device.loadAccount())?.sessionStatus === 'active';
}

async function resolveConflict(world, device, conflict, choice) {
  if (choice === 'erase') device.model = createDeviceModel();
  if (choice !== 'cancel') recordOwner(world, device, conflict.issuedSession.userId);
  await device.remote.resolveOwnerConflict(conflict, choice);
}

export async function signIn(world, device, choices = ['erase', 'copy', 'cancel']) {
  if (!device.isOnline || (await isSignedIn(device))) return;
  const account = await device.loadAccount();
  const email = account?.isDeletionPending
    ? account.email
    : world.random.pickItem([EMAIL, EMAIL, OTHER_EMAIL, account?.email ?? EMAIL]);

  const outcome = await device.submitSignIn(email);
  const accountId = world.server.findAccountId(email);
  const { ownerId, versions } = device.model;
  const isOtherOwner = ownerId !== null && ownerId !== accountId;
  world.log.push(`  ${email}: ${outcome.type}`);

  if (outcome.type === 'ownerConflict') {
    await resolveConflict(world, device, outcome.conflict, world.random.pickItem(choices));
  } else if (outcome.type === 'signedIn') {
    const hasRecords = listLiveVersions(versions).length > 0;
    assert(!(isOtherOwner && hasRecords), 'records changed owner without a choice');
    recordOwner(world, device, accountId);
  } else if (outcome.type === 'deletionResumed') {
    const hasRecords = world.server.listVersions(accountId).length > 0;
    assert(!(isOtherOwner && hasRecords), 'a deletion moved to an account that has records');
    recordOwner(world, device, accountId);
    recordDeletionRequest(world, device);
  }
  device.model.token = (await device.loadToken())?.token ?? device.model.token;
}

export function signOut(world, device) {
  return device.remote.signOut();
}

export async function switchAccount(world, device) {
  await signOut(world, device);
  await signIn(world, device);
}

export async function deleteData(world, device) {
  if (device.model.isDeletionRequested || !(await isSignedIn(device))) {
    device.model = createDeviceModel();
    await device.client.eraseDevice();
  } else {
    recordDeletionRequest(world, device);
    await device.remote.requestDeletion();
  }
}

export async function deleteDataWithRevokedToken(world, device) {
  world.server.revokeSessions();
  await deleteData(world, device);
}
