import createClient from 'openapi-fetch';

import { TEST_API_URL } from './settings';
import type { components, paths } from '../../mobile/src/services/schema';

export type Schemas = components['schemas'];

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: TEST_API_URL, headers });
}

/** Resolves to the body of a call, or fails the test with the status and the error body. */
export async function expectOk<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}
