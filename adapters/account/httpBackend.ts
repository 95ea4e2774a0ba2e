// Metro defers a named import until its first use, but loads a default import at startup.
import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import {
  codeResponseSchema,
  rateResponseSchema,
  sessionResponseSchema,
  syncResponseSchema,
} from '@/logic/records/api';
import { API_ERROR_STATUSES, type ApiErrorCode } from '@/logic/records/apiLimits';
import { createFailure, createSuccess } from '@/logic/result';
import type { Backend, BackendFailure, BackendResult } from '@/services/backend';
import type { RateSource } from '@/services/rateSource';

const DEFAULT_TIMEOUT_MS = 15_000;
/** Allows a full page in each direction on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;
const RATE_TIMEOUT_MS = 5000;

/** Null when no response arrived. */
type HttpResponse = AxiosResponse<{ error?: ApiErrorCode } | null> | null;

function sendRequest(config: AxiosRequestConfig, token?: string): Promise<HttpResponse> {
  const client = create({
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
  });
  // An AxiosError holds the token and the request body, so it must not leave this module.
  return client.request(config).catch(() => null);
}

function parseFailure(response: HttpResponse): BackendFailure {
  const code = response?.data?.error;
  if (!code || API_ERROR_STATUSES[code] !== response.status) return { code: 'unreachable' };
  return { code, retryAfterSeconds: Number(response.headers['retry-after']) || undefined };
}

function parseBody<Body>(response: HttpResponse, schema: ZodType<Body>): BackendResult<Body> {
  const body = schema.safeParse(response?.data);
  return body.success ? createSuccess(body.data) : createFailure(parseFailure(response));
}

/** Only 204 confirms: a captive portal answers every request with 200. */
function parseConfirmation(response: HttpResponse): BackendResult<void> {
  return response?.status === 204
    ? createSuccess(undefined)
    : createFailure(parseFailure(response));
}

/** `defaults` must contain `baseURL`. */
export function createHttpBackend(defaults: AxiosRequestConfig): Backend & RateSource {
  const signInConfig = { ...defaults, method: 'POST', url: '/auth/sign-in' };
  return {
    async requestCode(email, locale) {
      const response = await sendRequest({ ...signInConfig, data: { email, locale } });
      return parseBody(response, codeResponseSchema);
    },
    async createSession(challengeId, code) {
      const response = await sendRequest({ ...signInConfig, data: { challengeId, code } });
      return parseBody(response, sessionResponseSchema);
    },
    async endSession(token) {
      const config = { ...defaults, method: 'POST', url: '/auth/sign-out' };
      return parseConfirmation(await sendRequest(config, token));
    },
    async syncRecords(token, data) {
      const config = { ...defaults, method: 'POST', url: '/sync', data, timeout: SYNC_TIMEOUT_MS };
      return parseBody(await sendRequest(config, token), syncResponseSchema);
    },
    async deleteAccount(token) {
      const config = { ...defaults, method: 'DELETE', url: '/account' };
      return parseConfirmation(await sendRequest(config, token));
    },
    async getRate(base, quote) {
      const params = { base, quote };
      const config = { ...defaults, url: '/rates', params, timeout: RATE_TIMEOUT_MS };
      const result = parseBody(await sendRequest(config), rateResponseSchema);
      if (!result.ok) throw new Error(`GET /rates failed with ${result.error.code}`);
      return result.value;
    },
  };
}
