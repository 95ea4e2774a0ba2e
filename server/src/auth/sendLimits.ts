import type { Database } from '../database/database';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

interface SendLimit {
  maxCount: number;
  windowMs: number;
}

interface SendAttempt {
  email: string;
  clientHash: string;
  maxCodesPerClientPerHour: number;
  now: number;
}

export const RESEND_INTERVAL_MS = MINUTE_MS;
/** High, because a mobile carrier puts many sellers behind one IP address. */
export const MAX_CODES_PER_CLIENT_PER_HOUR = 100;

const EMAIL_LIMITS: readonly SendLimit[] = [
  { maxCount: 1, windowMs: RESEND_INTERVAL_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

/** `sendTimes` is sorted newest first. */
function getNextSendTime(sendTimes: readonly number[], { maxCount, windowMs }: SendLimit): number {
  const oldestCountedTime = sendTimes[maxCount - 1];
  return oldestCountedTime === undefined ? 0 : oldestCountedTime + windowMs;
}

/** Returns the seconds until every limit allows another code, or 0 if they allow one now. */
export function getSendDelaySeconds(
  database: Database,
  { email, clientHash, maxCodesPerClientPerHour, now }: SendAttempt,
): number {
  const listSendTimes = (column: 'email' | 'client_hash', value: string) =>
    database
      .prepare<[string], number>(
        `SELECT created_at FROM challenges WHERE ${column} = ? ORDER BY created_at DESC`,
      )
      .pluck()
      .all(value);

  const emailSendTimes = listSendTimes('email', email);
  const clientSendTimes = listSendTimes('client_hash', clientHash);
  const nextSendTime = Math.max(
    now,
    ...EMAIL_LIMITS.map((limit) => getNextSendTime(emailSendTimes, limit)),
    getNextSendTime(clientSendTimes, { maxCount: maxCodesPerClientPerHour, windowMs: HOUR_MS }),
  );
  return Math.ceil((nextSendTime - now) / SECOND_MS);
}
