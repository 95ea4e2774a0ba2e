import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';

import { createAccountClient } from '@/account/accountClient';
import { selectAccount } from '@/db/accountRepository';
import { countUnsentRecords } from '@/db/localDataRepository';
import { deleteProfile, saveProfile } from '@/db/profileRepository';

import { createHttpBackend } from '../../adapters/account/httpBackend';
import { createNodeAccountDependencies } from '../../dev/node/nodeAccountDependencies';
import { openNodeDatabase } from '../../dev/node/nodeDatabase';

import { listLiveNames } from './syncServer';

export const EMAIL = 'first@example.com';
export const OTHER_EMAIL = 'second@example.com';

/** Keeps an address under the server's limit of ten codes a day. */
const SIGN_IN_INTERVAL_MS = 3 * millisecondsInHour;

const SELECT_VERSIONS = sql`
  select 'profile', id, updated_at, deleted, name from profiles
  union all select 'structure', id, updated_at, deleted, name from structures
  union all select 'calculation', id, updated_at, deleted, product_name from calculations
  order by id`;

/** The app's account client, HTTP backend and database, connected to a SyncServer. */
class SyncDevice {
  isOnline = true;
  clockSkewMs = 0;
  /** Each request that reached the server, with the status of its response. */
  requests = [];
  crashReports = [];
  #interceptor = null;
  #reconnectListener = null;
  #stopAutoSync = null;

  constructor(server, database, overrides) {
    const backend = createHttpBackend({ adapter: (config) => this.#handleRequest(config) });
    this.server = server;
    this.database = database;
    this.dependencies = {
      ...createNodeAccountDependencies(database, backend),
      getNow: () => this.getNow(),
      crashReporter: { sendReport: (report) => this.crashReports.push(report) },
      connectivity: {
        subscribeToReconnect: (listener) => {
          this.#reconnectListener = listener;
          return () => (this.#reconnectListener = null);
        },
      },
      ...overrides,
    };
  }

  async #sendRequest({ url, method, headers, data }) {
    const init = { method: method.toUpperCase(), headers: headers.toJSON(), body: data };
    const response = await this.server.app.request(url, init);
    const { status } = response;
    this.requests.push({ url, body: data, authorization: headers.Authorization, status });
    return { status, headers: Object.fromEntries(response.headers), data: await response.text() };
  }

  async #handleRequest(config) {
    if (!this.isOnline) throw new Error('device is offline');
    const interceptor = this.#interceptor ?? ((sendRequest) => sendRequest());
    this.#interceptor = null;
    return interceptor(() => this.#sendRequest(config));
  }

  /** `interceptor` receives a function that sends the request, and returns the response. */
  interceptNextRequest(interceptor) {
    this.#interceptor = interceptor;
  }

  /** Runs `operation` after the server has processed the next request, before the reply arrives. */
  runBeforeNextReply(operation) {
    this.interceptNextRequest(async (sendRequest) => {
      const response = await sendRequest();
      await operation();
      return response;
    });
  }

  dropNextReply() {
    this.runBeforeNextReply(() => Promise.reject(new Error('reply was lost')));
  }

  getNow() {
    return this.server.now + this.clockSkewMs;
  }

  getStatus() {
    return this.client.status.getState();
  }

  async waitUntilIdle() {
    while (this.getStatus().isRunning) await new Promise((resolve) => setImmediate(resolve));
  }

  async launch() {
    this.#stopAutoSync?.();
    this.client = createAccountClient(this.dependencies);
    this.remote = this.client.remote;
    await this.client.runLaunchCleanup();
    this.#stopAutoSync = this.remote?.startAutoSync();
    await this.waitUntilIdle();
  }

  async reconnect() {
    this.isOnline = true;
    this.#reconnectListener();
    await this.waitUntilIdle();
  }

  async sync() {
    this.remote.requestSync();
    await this.waitUntilIdle();
  }

  /** Returns the sign-in's outcome without waiting for the sync that it starts. */
  async submitSignIn(email) {
    this.server.advanceClock(SIGN_IN_INTERVAL_MS);
    const { challengeId } = (await this.remote.requestCode(email, 'en')).value;
    return (await this.remote.signIn({ challengeId, email }, this.server.getLatestCode())).value;
  }

  async signIn(email = EMAIL) {
    const outcome = await this.submitSignIn(email);
    await this.waitUntilIdle();
    return outcome;
  }

  async requestDeletion() {
    await this.remote.requestDeletion();
    await this.waitUntilIdle();
  }

  async saveProfile(profile) {
    await saveProfile(this.database, profile, this.getNow());
    await this.waitUntilIdle();
  }

  async deleteProfile({ id }) {
    await deleteProfile(this.database, id, this.getNow());
    await this.waitUntilIdle();
  }

  loadAccount() {
    return this.database.read(selectAccount);
  }

  loadToken() {
    return this.dependencies.tokenStore.loadToken();
  }

  countUnsentRecords() {
    return this.database.read(countUnsentRecords);
  }

  /** Includes deleted records. */
  async listVersions() {
    const rows = await this.database.read((session) => session.values(SELECT_VERSIONS));
    return rows.map(([kind, id, updatedAt, deleted, name]) => ({
      kind,
      id,
      updatedAt,
      deleted: deleted === 1,
      name,
    }));
  }

  async listNames() {
    return listLiveNames(await this.listVersions());
  }
}

/** `overrides` replace the client's dependencies. */
export async function launchDevice(server, overrides = {}) {
  const device = new SyncDevice(
    server,
    overrides.database ?? (await openNodeDatabase()),
    overrides,
  );
  await device.launch();
  return device;
}

export async function launchSignedInDevice(server, overrides) {
  const device = await launchDevice(server, overrides);
  await device.signIn();
  return device;
}
