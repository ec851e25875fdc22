import { useQuery } from '@tanstack/react-query';

import { api, unwrap } from './client';

export function useCurrencies() {
  return useQuery({
    queryKey: ['currencies'],
    queryFn: () => unwrap(api.GET('/currencies')),
    staleTime: Infinity,
  });
}
