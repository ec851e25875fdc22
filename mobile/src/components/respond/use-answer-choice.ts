import { useController } from 'react-hook-form';

import type { AnswerAction, HostResponse } from '@/services/inbox';
import type { RequestSummary } from '@/services/requests';

import { getRememberedPrice, type AnswerForm } from './answer-form';

export interface AnswerFieldProps {
  form: AnswerForm;
  request: RequestSummary;
  response: HostResponse;
}

/** Binds one response's action. Choosing Counter fills an empty price with the place's last one. */
export function useAnswerChoice({ form, request, response }: AnswerFieldProps) {
  const { field } = useController({ control: form.control, name: `actions.${response.id}` });

  function chooseAction(action: AnswerAction | null) {
    const priceName = `prices.${response.id}` as const;
    if (action === 'counter' && !form.getValues(priceName)) {
      form.setValue(priceName, getRememberedPrice(response, request));
    }
    field.onChange(action);
  }

  return { chosenAction: field.value, chooseAction };
}
