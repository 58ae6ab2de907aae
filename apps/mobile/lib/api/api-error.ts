import { API_ERRORS, type ApiErrorBody, type ApiErrorCode } from '@forelook/contract';

export class ApiError extends Error {
  /** The server's code, or `network` when no reply came. */
  readonly code: string;
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor({ code, message, retryAfterSeconds }: ApiErrorBody, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** An error raised on the phone, in the words that the server would use. */
  static of(code: ApiErrorCode): ApiError {
    return new ApiError({ code, message: API_ERRORS[code][1] });
  }

  static from(error: unknown, otherwise: ApiErrorCode = 'internal'): ApiError {
    return error instanceof ApiError ? error : ApiError.of(otherwise);
  }

  /** The server turned down the request itself, so sending it again cannot help. */
  get isFinal(): boolean {
    if (this.status === undefined || this.code === 'unavailable') return false;
    return this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

/** For `catch`, where "not found" is an answer and not a failure. */
export function nullIfMissing(error: unknown): null {
  if (ApiError.from(error).code === 'not_found') return null;
  throw error;
}
