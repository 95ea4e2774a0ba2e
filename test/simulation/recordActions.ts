import {
  deleteCalculations,
  insertCalculations,
  restoreCalculations,
} from '@/db/calculationRepository';
import { deleteProfile, saveProfile } from '@/db/profileRepository';
import { deleteStructure, saveStructure } from '@/db/structureRepository';
import { RECORD_KINDS } from '@/logic/records/apiLimits';

import { buildCalculation, buildProfile, buildStructure } from '../support/records';

import { recordWrite } from './model';

const DELETE_PROBABILITY = 0.35;

const WRITERS = {
  profile: {
    save: (database, { id, name }, now) => saveProfile(database, buildProfile({ id, name }), now),
    delete: deleteProfile,
  },
  structure: {
    save: (database, { id, name }, now) =>
      saveStructure(database, buildStructure({ id, name }), now),
    delete: deleteStructure,
  },
  calculation: {
    save: (database, { id, name }, now) =>
      insertCalculations(database, [buildCalculation({ id, productName: name, createdAt: now })]),
    delete: (database, id, now) => deleteCalculations(database, [id], now),
  },
};

function createUniqueName(world) {
  world.writeCount += 1;
  return `Write ${world.writeCount}`;
}

export async function createRecord(world, device) {
  const kind = world.random.pickItem(RECORD_KINDS);
  const now = device.getNow();
  const name = createUniqueName(world);
  const version = { kind, id: world.random.nextUuid(), updatedAt: now, deleted: false, name };
  recordWrite(world, device, version);
  await WRITERS[kind].save(device.database, version, now);
}

/** Edits or deletes a record. A calculation is immutable, so it is deleted or restored. */
export async function changeRecord(world, device) {
  const versions = [...device.model.versions.values()];
  if (versions.length === 0) return;

  const previous = world.random.pickItem(versions);
  const { kind, id } = previous;
  const now = device.getNow();
  const version = { ...previous, updatedAt: Math.max(now, previous.updatedAt + 1) };

  if (kind === 'calculation' && previous.deleted) {
    recordWrite(world, device, { ...version, deleted: false });
    await restoreCalculations(device.database, [id], now);
  } else if (kind === 'calculation' || world.random.nextFraction() < DELETE_PROBABILITY) {
    recordWrite(world, device, { ...version, deleted: true });
    await WRITERS[kind].delete(device.database, id, now);
  } else {
    const editedVersion = { ...version, deleted: false, name: createUniqueName(world) };
    recordWrite(world, device, editedVersion);
    await WRITERS[kind].save(device.database, editedVersion, now);
  }
}
