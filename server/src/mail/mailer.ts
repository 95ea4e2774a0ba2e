import type { Language } from '@/logic/records/enums';

export type CodePurpose = 'signIn' | 'deleteAccount';

export interface CodeMessage {
  email: string;
  code: string;
  language: Language;
  purpose: CodePurpose;
}

export interface Mailer {
  /** Rejects when the message is not accepted for delivery. */
  sendCode(message: CodeMessage): Promise<void>;
}
