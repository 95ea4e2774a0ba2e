export const RECORD_KINDS = ['profile', 'structure', 'calculation'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export const SIGN_IN_CODE_LENGTH = 8;

/** A sync page, in either direction, ends at this many records or at MAX_SYNC_PAGE_BYTES. */
export const MAX_SYNC_RECORDS = 500;
export const MAX_SYNC_PAGE_BYTES = 512 * 1024;
export const MAX_SYNC_BODY_BYTES = 1024 * 1024;

export const PURGE_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

/** Every error response is `{ "error": code }` with the status listed here. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  wrong_code: 400,
  /** Also an unknown or an already used challenge. */
  expired_code: 400,
  too_many_attempts: 400,
  unauthorized: 401,
  not_found: 404,
  unknown_cursor: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  rates_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;
