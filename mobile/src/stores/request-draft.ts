import { useSyncExternalStore } from 'react';

import type { DateRange } from '@/lib/dates';
import type { Coordinate } from '@/lib/geo';
import type { Currency } from '@/lib/money';
import { createIdempotencyKey } from '@/services/idempotency';

import { createAccountStore } from './account-store';

export interface RequestDraft {
  pin: Coordinate | null;
  radiusKm: number;
  dates: DateRange;
  adults: number;
  children: number;
  /** As typed. */
  budget: string;
  /** Null while the currency still follows the pin. */
  currency: Currency | null;
  note: string;
  lastSubmission: { payload: string; idempotencyKey: string } | null;
}

const EMPTY_DRAFT: RequestDraft = {
  pin: null,
  radiusKm: 5,
  dates: { start: null, end: null },
  adults: 2,
  children: 0,
  budget: '',
  currency: null,
  note: '',
  lastSubmission: null,
};

export const useRequestDraft = createAccountStore<RequestDraft>('request-draft', () => EMPTY_DRAFT);

export function updateRequestDraft(changes: Partial<RequestDraft>) {
  useRequestDraft.setState(changes);
}

export function resetRequestDraft(initialValues: Partial<RequestDraft> = {}) {
  useRequestDraft.setState({ ...EMPTY_DRAFT, ...initialValues });
}

/** Returns the same key for the same body, also after a restart, so a retry makes no duplicate. */
export function getSubmissionKey(body: object) {
  const payload = JSON.stringify(body);
  const { lastSubmission } = useRequestDraft.getState();
  if (lastSubmission?.payload === payload) return lastSubmission.idempotencyKey;
  const idempotencyKey = createIdempotencyKey();
  updateRequestDraft({ lastSubmission: { payload, idempotencyKey } });
  return idempotencyKey;
}

/** False until the stored draft has been read from disk. */
export function useIsRequestDraftRestored() {
  const { onFinishHydration, hasHydrated } = useRequestDraft.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}
