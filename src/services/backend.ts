import type { CodeResponse, SessionResponse, SyncRecord, SyncResponse } from '@/logic/records/api';
import type { ApiErrorCode } from '@/logic/records/apiLimits';
import type { Language } from '@/logic/records/enums';
import type { Result } from '@/logic/result';

export interface BackendFailure {
  /** "unreachable" is a network error, a timeout, or a response that the API does not define. */
  code: ApiErrorCode | 'unreachable';
  retryAfterSeconds?: number;
}

export type BackendResult<Value> = Result<Value, BackendFailure>;

export interface SyncRequest {
  cursor: string | null;
  changes: SyncRecord[];
}

/** No method rejects. After "unreachable", the server may still have processed the request. */
export interface Backend {
  requestCode(email: string, locale: Language): Promise<BackendResult<CodeResponse>>;
  createSession(challengeId: string, code: string): Promise<BackendResult<SessionResponse>>;
  endSession(token: string): Promise<BackendResult<void>>;
  syncRecords(token: string, request: SyncRequest): Promise<BackendResult<SyncResponse>>;
  deleteAccount(token: string): Promise<BackendResult<void>>;
}
