import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, MoneyField, Text } from '@/components/ui';
import type { AnswerAction, PendingResponse } from '@/services/inbox';
import type { RequestSummary } from '@/services/requests';

import { ANSWER_ACTIONS, getRememberedPrice, type AnswerForm } from './answer-form';
import { formatTypedTotal } from './CounterField';

interface SharedAnswerCardProps {
  form: AnswerForm;
  request: RequestSummary;
  responses: PendingResponse[];
}

/** Gives every pending place the same action, and optionally the same counter. */
export function SharedAnswerCard({ form, request, responses }: SharedAnswerCardProps) {
  const { t } = useTranslation('inbox');
  const [sharedPrice, setSharedPrice] = useState('');
  const actions = useWatch({ control: form.control, name: 'actions' });
  const sharedAction = ANSWER_ACTIONS.find((action) =>
    responses.every(({ id }) => actions[id] === action),
  );

  function fillForm(action: AnswerAction | null, price: string) {
    const values = {
      actions: Object.fromEntries(responses.map(({ id }) => [id, action])),
      prices: Object.fromEntries(
        responses.map((response) => [response.id, price || getRememberedPrice(response, request)]),
      ),
    };
    // One reset notifies the rows once, where `setValue` would do so for each of 1,000 fields.
    form.reset(values, { keepDefaultValues: true });
  }

  function changeSharedPrice(price: string) {
    setSharedPrice(price);
    fillForm('counter', price);
  }

  return (
    <Card className={`gap-1 ${sharedAction === 'counter' ? '' : 'pb-3'}`}>
      <Text variant="label">{t('respond.allPlaces', { count: responses.length })}</Text>
      <ChipRow wrap>
        {ANSWER_ACTIONS.map((action) => (
          <Chip
            key={action}
            role="checkbox"
            label={t(`respond.allActions.${action}`)}
            selected={action === sharedAction}
            onPress={() => fillForm(action === sharedAction ? null : action, sharedPrice)}
          />
        ))}
      </ChipRow>
      {sharedAction === 'counter' && (
        <MoneyField
          label={t('respond.sharedPrice')}
          currency={request}
          value={sharedPrice}
          onChangeText={changeSharedPrice}
          summary={formatTypedTotal(sharedPrice, request)}
          hint={t('respond.sharedPriceHint')}
        />
      )}
    </Card>
  );
}
