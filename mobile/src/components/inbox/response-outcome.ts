import type { InboxResponse } from '@/services/inbox';
import type { Tone } from '@/theme';

const OUTCOME_TONES = {
  accepted: 'success',
  countered: 'info',
  passed: 'neutral',
  booked: 'success',
  declined_by_traveller: 'neutral',
  booked_elsewhere: 'neutral',
  request_cancelled: 'neutral',
  request_expired: 'neutral',
  place_booked: 'neutral',
  place_unavailable: 'neutral',
} as const satisfies Record<string, Tone>;

/** Returns the `outcome` translation key and tone of a response, or null while it is pending. */
export function getResponseOutcome({ state, close_reason }: InboxResponse) {
  if (state === 'pending') return null;
  const isClosed = state === 'declined' || state === 'withdrawn';
  const key = isClosed ? (close_reason ?? 'place_unavailable') : state;
  return { key, tone: OUTCOME_TONES[key] };
}

export function canAnswer(response: InboxResponse): boolean {
  return response.allowed_actions.includes('accept');
}
