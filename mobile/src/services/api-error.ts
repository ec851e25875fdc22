import { z } from 'zod';

const errorBodySchema = z.object({
  errors: z.array(z.object({ code: z.string(), detail: z.string(), attr: z.string().nullish() })),
});

export type ApiErrorItem = z.infer<typeof errorBodySchema>['errors'][number];

/** A response with a status of 400 or above. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  /** Empty when the body is not the API's error shape, as with a proxy's HTML page. */
  readonly errors: ApiErrorItem[];

  constructor(status: number, body: unknown) {
    super(`The API answered with status ${status}.`);
    this.status = status;
    this.errors = errorBodySchema.safeParse(body).data?.errors ?? [];
  }

  get code(): string | undefined {
    return this.errors[0]?.code;
  }
}

/** A request that got no response. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly isTimeout: boolean;

  constructor(isTimeout: boolean, cause: unknown) {
    super(isTimeout ? 'The request timed out.' : 'The request did not reach the API.', { cause });
    this.isTimeout = isTimeout;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.errors.some((item) => item.code === code);
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
