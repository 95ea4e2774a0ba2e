import { describe, expect, it } from 'vitest';

import {
  buildChange,
  createTestServer,
  EMAIL,
  getWrongCode,
  OTHER_EMAIL,
} from '../../../test/support/server/testServer';
import { MINUTE_MS } from '../time';

async function submitForm(server, fields) {
  const response = await server.fetchPath('/delete-account?lang=en', {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return { status: response.status, html: await response.text() };
}

/** Submits the first form for `email`, and returns the fields of the second one. */
async function requestDeletionCode(server, email = EMAIL) {
  server.advanceClock(MINUTE_MS);
  const { html } = await submitForm(server, { email });
  const [, challengeId] = /name="challengeId" value="(.+?)"/.exec(html);
  return { email, challengeId, code: server.mailer.sentMail[0].code };
}

describe.each(['/privacy', '/terms', '/delete-account'])('%s', (path) => {
  it.each([
    ['?lang=pt-BR', 'es', 'pt-BR'],
    ['?lang=fr', 'es', 'es'],
    ['', 'pt-PT,en;q=0.5', 'pt-BR'],
    ['', 'fr, en;q=0.2, es-MX;q=0.8', 'es'],
    ['', 'de', 'en'],
  ])(
    'with query "%s" and Accept-Language "%s" is in %s',
    async (query, header, expectedLanguage) => {
      const response = await createTestServer().fetchPath(path + query, {
        headers: { 'Accept-Language': header },
      });
      expect(await response.text()).toContain(`<html lang="${expectedLanguage}">`);
    },
  );

  it("shows the operator's name as text", async () => {
    const server = createTestServer({ operator: { name: 'A & <B>', email: OTHER_EMAIL } });
    expect(await (await server.fetchPath(path)).text()).toContain('A &amp; &lt;B&gt;');
  });
});

describe('deleting an account on the web', () => {
  it('deletes the account and its records for the correct code', async () => {
    const server = createTestServer();
    await server.sendSync((await server.signIn()).token, [buildChange()]);
    const { html } = await submitForm(server, await requestDeletionCode(server));
    expect(html).toContain('Your account and its records were deleted.');
    expect(['accounts', 'records', 'challenges'].map(server.countRows)).toEqual([0, 0, 0]);
  });

  it('keeps the account and the code form after a wrong code', async () => {
    const server = createTestServer();
    await server.signIn();
    const fields = await requestDeletionCode(server);
    const { html } = await submitForm(server, { ...fields, code: getWrongCode(fields.code) });
    expect(html).toContain('That code is not right.');
    expect(html).toContain(fields.challengeId);
    expect(server.countRows('accounts')).toBe(1);
  });

  it('acts on the address that received the code, not the address in the form', async () => {
    const server = createTestServer();
    await server.signIn(EMAIL);
    const fields = await requestDeletionCode(server, OTHER_EMAIL);
    const { html } = await submitForm(server, { ...fields, email: EMAIL });
    expect(html).toContain('There is no account with this e-mail');
    expect(server.countRows('accounts')).toBe(1);
  });

  it('does not accept a sign-in code', async () => {
    const server = createTestServer();
    const { html } = await submitForm(server, { email: EMAIL, ...(await server.startChallenge()) });
    expect(html).toContain('That code has expired');
  });

  it('sends a code that cannot sign in', async () => {
    const server = createTestServer();
    const { challengeId, code } = await requestDeletionCode(server);
    expect((await server.submitCode({ challengeId, code })).body).toEqual({
      error: 'expired_code',
    });
  });

  it('shares the send limits with sign-in', async () => {
    const server = createTestServer();
    await server.requestCode();
    expect(await submitForm(server, { email: EMAIL })).toEqual({
      status: 429,
      html: expect.stringContaining('Try again in 1 min.'),
    });
  });

  it('keeps an invalid address in the field, as text', async () => {
    expect(await submitForm(createTestServer(), { email: '"><b>seller' })).toEqual({
      status: 400,
      html: expect.stringContaining('value="&quot;&gt;&lt;b&gt;seller"'),
    });
  });
});
