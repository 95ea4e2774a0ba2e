import { describe, expect, it, vi } from 'vitest';

import {
  createTestServer,
  EMAIL,
  getWrongCode,
  OTHER_EMAIL,
} from '../../../test/support/server/testServer';
import { DAY_MS, MINUTE_MS } from '../time';

describe('requesting a code', () => {
  it('mails eight digits in the requested language', async () => {
    const server = createTestServer();
    const sendCode = vi.spyOn(server.mailer, 'sendCode');
    await server.requestCode(EMAIL, 'pt-BR');
    expect(sendCode).toHaveBeenCalledExactlyOnceWith({
      email: EMAIL,
      code: expect.stringMatching(/^\d{8}$/),
      language: 'pt-BR',
      purpose: 'signIn',
    });
  });

  it.each([
    ['a known', EMAIL],
    ['an unknown', OTHER_EMAIL],
  ])('gives the same 202 for %s address', async (_, email) => {
    const server = createTestServer();
    await server.signIn(EMAIL);
    server.advanceClock(MINUTE_MS);
    const { status, body } = await server.requestCode(email);
    expect(status).toBe(202);
    expect(body).toEqual({
      challengeId: expect.any(String),
      expiresInSeconds: 600,
      resendInSeconds: 60,
    });
  });

  it('creates no account before a correct code', async () => {
    const server = createTestServer();
    const { challengeId, code } = await server.startChallenge();
    await server.submitCode({ challengeId, code: getWrongCode(code) });
    expect(server.countRows('accounts')).toBe(0);
  });

  it('responds 503 when the mail is not accepted', async () => {
    const server = createTestServer();
    vi.spyOn(server.mailer, 'sendCode').mockRejectedValue(new Error('Connection refused'));
    expect(await server.requestCode()).toMatchObject({
      status: 503,
      body: { error: 'mail_unavailable' },
    });
  });
});

describe('submitting a code', () => {
  it('returns a token of 32 bytes', async () => {
    const { token } = await createTestServer().signIn();
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const server = createTestServer();
    const { userId } = await server.signIn('seller@example.com');
    server.advanceClock(MINUTE_MS);
    expect(await server.signIn('  Seller@EXAMPLE.com ')).toMatchObject({ userId });
  });

  it('responds 400 to a wrong code', async () => {
    const server = createTestServer();
    const { challengeId, code } = await server.startChallenge();
    expect(await server.submitCode({ challengeId, code: getWrongCode(code) })).toMatchObject({
      status: 400,
      body: { error: 'wrong_code' },
    });
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('after %i ms responds %i', async (ageMs, expectedStatus) => {
    const server = createTestServer();
    const challenge = await server.startChallenge();
    server.advanceClock(ageMs);
    expect((await server.submitCode(challenge)).status).toBe(expectedStatus);
  });

  it('accepts a code only once', async () => {
    const server = createTestServer();
    const challenge = await server.startChallenge();
    await server.submitCode(challenge);
    expect((await server.submitCode(challenge)).body).toEqual({ error: 'expired_code' });
  });

  it('rejects a correct code with an unknown challenge', async () => {
    const server = createTestServer();
    const { code } = await server.startChallenge();
    const { body } = await server.submitCode({ challengeId: 'unknown', code });
    expect(body).toEqual({ error: 'expired_code' });
  });

  it('stores no code, token or client address as plain text', async () => {
    const server = createTestServer({ getClientAddress: () => '203.0.113.7' });
    const { token } = await server.signIn();
    const { code } = await server.startChallenge(OTHER_EMAIL);
    const contents = server.database.serialize();
    expect([token, code, '203.0.113.7'].filter((secret) => contents.includes(secret))).toEqual([]);
  });
});

describe('a session', () => {
  it('ends after 90 idle days', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    server.advanceClock(90 * DAY_MS);
    expect(await server.sendSync(token)).toMatchObject({
      status: 401,
      body: { error: 'unauthorized' },
    });
  });

  it('restarts its idle timeout when it is used', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    server.advanceClock(90 * DAY_MS - 1);
    await server.sendSync(token);
    server.advanceClock(90 * DAY_MS - 1);
    expect((await server.sendSync(token)).status).toBe(200);
  });

  it("ends on sign-out, without ending the account's other sessions", async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    server.advanceClock(MINUTE_MS);
    const otherSession = await server.signIn();

    expect((await server.sendRequest('POST', '/auth/sign-out', { token })).status).toBe(204);
    expect((await server.sendSync(token)).status).toBe(401);
    expect((await server.sendSync(otherSession.token)).status).toBe(200);
  });

  it.each([undefined, 'unknown-token'])('is not granted to the token %s', async (token) => {
    const server = createTestServer();
    await server.signIn();
    expect((await server.sendSync(token)).status).toBe(401);
  });
});
