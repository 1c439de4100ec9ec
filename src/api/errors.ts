import type { Schemas } from './types';

export type ApiErrorCode =
  | Schemas['ProblemCode']
  /** The request was not sent. */
  | 'offline'
  /** The request may have reached the server, but no answer came in time. */
  | 'no_response';

export class ApiError extends Error {
  readonly fieldErrors: Schemas['FieldError'][];
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ApiErrorCode,
    problem?: Schemas['Problem'],
  ) {
    super(problem ? `${code}: ${problem.detail}` : code);
    this.fieldErrors = problem?.errors ?? [];
    this.retryAfterSeconds = problem?.retryAfterSeconds;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'offline' || code === 'no_response';
}

const undecidedCodes: ApiErrorCode[] = [
  'offline',
  'no_response',
  'unavailable',
  'internal',
  'rate_limited',
  'session_invalid',
  'session_revoked',
];

/** True when the server examined the request and refused it, so that a repeat would fail too. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !undecidedCodes.includes(error.code);
}
