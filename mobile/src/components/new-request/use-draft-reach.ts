import { useShallow } from 'zustand/react/shallow';

import { useReach, type ReachInput } from '@/services/request-creation';
import { useRequestDraft, type RequestDraft } from '@/stores/request-draft';

function toReachInput(draft: RequestDraft, includesStay: boolean): ReachInput | null {
  const { pin, radiusKm, dates, adults, children } = draft;
  if (!pin) return null;
  const area = { lat: pin.lat, lng: pin.lng, radius_km: radiusKm };
  if (!includesStay || !dates.start || !dates.end) return area;
  return { ...area, check_in: dates.start, check_out: dates.end, adults, children };
}

/** The draft's live count: of its area alone, or with `includesStay` of its dates and party too. */
export function useDraftReach({ includesStay }: { includesStay: boolean }) {
  return useReach(useRequestDraft(useShallow((draft) => toReachInput(draft, includesStay))));
}
