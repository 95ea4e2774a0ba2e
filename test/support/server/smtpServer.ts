import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

function decodeQuotedPrintable(content) {
  return decodeURIComponent(content.replaceAll('=\r\n', '').replace(/=([0-9A-F]{2})/g, '%$1'));
}

/** Listens on loopback, without TLS, until the current test ends. */
export async function startSmtpServer(overrides = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        content: decodeQuotedPrintable(await text(stream)),
      });
      accept();
    },
    ...overrides,
  });
  // A client that is killed resets its connection, which is not a failure of the test.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    getLastCode: () => /^\d{8}$/m.exec(messages.at(-1).content)[0],
  };
}
