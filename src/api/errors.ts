import { AxiosError, isAxiosError, isCancel } from 'axios';

import { i18n } from '@/i18n';

import type { ErrorBody } from './types';

export type ApiErrorKind = 'network' | 'timeout' | 'server' | 'refused' | 'canceled';

/** Every failure of an API request. Only the kind "refused" carries the server's `body`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: ErrorBody['code'];
  readonly userMessage?: string;
  readonly fieldErrors: NonNullable<ErrorBody['fieldErrors']>;

  constructor(kind: ApiErrorKind, status?: number, body?: ErrorBody) {
    super(body?.detail ?? `request failed: kind=${kind}, status=${status ?? 'none'}`);
    this.kind = kind;
    this.status = status;
    this.code = body?.code;
    this.userMessage = body?.message;
    this.fieldErrors = body?.fieldErrors ?? [];
  }

  /** Whether the same request may succeed later. */
  get isRetryable(): boolean {
    if (this.kind !== 'refused') return this.kind !== 'canceled';
    return this.code === 'rate_limited' || this.code === 'request_timeout';
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** React Native on Android reports a timeout as a network error that carries OkHttp's message. */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === AxiosError.ETIMEDOUT || request?.responseText === 'timeout';
}

export function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('canceled');
  if (!isAxiosError(error)) throw error;
  if (!error.response) return new ApiError(isTimeout(error) ? 'timeout' : 'network');
  // A 4xx without our error body comes from a proxy or a captive portal, so it is no refusal.
  const { status, data } = error.response;
  return status < 500 && isErrorBody(data)
    ? new ApiError('refused', status, data)
    : new ApiError('server', status);
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  if (error.kind === 'network' || error.kind === 'timeout') return i18n.t(`errors.${error.kind}`);
  return error.userMessage ?? i18n.t('errors.unexpected');
}

export function hasErrorCode(error: unknown, code: ErrorBody['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'refused' && error.status === 404;
}
