import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { ESSENTIAL_QUERY_META, serializeCache } from './offline-cache-serializer';

const LARGE_TEXT = 'x'.repeat(400_000);

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function listSavedQueries(client: QueryClient) {
  const json = serializeCache({ buster: '', timestamp: 0, clientState: dehydrate(client) });
  return (JSON.parse(json) as PersistedClient).clientState.queries;
}

it('keeps the most recent queries when all do not fit', () => {
  const client = createClient();
  client.setQueryData(['old'], LARGE_TEXT, { updatedAt: 1 });
  client.setQueryData(['new'], LARGE_TEXT, { updatedAt: 2 });

  expect(listSavedQueries(client).map((query) => query.queryKey)).toEqual([['new']]);
});

it('keeps an essential query before a more recent one', () => {
  const client = createClient();
  client.setQueryDefaults(['booking'], { meta: ESSENTIAL_QUERY_META });
  client.setQueryData(['booking'], LARGE_TEXT, { updatedAt: 1 });
  client.setQueryData(['offers'], LARGE_TEXT, { updatedAt: 2 });

  expect(listSavedQueries(client).map((query) => query.queryKey)).toEqual([['booking']]);
});

it('keeps the first two pages of a list', () => {
  const client = createClient();
  client.setQueryData(['offers'], { pages: ['A', 'B', 'C'], pageParams: ['a', 'b', 'c'] });

  expect(listSavedQueries(client)[0]?.state.data).toEqual({
    pages: ['A', 'B'],
    pageParams: ['a', 'b'],
  });
});
