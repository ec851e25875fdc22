import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { updateRequestDraft } from '@/stores/request-draft';

import type { RequestFormControl } from './request-form';

interface DraftAutosaveProps {
  control: RequestFormControl;
  pinCurrency: string;
}

/** Copies each change to the draft. It is a component so that a keystroke renders only this. */
export function DraftAutosave({ control, pinCurrency }: DraftAutosaveProps) {
  const values = useWatch({ control, compute: (currentValues) => currentValues });

  useEffect(() => {
    // A typed budget keeps its currency, or moving the pin would turn €85 into £85.
    const followsPin = values.budget === '' && values.currency.currency === pinCurrency;
    updateRequestDraft({ ...values, currency: followsPin ? null : values.currency });
  }, [values, pinCurrency]);

  return null;
}
