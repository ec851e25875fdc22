import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

import type { ApiErrorItem } from '@/services/api-error';

export const API_URL = 'http://api.test';

export const apiServer = setupServer();

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface RecordedRequest {
  /** The parsed body of a JSON request. */
  body: unknown;
  headers: Headers;
  params: Record<string, unknown>;
  query: Record<string, string>;
}

type Reply = Response | JsonBodyType;

/**
 * Answers `method path` for the rest of the test, overriding any earlier mock of it.
 *
 * @param path An msw pattern such as `/requests/:id`.
 * @param reply A JSON body, a Response, or a function of the request that returns either.
 * @returns A live list of the requests received.
 */
export function mockApi(
  method: Method,
  path: string,
  reply?: Reply | ((request: RecordedRequest) => Reply | Promise<Reply>),
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  apiServer.use(
    http[method](`${API_URL}${path}`, async ({ request, params }) => {
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const recordedRequest = {
        body: isJson ? await request.json() : undefined,
        headers: request.headers,
        params,
        query: Object.fromEntries(new URL(request.url).searchParams),
      };
      requests.push(recordedRequest);

      const result = typeof reply === 'function' ? await reply(recordedRequest) : reply;
      if (result instanceof Response) return result.type === 'error' ? result : result.clone();
      return result === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(result);
    }),
  );
  return requests;
}

export function buildErrorResponse(status: number, ...errors: Partial<ApiErrorItem>[]): Response {
  const items = errors.length > 0 ? errors : [{}];
  return HttpResponse.json(
    { errors: items.map((item) => ({ code: 'error', detail: 'Error.', attr: null, ...item })) },
    { status },
  );
}

export function buildPage<Item>(results: Item[], next: string | null = null) {
  return { results, next };
}
