import type { Mailer } from '../../server/src/mail/mailer';

export interface SentMail {
  email: string;
  code: string;
  /** Milliseconds since the Unix epoch. */
  sentAt: number;
}

export interface StandInMailer extends Mailer {
  /** Newest first. */
  readonly sentMail: readonly SentMail[];
}

export function createStandInMailer(onSend?: (mail: SentMail) => void): StandInMailer {
  const sentMail: SentMail[] = [];
  return {
    sentMail,
    async sendCode({ email, code }) {
      const mail = { email, code, sentAt: Date.now() };
      sentMail.unshift(mail);
      onSend?.(mail);
    },
  };
}
