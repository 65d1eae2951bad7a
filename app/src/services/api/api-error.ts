export type ApiFailureKind =
  /** No answer, half an answer, or one that isn't our server's, such as a hotel's Wi-Fi page. */
  | 'unreachable'
  | 'timeout'
  | 'server'
  | 'rateLimited'
  | 'unauthorised'
  /** The server understood and said no. The message is its reason, fit to show. */
  | 'refused';

interface Refusal {
  status: number;
  code: string;
  message: string;
}

/** Every failed call rejects with one of these. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly kind: ApiFailureKind;
  readonly status: number | null;
  readonly code: string | null;

  constructor(kind: ApiFailureKind, refusal?: Refusal, cause?: unknown) {
    super(refusal?.message ?? `The request failed: ${kind}`, { cause });
    this.kind = kind;
    this.status = refusal?.status ?? null;
    this.code = refusal?.code ?? null;
  }
}

export function failureKindOf(status: number): ApiFailureKind {
  if (status === 401) return 'unauthorised';
  if (status === 408) return 'timeout';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'server' : 'refused';
}

export function isApiFailure(error: unknown, ...kinds: ApiFailureKind[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind);
}
