import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/lib/dates';
import { formatMoneyInput } from '@/lib/money';
import { api, unwrap } from '@/services/client';
import { toastError } from '@/services/error-messages';
import type { Schemas } from '@/services/types';
import { resetRequestDraft } from '@/stores/request-draft';

import { useIsOnline } from './use-is-online';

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

/** Returns the props of "Post again", which opens the form at the request's original budget. */
export function useRepostRequest(id: string) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () => unwrap(api.GET('/requests/{id}', { params: { path: { id } } })),
  });

  function repostRequest() {
    mutate(undefined, {
      onSuccess: (request) => {
        prefillDraft(request);
        router.push('/requests/new/details');
      },
      onError: toastError,
    });
  }

  return {
    label: t('actions.postAgain'),
    loading: isPending,
    disabled: !isOnline,
    onPress: repostRequest,
  };
}
