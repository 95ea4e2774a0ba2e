import { onTestFinished } from 'vitest';

import { createStandInOptions } from '../../../dev/backend/standInOptions';
import { createApp } from '../../../server/src/app';
import { createLogger } from '../../../server/src/logger';
import { purgeExpiredData } from '../../../server/src/purge';
import { buildProfile, TEST_TIME } from '../records';

export const EMAIL = 'seller@example.com';
export const OTHER_EMAIL = 'other@example.com';

export function toChange(kind, { id, updatedAt, deleted, ...data }) {
  return { kind, id, updatedAt, deleted, data };
}

export function buildChange(overrides = {}) {
  return toChange('profile', buildProfile(overrides));
}

export function getWrongCode(code) {
  return code === '00000000' ? '00000001' : '00000000';
}

/** `fetchPath(path, init)` reaches the server, and `getLastCode()` returns the last mailed code. */
export function createApiClient(fetchPath, getLastCode) {
  async function sendRequest(method, path, { body, token, headers } = {}) {
    const response = await fetchPath(path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  const requestCode = (email = EMAIL, locale = 'en') =>
    sendRequest('POST', '/auth/sign-in', { body: { email, locale } });
  const submitCode = (challenge) => sendRequest('POST', '/auth/sign-in', { body: challenge });
  const sendSync = (token, changes = [], cursor = null) =>
    sendRequest('POST', '/sync', { token, body: { cursor, changes } });

  async function startChallenge(email = EMAIL) {
    const { body } = await requestCode(email);
    return { challengeId: body.challengeId, code: getLastCode() };
  }

  return {
    sendRequest,
    requestCode,
    submitCode,
    startChallenge,
    sendSync,
    signIn: async (email = EMAIL) => (await submitCode(await startChallenge(email))).body,
    pullRecords: async (token) => (await sendSync(token)).body.changes,
    deleteAccount: (token) => sendRequest('DELETE', '/account', { token }),
  };
}

/** The production app in this process, with a manual clock. `overrides` replace app options. */
export function createTestServer({ databasePath = ':memory:', ...overrides } = {}) {
  let now = TEST_TIME;
  const logLines = [];
  const options = {
    ...createStandInOptions(databasePath),
    getNow: () => now,
    logger: createLogger((line) => logLines.push(line)),
    ...overrides,
  };
  const { database, mailer } = options;
  onTestFinished(() => database.close());
  let app = createApp(options);
  const fetchPath = (path, init) => app.request(path, init);

  return {
    ...createApiClient(fetchPath, () => mailer.sentMail[0].code),
    database,
    mailer,
    logLines,
    fetchPath,
    advanceClock: (durationMs) => (now += durationMs),
    restartApp: () => (app = createApp(options)),
    runPurge: () => purgeExpiredData(database, now),
    countRows: (table) => database.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
  };
}
