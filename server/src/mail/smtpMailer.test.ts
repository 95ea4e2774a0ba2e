import { expect, it, vi } from 'vitest';

import { startSmtpServer } from '../../../test/support/server/smtpServer';

import { createSmtpMailer } from './smtpMailer';

const SENDER = { name: 'Sobra', address: 'codes@example.com' };
const MESSAGE = {
  email: 'seller@example.com',
  code: '01234567',
  language: 'en',
  purpose: 'signIn',
};

it('delivers the code to the address only', async () => {
  const smtpServer = await startSmtpServer();
  await createSmtpMailer(smtpServer.url, SENDER).sendCode(MESSAGE);
  expect(smtpServer.messages).toMatchObject([
    { sender: SENDER.address, recipients: [MESSAGE.email] },
  ]);
  expect(smtpServer.getLastCode()).toBe('01234567');
});

it.each([
  ['pt-BR', 'signIn', 'Digite este código no Sobra para entrar'],
  ['es', 'signIn', 'Escribe este código en Sobra para iniciar sesión'],
  ['en', 'signIn', 'Subject: Your Sobra sign-in code'],
  ['en', 'deleteAccount', 'Subject: Your code to delete your Sobra account'],
])('writes the %s text for %s', async (language, purpose, expectedText) => {
  const smtpServer = await startSmtpServer();
  await createSmtpMailer(smtpServer.url, SENDER).sendCode({ ...MESSAGE, language, purpose });
  expect(smtpServer.messages[0].content).toContain(expectedText);
});

it('rejects when the SMTP server refuses the recipient', async () => {
  const smtpServer = await startSmtpServer({
    onRcptTo: (_address, _session, respond) => respond(new Error('No such mailbox')),
  });
  await expect(createSmtpMailer(smtpServer.url, SENDER).sendCode(MESSAGE)).rejects.toThrow(
    'No such mailbox',
  );
});

it('does not send credentials to an SMTP server without TLS', async () => {
  const onAuth = vi.fn();
  const smtpServer = await startSmtpServer({ allowInsecureAuth: true, onAuth });
  const mailer = createSmtpMailer(smtpServer.url.replace('//', '//user:password@'), SENDER);
  await expect(mailer.sendCode(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  expect(onAuth).not.toHaveBeenCalled();
});
