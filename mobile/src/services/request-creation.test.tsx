import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { buildReach, LISBON_PIN } from '@/testing/request-drafts';

import { api } from './client';
import { queryClient } from './query-client';
import { useReach } from './request-creation';

function QueryProvider({ children }: PropsWithChildren) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useReach', () => {
  it('recounts 500 ms after the last change', async () => {
    // The mock server does not answer under fake timers.
    const post = jest
      .spyOn(api, 'POST')
      .mockResolvedValue({ data: buildReach(3), response: new Response() } as never);
    const { rerender } = renderHook(useReach, {
      initialProps: { ...LISBON_PIN, radius_km: 5 },
      wrapper: QueryProvider,
    });
    rerender({ ...LISBON_PIN, radius_km: 6 });
    await advanceTime(300);
    rerender({ ...LISBON_PIN, radius_km: 7 });

    await advanceTime(499);
    expect(post).toHaveBeenCalledTimes(1);
    await advanceTime(1);

    expect(post).toHaveBeenCalledTimes(2);
    expect(post).toHaveBeenLastCalledWith('/requests/reach', {
      body: { ...LISBON_PIN, radius_km: 7 },
    });
  });
});
