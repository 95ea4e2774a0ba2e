import { describe, expect, it, vi } from 'vitest';

import {
  createTestServer,
  getWrongCode,
  OTHER_EMAIL,
} from '../../../test/support/server/testServer';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

async function startChallengeWithWrongAttempts(server, attemptCount) {
  server.advanceClock(MINUTE_MS);
  const { challengeId, code } = await server.startChallenge();
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await server.submitCode({ challengeId, code: getWrongCode(code) });
  }
  return { challengeId, code };
}

async function exhaustDailyAttempts(server) {
  for (const attemptCount of [5, 5, 5, 5])
    await startChallengeWithWrongAttempts(server, attemptCount);
}

async function requestCodes(server, codeCount, intervalMs) {
  for (let index = 0; index < codeCount; index += 1) {
    expect((await server.requestCode()).status).toBe(202);
    server.advanceClock(intervalMs);
  }
}

describe('wrong attempts', () => {
  it('accepts the correct code after four', async () => {
    const server = createTestServer();
    const challenge = await startChallengeWithWrongAttempts(server, 4);
    expect((await server.submitCode(challenge)).status).toBe(200);
  });

  it('rejects the correct code after five', async () => {
    const server = createTestServer();
    const challenge = await startChallengeWithWrongAttempts(server, 5);
    expect(await server.submitCode(challenge)).toMatchObject({
      status: 400,
      body: { error: 'too_many_attempts' },
    });
  });

  it('accepts a new code after 19 in a day', async () => {
    const server = createTestServer();
    for (const attemptCount of [5, 5, 5, 4])
      await startChallengeWithWrongAttempts(server, attemptCount);
    server.advanceClock(MINUTE_MS);
    expect(await server.signIn()).toHaveProperty('token');
  });

  it('rejects a new code after 20 in a day, across a purge and a restart', async () => {
    const server = createTestServer();
    await exhaustDailyAttempts(server);
    server.advanceClock(23 * HOUR_MS);
    server.runPurge();
    server.restartApp();
    expect(await server.signIn()).toEqual({ error: 'too_many_attempts' });
  });

  it('stops counting them after a day', async () => {
    const server = createTestServer();
    await exhaustDailyAttempts(server);
    server.advanceClock(DAY_MS);
    expect(await server.signIn()).toHaveProperty('token');
  });

  it('does not count them against another address', async () => {
    const server = createTestServer();
    await exhaustDailyAttempts(server);
    expect(await server.signIn(OTHER_EMAIL)).toHaveProperty('token');
  });
});

describe('sends per e-mail address', () => {
  it.each([
    { limit: '1 a minute', codeCount: 1, intervalMs: 20 * SECOND_MS, waitMs: 40 * SECOND_MS },
    { limit: '5 an hour', codeCount: 5, intervalMs: MINUTE_MS, waitMs: 55 * MINUTE_MS },
    { limit: '10 a day', codeCount: 10, intervalMs: HOUR_MS, waitMs: 14 * HOUR_MS },
  ])('allows $limit, and the next at Retry-After', async ({ codeCount, intervalMs, waitMs }) => {
    const server = createTestServer();
    await requestCodes(server, codeCount, intervalMs);

    const response = await server.requestCode();
    expect(response).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    expect(response.headers.get('Retry-After')).toBe(String(waitMs / SECOND_MS));

    server.advanceClock(waitMs);
    expect((await server.requestCode()).status).toBe(202);
  });

  it('sends one mail for concurrent requests', async () => {
    const server = createTestServer();
    await Promise.all([server.requestCode(), server.requestCode(), server.requestCode()]);
    expect(server.mailer.sentMail).toHaveLength(1);
  });

  it('does not count a failed delivery', async () => {
    const server = createTestServer();
    vi.spyOn(server.mailer, 'sendCode').mockRejectedValueOnce(new Error('Connection refused'));
    await server.requestCode();
    expect((await server.requestCode()).status).toBe(202);
  });
});

describe('sends per client address', () => {
  it('applies the hourly limit across e-mail addresses', async () => {
    const server = createTestServer({ maxCodesPerClientPerHour: 1 });
    await server.requestCode();
    const { status, headers } = await server.requestCode(OTHER_EMAIL);
    expect([status, headers.get('Retry-After')]).toEqual([429, '3600']);
  });

  it('counts each client separately', async () => {
    const getClientAddress = vi.fn(() => '203.0.113.1').mockReturnValueOnce('203.0.113.2');
    const server = createTestServer({ maxCodesPerClientPerHour: 1, getClientAddress });
    await server.requestCode();
    expect((await server.requestCode(OTHER_EMAIL)).status).toBe(202);
  });

  it('counts a failed delivery', async () => {
    const server = createTestServer({ maxCodesPerClientPerHour: 1 });
    vi.spyOn(server.mailer, 'sendCode').mockRejectedValueOnce(new Error('Connection refused'));
    await server.requestCode();
    expect((await server.requestCode()).status).toBe(429);
  });
});
