import assert from 'node:assert/strict';

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createRandom } from '../../dev/sampleData/random';
import { launchDevice } from '../support/syncDevice';
import { SyncServer } from '../support/syncServer';

import {
  deleteData,
  deleteDataWithRevokedToken,
  isSignedIn,
  signIn,
  signOut,
  switchAccount,
} from './accountActions';
import { checkConvergence, checkInvariants, checkServer, MAX_CLOCK_SKEW_MS } from './invariants';
import { createDeviceModel } from './model';
import { changeRecord, createRecord } from './recordActions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
/** Equal clocks are the most likely, so that stamps tie. */
const CLOCK_SKEWS_MS = [0, 0, -MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS, millisecondsInMinute];
/** Spreads consecutive seeds over the generator's 32 bits. */
const SEED_MULTIPLIER = 0x9e3779b1;

async function syncDevice(world, device) {
  if (device === world.blockedDevice) return;
  await device.sync();
  await checkInvariants(world);
  if (device.isOnline && (await isSignedIn(device))) await checkConvergence(world, device);
}

function restoreServer(world) {
  if (world.backups.length === 0) return;
  world.server.restoreBackup(world.random.pickItem(world.backups));
  world.accountIds = [];
  for (const account of world.accounts.values()) account.versions = new Map();
}

/** Holds one request, before or after the server processes it, while other actions run. */
async function interleaveActions(world, device) {
  const { random } = world;
  let nestedSteps;

  async function runNestedSteps() {
    world.blockedDevice = device;
    await checkInvariants(world);
    for (let stepCount = random.nextInteger(1, 3); stepCount > 0; stepCount -= 1) {
      const actor = random.pickItem([device, device, ...world.devices]);
      await runStep(world, actor, random.pickItem(IN_FLIGHT_ACTIONS));
    }
    world.blockedDevice = null;
  }

  const isProcessedFirst = random.nextFraction() < 0.6;
  device.interceptNextRequest(async (sendRequest) => {
    const earlyResponse = isProcessedFirst ? await sendRequest() : null;
    nestedSteps = runNestedSteps();
    await nestedSteps;
    const response = earlyResponse ?? (await sendRequest());
    checkServer(world);
    return response;
  });
  await random.pickItem(REQUEST_TRIGGERS).run(world, device);
  await device.sync();
  device.interceptNextRequest(null);
  // The HTTP backend reports an error thrown in an interceptor as "unreachable". This rethrows it.
  await nestedSteps;
}

async function dropReply(world, device) {
  device.dropNextReply();
  await world.random.pickItem(REQUEST_TRIGGERS).run(world, device);
  await device.waitUntilIdle();
  device.interceptNextRequest(null);
}

/** Lists each action as many times as its weight. */
function expandWeights(actionsByName) {
  return Object.entries(actionsByName).flatMap(([name, [weight, run]]) =>
    Array(weight).fill({ name, run }),
  );
}

const REQUEST_TRIGGERS = expandWeights({
  changeRecord: [14, changeRecord],
  createRecord: [5, createRecord],
  deleteData: [1, deleteData],
});

const IN_FLIGHT_ACTIONS = expandWeights({
  createRecord: [20, createRecord],
  changeRecord: [50, changeRecord],
  syncDevice: [20, syncDevice],
  signIn: [24, signIn],
  switchAccount: [8, switchAccount],
  signOut: [2, signOut],
  deleteData: [1, deleteData],
  deleteDataWithRevokedToken: [1, deleteDataWithRevokedToken],
  goOffline: [8, (world, device) => (device.isOnline = false)],
  skewClock: [6, (world, device) => (device.clockSkewMs = world.random.pickItem(CLOCK_SKEWS_MS))],
  advanceOneMinute: [6, (world) => world.server.advanceClock(millisecondsInMinute)],
  advance31Days: [5, (world) => world.server.advanceClock(31 * millisecondsInDay)],
  revokeSessions: [1, (world) => world.server.revokeSessions()],
  restartServer: [2, (world) => world.server.restart()],
  backUpServer: [6, (world) => world.backups.push(world.server.createBackup())],
  restoreServer: [4, restoreServer],
});

const ACTIONS = [
  ...IN_FLIGHT_ACTIONS,
  ...expandWeights({
    interleaveActions: [24, interleaveActions],
    dropReply: [10, dropReply],
    reconnect: [20, (world, device) => device.reconnect()],
    relaunch: [16, (world, device) => device.launch()],
  }),
];

async function runStep(world, device, { name, run }) {
  const suffix = world.blockedDevice ? ' (in flight)' : '';
  world.log.push(`device ${world.devices.indexOf(device)}: ${name}${suffix}`);
  await run(world, device);
  if (device !== world.blockedDevice) await device.waitUntilIdle();
  await checkInvariants(world);
}

async function createWorld(seed) {
  const server = new SyncServer();
  const devices = [];
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    devices.push(Object.assign(await launchDevice(server), { model: createDeviceModel() }));
  }
  return {
    random: createRandom(Math.imul(seed, SEED_MULTIPLIER)),
    server,
    devices,
    /** The device whose request `interleaveActions` is holding. */
    blockedDevice: null,
    accounts: new Map(),
    /** The server's accounts at the previous check. */
    accountIds: [],
    backups: [],
    writeCount: 0,
    log: [],
  };
}

/** Ends all faults, signs every device in, and checks that each agrees with the server. */
async function settleDevices(world) {
  const signInAndCopy = { name: 'signIn', run: (_, device) => signIn(world, device, ['copy']) };
  // Round 1 completes pending deletions, 2 replaces the sessions that they ended, and 3 downloads.
  for (let round = 0; round < 3; round += 1) {
    for (const device of world.devices) {
      device.isOnline = true;
      await syncDevice(world, device);
      await runStep(world, device, signInAndCopy);
    }
  }
  for (const device of world.devices) {
    assert(await isSignedIn(device), 'a device could not sign in');
    await checkConvergence(world, device);
  }
}

/** Runs the schedule of `seed`. Rejects with its steps if an invariant does not hold. */
export async function runSchedule(seed) {
  const world = await createWorld(seed);
  const { random, devices } = world;
  try {
    for (const device of devices.slice(1)) {
      await runStep(world, device, { name: 'signIn', run: signIn });
    }
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await runStep(world, random.pickItem(devices), random.pickItem(ACTIONS));
    }
    await settleDevices(world);
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}\n${world.log.join('\n')}`, { cause: error });
  }
}
