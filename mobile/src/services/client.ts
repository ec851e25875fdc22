import ky, { TimeoutError } from 'ky';
import createClient from 'openapi-fetch';

import { useAuthStore } from '@/stores/auth';

import { ApiError, NetworkError } from './api-error';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

// A 401 from these means wrong credentials. It says nothing about the current session.
const SIGN_IN_PATHS = ['/auth/signup', '/auth/login', '/auth/magic', '/auth/magic/verify'];

interface ClientSettings {
  apiUrl: string;
  onSessionExpired: () => void;
}

let settings: ClientSettings | undefined;

export function configureClient(clientSettings: ClientSettings): void {
  settings = clientSettings;
}

function getSettings(): ClientSettings {
  if (!settings) throw new Error('configureClient must be called before the API is used.');
  return settings;
}

/** Returns the API's address without a trailing slash. */
export function getApiUrl(): string {
  return getSettings().apiUrl;
}

// openapi-fetch fixes `baseUrl` at import time, before the entry point has supplied the address.
class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(`${getApiUrl()}${path}`, init);
  }
}

function createFetch(timeout: number) {
  return async (request: Request): Promise<Response> => {
    try {
      // TanStack Query retries; ky's own retry needs AbortSignal methods that React Native lacks.
      return await ky(request, { timeout, retry: 0, throwHttpErrors: false });
    } catch (error) {
      throw new NetworkError(error instanceof TimeoutError, error);
    }
  };
}

/** Pass this as the `fetch` option of a call that uploads a file. */
export const fetchWithUploadTimeout = createFetch(UPLOAD_TIMEOUT_MS);

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export const api = createClient<paths>({
  Request: ApiRequest,
  fetch: createFetch(REQUEST_TIMEOUT_MS),
});

api.use({
  onRequest({ request, schemaPath }) {
    const { token } = useAuthStore.getState();
    if (token && !SIGN_IN_PATHS.includes(schemaPath) && !request.headers.has('Authorization')) {
      request.headers.set('Authorization', formatAuthorization(token));
    }
  },
  onResponse({ request, response }) {
    const { token } = useAuthStore.getState();
    // A late response to an earlier account's request must not end the current session.
    const usedCurrentToken =
      token !== null && request.headers.get('Authorization') === formatAuthorization(token);
    if (response.status === 401 && usedCurrentToken) getSettings().onSessionExpired();
  },
});

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Resolves to the body of an `api` call, or rejects with `ApiError` or `NetworkError`. */
export async function unwrap<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Data;
}
