import { hashKey, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '../query-client';

const MIN_INTERVAL_MS = 250;

interface Cooldown {
  isStale: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

async function refetchQueries(queryKey: QueryKey): Promise<void> {
  // A fetch in flight may predate the event. It is awaited, since it may be loading a next page.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Coalesces invalidations by key. The first is immediate, and those during its cooldown cause one
 * more. The cooldown doubles while a burst lasts, up to `maxIntervalMs`.
 */
export function createInvalidator(maxIntervalMs: number) {
  const cooldowns = new Map<string, Cooldown>();

  async function refetchAndCoolDown(queryKey: QueryKey, interval: number): Promise<void> {
    const hash = hashKey(queryKey);
    const cooldown: Cooldown = { isStale: false };
    cooldowns.set(hash, cooldown);
    await refetchQueries(queryKey);
    if (cooldowns.get(hash) !== cooldown) return;

    cooldown.timer = setTimeout(() => {
      cooldowns.delete(hash);
      const nextInterval = Math.min(interval * 2, maxIntervalMs);
      if (cooldown.isStale) void refetchAndCoolDown(queryKey, nextInterval);
    }, interval);
  }

  function invalidate(queryKey: QueryKey): void {
    const cooldown = cooldowns.get(hashKey(queryKey));
    if (cooldown) cooldown.isStale = true;
    else void refetchAndCoolDown(queryKey, MIN_INTERVAL_MS);
  }

  function cancel(): void {
    cooldowns.forEach(({ timer }) => clearTimeout(timer));
    cooldowns.clear();
  }

  return { invalidate, cancel };
}
