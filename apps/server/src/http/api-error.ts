import { API_ERRORS, type ApiErrorBody, type ApiErrorCode } from '@forelook/contract';

/** Refuses a request. The status and the usual message follow from the code. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly httpStatus: number;
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, details: { message?: string; retryAfterSeconds?: number } = {}) {
    const [status, message] = API_ERRORS[code];
    super(details.message ?? message);
    this.name = 'ApiError';
    this.code = code;
    this.httpStatus = status;
    this.body = { code, message: this.message, retryAfterSeconds: details.retryAfterSeconds };
  }
}

export function secondsUntil(end: Date, now: Date): number {
  return Math.max(1, Math.ceil((end.getTime() - now.getTime()) / 1000));
}
