// A challenge is one e-mailed code. Its row outlives the code, because the limits count rows.
import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@/logic/records/apiLimits';

import type { Database } from '../database/database';
import type { Logger } from '../logger';
import type { CodeMessage, CodePurpose, Mailer } from '../mail/mailer';
import { DAY_MS, MINUTE_MS, type Clock } from '../time';

import { getSendDelaySeconds } from './sendLimits';

export const CODE_LIFETIME_MINUTES = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_WRONG_ATTEMPTS_PER_CODE = 5;
const MAX_WRONG_ATTEMPTS_PER_DAY = 20;

export interface ChallengeOptions {
  database: Database;
  mailer: Mailer;
  logger: Logger;
  /** The HMAC key for codes and client addresses. */
  authSecret: string;
  maxCodesPerClientPerHour: number;
  getNow: Clock;
}

interface ChallengeRequest extends Omit<CodeMessage, 'code'> {
  clientAddress: string;
}

interface CodeAttempt {
  challengeId: string;
  code: string;
  purpose: CodePurpose;
}

interface OpenChallenge {
  email: string;
  codeHash: string;
  wrongAttemptCount: number;
}

type ChallengeResult =
  | { challengeId: string }
  | { error: 'rate_limited'; retryAfterSeconds: number }
  | { error: 'mail_unavailable' };

type VerificationResult =
  { email: string } | { error: 'wrong_code' | 'expired_code' | 'too_many_attempts' };

function computeHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

function hashCode(secret: string, challengeId: string, code: string): string {
  return computeHmac(secret, `${challengeId}:${code}`);
}

export async function startChallenge(
  { database, mailer, logger, authSecret, maxCodesPerClientPerHour, getNow }: ChallengeOptions,
  { email, language, purpose, clientAddress }: ChallengeRequest,
): Promise<ChallengeResult> {
  const now = getNow();
  const clientHash = computeHmac(authSecret, clientAddress);
  const retryAfterSeconds = getSendDelaySeconds(database, {
    email,
    clientHash,
    maxCodesPerClientPerHour,
    now,
  });
  if (retryAfterSeconds > 0) return { error: 'rate_limited', retryAfterSeconds };

  const challengeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  // Inserted before the first await, so that concurrent requests count against the limits.
  database
    .prepare(
      `INSERT INTO challenges (id, purpose, email, client_hash, code_hash, created_at)
       VALUES (?, ?, ?, ?, ?, ?)`,
    )
    .run(challengeId, purpose, email, clientHash, hashCode(authSecret, challengeId, code), now);

  try {
    await mailer.sendCode({ email, code, language, purpose });
    return { challengeId };
  } catch (error) {
    logger.error('mail_failed', error);
    // A failed delivery counts against the client address only.
    database
      .prepare('UPDATE challenges SET email = NULL, code_hash = NULL WHERE id = ?')
      .run(challengeId);
    return { error: 'mail_unavailable' };
  }
}

function countWrongAttemptsSince(database: Database, email: string, startTime: number): number {
  return Number(
    database
      .prepare(
        `SELECT total(wrong_attempt_count) FROM challenges
         WHERE email = ? AND last_wrong_attempt_at > ?`,
      )
      .pluck()
      .get(email, startTime),
  );
}

/** Consumes the challenge if `code` is correct, and counts a wrong attempt otherwise. */
export function verifyCode(
  { database, authSecret, getNow }: ChallengeOptions,
  { challengeId, code, purpose }: CodeAttempt,
): VerificationResult {
  const now = getNow();
  const challenge = database
    .prepare<unknown[], OpenChallenge>(
      `SELECT email, code_hash AS codeHash, wrong_attempt_count AS wrongAttemptCount
       FROM challenges
       WHERE id = ? AND purpose = ? AND code_hash IS NOT NULL AND created_at > ?`,
    )
    .get(challengeId, purpose, now - CODE_LIFETIME_MS);
  if (!challenge) return { error: 'expired_code' };

  if (
    challenge.wrongAttemptCount >= MAX_WRONG_ATTEMPTS_PER_CODE ||
    countWrongAttemptsSince(database, challenge.email, now - DAY_MS) >= MAX_WRONG_ATTEMPTS_PER_DAY
  ) {
    return { error: 'too_many_attempts' };
  }

  const attemptHash = hashCode(authSecret, challengeId, code);
  if (!timingSafeEqual(Buffer.from(attemptHash), Buffer.from(challenge.codeHash))) {
    database
      .prepare(
        `UPDATE challenges
         SET wrong_attempt_count = wrong_attempt_count + 1, last_wrong_attempt_at = ?
         WHERE id = ?`,
      )
      .run(now, challengeId);
    return { error: 'wrong_code' };
  }

  database.prepare('UPDATE challenges SET code_hash = NULL WHERE id = ?').run(challengeId);
  return { email: challenge.email };
}

export function deleteChallenges(database: Database, email: string): void {
  database.prepare('DELETE FROM challenges WHERE email = ?').run(email);
}

/** Deletes the challenges that no limit counts any more. */
export function purgeChallenges(database: Database, now: number): void {
  database
    .prepare('DELETE FROM challenges WHERE created_at <= ?')
    .run(now - DAY_MS - CODE_LIFETIME_MS);
}
