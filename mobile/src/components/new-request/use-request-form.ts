import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { PinDetails } from '@/services/geo';
import { useRequestDraft } from '@/stores/request-draft';

import { createRequestFormSchema, type RequestFormValues } from './request-form';

function readDraftValues({ currency, currency_exponent }: PinDetails): RequestFormValues {
  const draft = useRequestDraft.getState();
  const { dates, adults, children, budget, note } = draft;
  return {
    dates,
    adults,
    children,
    budget,
    currency: draft.currency ?? { currency, currency_exponent },
    note,
  };
}

export function useRequestForm(pinDetails: PinDetails) {
  return useForm({
    defaultValues: readDraftValues(pinDetails),
    resolver: zodResolver(createRequestFormSchema(pinDetails)),
  });
}

export type RequestForm = ReturnType<typeof useRequestForm>;
