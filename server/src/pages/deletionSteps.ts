import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { emailSchema } from '@/logic/records/api';
import { API_ERROR_STATUSES } from '@/logic/records/apiLimits';
import type { Language } from '@/logic/records/enums';

import type { AppOptions } from '../appOptions';
import { findAccountId } from '../auth/accounts';
import { deleteChallenges, startChallenge, verifyCode } from '../auth/challenges';
import { deleteAccount } from '../deletion/deleteAccount';
import { MESSAGES } from '../locales/messages';

import { renderCodeForm, renderEmailForm, renderOutcome } from './deletionForms';
import type { Markup } from './layout';

/** What the deletion page shows after a form is submitted. */
interface StepResult {
  introduction: Markup;
  status: ContentfulStatusCode;
}

export async function submitEmail(
  options: AppOptions,
  language: Language,
  { email, clientAddress }: { email: string; clientAddress: string },
): Promise<StepResult> {
  const { errors, describeRateLimit } = MESSAGES[language].deleteAccount;
  const { data: validEmail } = emailSchema.safeParse(email);
  if (!validEmail) {
    const error = errors.invalid_email;
    return { introduction: renderEmailForm(language, { email, error }), status: 400 };
  }

  const result = await startChallenge(options, {
    email: validEmail,
    language,
    purpose: 'deleteAccount',
    clientAddress,
  });
  if ('challengeId' in result) {
    return {
      introduction: renderCodeForm(language, { email: validEmail, ...result }),
      status: 200,
    };
  }

  const error =
    result.error === 'rate_limited'
      ? describeRateLimit(Math.ceil(result.retryAfterSeconds / 60))
      : errors[result.error];
  const status = API_ERROR_STATUSES[result.error];
  return { introduction: renderEmailForm(language, { email, error }), status };
}

/** `email` is only displayed. The challenge determines which account is deleted. */
export function submitCode(
  options: AppOptions,
  language: Language,
  { email, challengeId, code }: { email: string; challengeId: string; code: string },
): StepResult {
  const messages = MESSAGES[language].deleteAccount;
  const digits = code.replace(/\D/g, '');
  const result = verifyCode(options, { challengeId, code: digits, purpose: 'deleteAccount' });
  if ('error' in result) {
    const renderForm = result.error === 'wrong_code' ? renderCodeForm : renderEmailForm;
    const error = messages.errors[result.error];
    return { introduction: renderForm(language, { email, challengeId, error }), status: 400 };
  }

  const accountId = findAccountId(options.database, result.email);
  if (accountId === undefined) {
    deleteChallenges(options.database, result.email);
    return { introduction: renderOutcome(messages.noAccount), status: 200 };
  }
  deleteAccount(options, accountId);
  return { introduction: renderOutcome(messages.deleted), status: 200 };
}
