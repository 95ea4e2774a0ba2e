import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { MAX_SYNC_BODY_BYTES, MAX_SYNC_RECORDS } from '@/logic/records/apiLimits';

import { createStandInOptions } from '../../dev/backend/standInOptions';
import { buildChange, createTestServer, EMAIL } from '../../test/support/server/testServer';

import { createApp } from './app';
import { startHttpServer } from './http/httpServer';

const INVALID_REQUEST = { status: 400, body: { error: 'invalid_request' } };

describe('/health', () => {
  it('responds 200 without a token', async () => {
    expect(await createTestServer().sendRequest('GET', '/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });

  it('responds 500 when the database is unreadable', async () => {
    const server = createTestServer();
    server.database.close();
    expect(await server.sendRequest('GET', '/health')).toMatchObject({
      status: 500,
      body: { error: 'internal_error' },
    });
  });
});

describe('malformed requests', () => {
  it.each([
    ['an empty body', ''],
    ['truncated JSON', '{"cursor":'],
    ['null', null],
    ['deeply nested arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['a missing cursor', { changes: [] }],
    ['an unknown field', { cursor: null, changes: [], userId: 'other' }],
    ['a change without a key', { cursor: null, changes: [{}] }],
    [
      'too many changes',
      { cursor: null, changes: Array(MAX_SYNC_RECORDS + 1).fill(buildChange()) },
    ],
  ])('responds 400 to a sync with %s', async (_, body) => {
    const server = createTestServer();
    const { token } = await server.signIn();
    expect(await server.sendRequest('POST', '/sync', { token, body })).toMatchObject(
      INVALID_REQUEST,
    );
  });

  it.each([
    ['an invalid address', { email: 'seller', locale: 'en' }],
    ['two addresses', { email: `${EMAIL},other@example.com`, locale: 'en' }],
    ['a line break in the address', { email: `${EMAIL}\r\nBcc: other@example.com`, locale: 'en' }],
    ['an unknown locale', { email: EMAIL, locale: 'fr' }],
    ['a short code', { challengeId: 'id', code: '1234' }],
    ['both steps at once', { email: EMAIL, locale: 'en', challengeId: 'id', code: '12345678' }],
  ])('responds 400 to a sign-in with %s', async (_, body) => {
    const response = await createTestServer().sendRequest('POST', '/auth/sign-in', { body });
    expect(response).toMatchObject(INVALID_REQUEST);
  });

  it('responds 404 in the common error shape', async () => {
    expect(await createTestServer().sendRequest('GET', '/dev/mail')).toMatchObject({
      status: 404,
      body: { error: 'not_found' },
    });
  });
});

describe('oversized requests', () => {
  it.each(['/sync', '/auth/sign-in', '/delete-account'])('responds 413 on %s', async (path) => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const body = ' '.repeat(MAX_SYNC_BODY_BYTES + 1);
    expect(await server.sendRequest('POST', path, { token, body })).toMatchObject({
      status: 413,
      body: { error: 'body_too_large' },
    });
  });

  it.each([
    ['Content-Length', '1000000000'],
    ['Transfer-Encoding', 'chunked'],
  ])('responds 413 before the end of a body with %s: %s', async (headerName, headerValue) => {
    const server = await startHttpServer(createApp(createStandInOptions()), '127.0.0.1', 0);
    onTestFinished(() => server.close());
    const upload = request(`http://127.0.0.1:${server.port}/auth/sign-in`, {
      method: 'POST',
      headers: { [headerName]: headerValue },
    });
    upload.write(' '.repeat(5000));
    const [response] = await once(upload, 'response');
    response.destroy();
    expect(response.statusCode).toBe(413);
  });
});

describe('response headers', () => {
  it('include security headers and allow no other origin', async () => {
    const { headers } = await createTestServer().sendRequest('GET', '/health', {
      headers: { Origin: 'https://example.com' },
    });
    expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });
});

describe('the log', () => {
  it('has only the method, route, status and duration of a request', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    await server.sendSync(token, [buildChange()]);
    expect(JSON.parse(server.logLines.at(-1))).toEqual({
      time: expect.any(String),
      level: 'info',
      event: 'request',
      method: 'POST',
      route: '/sync',
      status: 200,
      durationMs: expect.any(Number),
    });
  });

  it('omits the path and query that a client sent', async () => {
    const server = createTestServer();
    await server.sendRequest('GET', `/${EMAIL}?email=${EMAIL}`);
    expect(server.logLines).toEqual([expect.not.stringContaining(EMAIL)]);
  });

  it("has an error's code and stack frames, but not its message", async () => {
    const server = createTestServer();
    const error = Object.assign(new Error(`Rejected ${EMAIL}\n  at ${EMAIL}`), {
      code: 'EENVELOPE',
    });
    vi.spyOn(server.mailer, 'sendCode').mockRejectedValue(error);
    await server.requestCode();

    expect(JSON.parse(server.logLines[0])).toMatchObject({
      event: 'mail_failed',
      errorCode: 'EENVELOPE',
      frames: expect.arrayContaining([expect.stringContaining('app.test.ts')]),
    });
    expect(server.logLines.join()).not.toContain(EMAIL);
  });
});
