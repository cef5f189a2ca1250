export interface Problem {
  code?: string;
  detail?: string;
  errors?: { path: string; code: string }[];
  [extension: string]: unknown;
}

/** Any failed call. `code` is the server's, or one of the app's own: `offline`, `timeout`, `session_expired`, `signed_out`. */
export class ApiError extends Error {
  readonly code: string;
  /** 0 when no answer came, so the call may or may not have taken effect. */
  readonly status: number;
  readonly problem: Problem;

  constructor(code: string, status = 0, problem: Problem = {}) {
    super(code);
    this.code = code;
    this.status = status;
    this.problem = problem;
  }
}

export function errorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

export interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** The data of a call, or an `ApiError`. */
export async function unwrap<Data>(call: Promise<Reply<Data>> | Reply<Data>): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) return data as Data;
  const problem: Problem = typeof error === 'object' && error !== null ? { ...error } : {};
  throw new ApiError(problem.code ?? 'unexpected', response.status, problem);
}
