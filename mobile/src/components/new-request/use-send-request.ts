import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePushPermissionPrompt } from '@/components/notifications/use-push-permission-prompt';
import type { Coordinate } from '@/lib/geo';
import { formatCount } from '@/lib/text';
import { toast } from '@/lib/toast';
import { showFormError } from '@/services/error-messages';
import { useCreateRequest } from '@/services/request-creation';
import type { Schemas } from '@/services/types';
import { getSubmissionKey, resetRequestDraft, useRequestDraft } from '@/stores/request-draft';
import { haptics } from '@/theme';

import type { RequestFormOutput } from './request-form';
import type { RequestForm } from './use-request-form';

const FIELD_NAMES = { check_in: 'dates', check_out: 'dates', budget_minor: 'budget' } as const;

export function useSendRequest(form: RequestForm, pin: Coordinate) {
  const { t } = useTranslation('requestForm');
  const promptForPush = usePushPermissionPrompt();
  const { mutate, isPending, isSuccess } = useCreateRequest(({ reach_count: count }) => {
    haptics.success();
    toast.success(t('details.sent', { count, formattedCount: formatCount(count) }));
    resetRequestDraft();
  });

  function openRequest({ id }: Schemas['StayRequest']) {
    router.dismissTo('/');
    router.push(`/requests/${id}`);
    promptForPush();
  }

  function showError(error: Error) {
    haptics.warn();
    showFormError(error, form, FIELD_NAMES);
  }

  function sendRequest(details: RequestFormOutput) {
    const body = { ...pin, radius_km: useRequestDraft.getState().radiusKm, ...details };
    mutate(
      { body, idempotencyKey: getSubmissionKey(body) },
      { onSuccess: openRequest, onError: showError },
    );
  }

  return {
    send: () => void form.handleSubmit(sendRequest, haptics.warn)(),
    isSending: isPending || isSuccess,
  };
}
