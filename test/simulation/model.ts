// What the sellers did, tracked without the unsent flags and cursors that are under test.

function createAccountModel() {
  return {
    /** Every write has a unique name. These were written for this account, or copied to it. */
    ownNames: new Set(),
    /** The server's versions at the previous check, by record id. A restore resets it. */
    versions: new Map(),
    /** Every version that the server has held, across restores. */
    history: [],
    isDeletionRequested: false,
    isDeleted: false,
  };
}

export function createDeviceModel() {
  return {
    ownerId: null,
    token: null,
    versions: new Map(),
    /** The stamp of each delete that the device has purged, by record id. */
    purgedStamps: new Map(),
    isDeletionRequested: false,
  };
}

export function getAccountModel(world, accountId) {
  if (!world.accounts.has(accountId)) world.accounts.set(accountId, createAccountModel());
  return world.accounts.get(accountId);
}

export function indexById(versions) {
  return new Map(versions.map((version) => [version.id, version]));
}

export function listLiveVersions(versions) {
  return [...versions.values()].filter((version) => !version.deleted);
}

export function recordWrite(world, { model }, version) {
  model.versions.set(version.id, version);
  if (model.ownerId) getAccountModel(world, model.ownerId).ownNames.add(version.name);
}

/** A new owner receives the device's live records, and none of its deletes. */
export function recordOwner(world, { model }, ownerId) {
  if (model.ownerId === ownerId) return;
  const liveVersions = listLiveVersions(model.versions);
  for (const { name } of liveVersions) getAccountModel(world, ownerId).ownNames.add(name);
  Object.assign(model, { ownerId, versions: indexById(liveVersions), purgedStamps: new Map() });
}

export function recordDeletionRequest(world, { model }) {
  model.isDeletionRequested = true;
  getAccountModel(world, model.ownerId).isDeletionRequested = true;
}
