import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getToday } from '@/lib/dates';
import { formatMoneyInput } from '@/lib/money';
import { api, unwrap } from '@/services/client';
import { toastError } from '@/services/error-messages';
import type { Schemas } from '@/services/types';
import { resetRequestDraft } from '@/stores/request-draft';

function prefillDraft(request: Schemas['StayRequest']) {
  const currency = { currency: request.currency, currency_exponent: request.currency_exponent };
  const hasUpcomingDates = request.check_in > getToday();
  resetRequestDraft({
    pin: { lat: request.lat, lng: request.lng },
    radiusKm: request.radius_km,
    ...(hasUpcomingDates && { dates: { start: request.check_in, end: request.check_out } }),
    adults: request.adults,
    children: request.children,
    budget: formatMoneyInput(request.budget_minor, currency),
    currency,
    note: request.note,
  });
}

/** Returns "Post again": it opens the form with a request's values, at its original budget. */
export function useRepostRequest() {
  const { mutate } = useMutation({
    mutationFn: (id: string) => unwrap(api.GET('/requests/{id}', { params: { path: { id } } })),
  });

  return (requestId: string) =>
    mutate(requestId, {
      onSuccess: (request) => {
        prefillDraft(request);
        router.push('/requests/new/details');
      },
      onError: toastError,
    });
}
