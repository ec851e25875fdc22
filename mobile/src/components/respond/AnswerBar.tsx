import { useState } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, ConfirmationSheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { formatMoney, parseMoney } from '@/lib/money';
import { toast } from '@/lib/toast';
import { hasErrorStatus } from '@/services/api-error';
import { toastError } from '@/services/error-messages';
import {
  useAnswerResponses,
  type HostResponse,
  type InboxRequest,
  type PendingResponse,
} from '@/services/inbox';
import { haptics } from '@/theme';

import {
  EMPTY_ANSWER_FORM,
  type AnswerForm,
  type AnswerFormValues,
  type DraftAnswer,
} from './answer-form';
import { AnswerConfirmationSheet } from './AnswerConfirmationSheet';
import { LeaveBar } from './LeaveBar';

interface AnswerBarProps {
  form: AnswerForm;
  entry: InboxRequest;
  responses: HostResponse[];
  pendingResponses: PendingResponse[];
}

function toAnswer({ response, action, nightlyMinor }: DraftAnswer) {
  const counter = action === 'counter' ? { counter_minor: nightlyMinor } : {};
  return { response_id: response.id, action, ...counter };
}

/** Validates the form, confirms its answers and sends them. */
export function AnswerBar({ form, entry, responses, pendingResponses }: AnswerBarProps) {
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const answerResponses = useAnswerResponses();
  const [draftAnswers, setDraftAnswers] = useState<DraftAnswer[]>([]);
  const [actions, prices] = useWatch({ control: form.control, name: ['actions', 'prices'] });
  const chosenIds = pendingResponses.map(({ id }) => id).filter((id) => actions[id]);
  const { sheetProps } = useUnsavedChangesGuard(chosenIds.some((id) => actions[id] === 'counter'));
  const hasSeveralPlaces = entry.place_count > 1;

  function getButtonLabel() {
    const { request } = entry;
    const [id] = chosenIds;
    if (!id) return t('respond.send.none');
    if (hasSeveralPlaces) return t('respond.send.several', { count: chosenIds.length });
    if (actions[id] === 'pass') return t('respond.send.pass');
    if (actions[id] === 'accept') {
      return t('respond.accept', { amount: formatMoney(request.budget_minor, request) });
    }
    const price = parseMoney(prices[id] ?? '', request);
    return price.ok
      ? t('respond.send.counter', { amount: formatMoney(price.amountMinor, request) })
      : t('respond.send.counterWithoutPrice');
  }

  function reportInvalidPrice(errors: FieldErrors<AnswerFormValues>) {
    haptics.warn();
    // In a long list the row with the error can be off screen.
    const response = pendingResponses.find(({ id }) => errors.prices?.[id]);
    if (hasSeveralPlaces && response) {
      toast.error(t('respond.checkPrice', { name: response.place_name }));
    }
  }

  function sendAnswers() {
    answerResponses.mutate(draftAnswers.map(toAnswer), {
      onSuccess: () => {
        haptics.success();
        toast.success(t('confirm.done', { count: draftAnswers.length }));
        setDraftAnswers([]);
        form.reset(EMPTY_ANSWER_FORM);
      },
      onError: (error) => {
        // After a conflict the refreshed screen shows what changed, and these drafts are stale.
        if (hasErrorStatus(error, 409)) setDraftAnswers([]);
        toastError(error);
      },
    });
  }

  return (
    <>
      {pendingResponses.length > 0 ? (
        <ActionBar note={t('respond.note')} offlineNote={t('offline')}>
          <Button
            label={getButtonLabel()}
            disabled={chosenIds.length === 0 || !isOnline}
            onPress={() => form.handleSubmit(setDraftAnswers, reportInvalidPrice)()}
          />
        </ActionBar>
      ) : (
        <LeaveBar requestId={entry.request_id} responses={responses} />
      )}
      <AnswerConfirmationSheet
        entry={entry}
        answers={draftAnswers}
        loading={answerResponses.isPending}
        onConfirm={sendAnswers}
        onClose={() => setDraftAnswers([])}
      />
      <ConfirmationSheet {...sheetProps} />
    </>
  );
}
