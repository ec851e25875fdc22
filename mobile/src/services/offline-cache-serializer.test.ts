import { dehydrate, QueryObserver } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { serializeCache } from './offline-cache-serializer';
import { queryClient } from './query-client';

const LARGE_TEXT = 'x'.repeat(400_000);

function listSavedQueries() {
  const json = serializeCache({ buster: '', timestamp: 0, clientState: dehydrate(queryClient) });
  return (JSON.parse(json) as PersistedClient).clientState.queries;
}

it('keeps the most recent queries when all do not fit', () => {
  queryClient.setQueryData(['old'], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(['new'], LARGE_TEXT, { updatedAt: 2 });

  expect(listSavedQueries().map((query) => query.queryKey)).toEqual([['new']]);
});

it('keeps a query in use before a more recent one', () => {
  queryClient.setQueryData(['booking'], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(['offers'], LARGE_TEXT, { updatedAt: 2 });
  const observer = new QueryObserver(queryClient, { queryKey: ['booking'], staleTime: Infinity });
  observer.subscribe(() => {});

  expect(listSavedQueries().map((query) => query.queryKey)).toEqual([['booking']]);
});

it('keeps the first two pages of a list', () => {
  queryClient.setQueryData(['offers'], { pages: ['A', 'B', 'C'], pageParams: ['a', 'b', 'c'] });

  expect(listSavedQueries()[0]?.state.data).toEqual({
    pages: ['A', 'B'],
    pageParams: ['a', 'b'],
  });
});
