import { useQuery } from '@tanstack/react-query';

import { api, unwrap } from './client';
import { queryKeys } from './query-keys';

export function useBadges() {
  return useQuery({
    queryKey: queryKeys.badges,
    queryFn: ({ signal }) => unwrap(api.GET('/badges', { signal })),
  });
}
