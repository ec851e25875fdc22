import type { InfiniteData } from '@tanstack/react-query';

interface CursorPage<Item> {
  results: Item[];
  next?: string | null;
}

/** Spread this into the options of an infinite query, and send `pageParam` as `cursor`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { next?: string | null }) => lastPage.next,
};

export function flattenPages<Item>(data: InfiniteData<CursorPage<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}
