import { SIGN_IN_CODE_LENGTH } from '@/logic/records/apiLimits';

export const CODE_GROUP_LENGTH = SIGN_IN_CODE_LENGTH / 2;

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_GROUP_LENGTH}}[\\s-]?\\d{${CODE_GROUP_LENGTH}}\\b`);
const NON_DIGITS = /\D/g;

/** Finds a complete code in pasted text, which can be the whole e-mail. */
export function findCode(text: string): string | null {
  return CODE_PATTERN.exec(text)?.[0].replace(NON_DIGITS, '') ?? null;
}

/** Returns the complete or partial code in the text of the code field. */
export function normalizeCodeInput(text: string): string {
  return findCode(text) ?? text.replace(NON_DIGITS, '').slice(0, SIGN_IN_CODE_LENGTH);
}
