import { createTransport } from 'nodemailer';

import { CODE_LIFETIME_MINUTES } from '../auth/challenges';
import { MESSAGES } from '../locales/messages';

import type { Mailer } from './mailer';

/** A sign-in request waits for the delivery, and nodemailer's defaults are minutes. */
const SMTP_TIMEOUT_MS = 7000;

export function createSmtpMailer(smtpUrl: string, from: { name: string; address: string }): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Credentials are never sent over an unencrypted connection.
    requireTLS: new URL(smtpUrl).username !== '',
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode({ email, code, language, purpose }) {
      const { mail } = MESSAGES[language];
      const { subject, instruction } = mail[purpose];
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject,
        text: [instruction, code, mail.describeExpiry(CODE_LIFETIME_MINUTES)].join('\n\n'),
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
