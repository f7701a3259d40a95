import type { ErrorCode } from '../../types/models';

/** The server's codes, and the ones for requests that it did not answer with an error body. */
export type ApiErrorCode = ErrorCode | 'offline' | 'unknown';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** Null if no response arrived. */
    readonly status: number | null,
    message: string,
    /** The `Retry-After` header of a 429. */
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}
