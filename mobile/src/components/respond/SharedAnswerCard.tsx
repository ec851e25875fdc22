import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canAnswer } from '@/components/inbox/response-outcome';
import { Card, Chip, ChipRow, MoneyField, Spinner, Text } from '@/components/ui';
import { toastError } from '@/services/error-messages';
import {
  fetchAllResponses,
  type AnswerAction,
  type HostResponse,
  type HostResponsesQuery,
  type InboxRequest,
} from '@/services/inbox';
import { flattenPages } from '@/services/pagination';

import { ANSWER_ACTIONS, getRememberedPrice, type AnswerForm } from './answer-form';
import { formatTypedTotal } from './CounterField';

interface SharedAnswerCardProps {
  form: AnswerForm;
  entry: InboxRequest;
  responsesQuery: HostResponsesQuery;
}

/** Gives every pending place the same action, and optionally the same counter. */
export function SharedAnswerCard({ form, entry, responsesQuery }: SharedAnswerCardProps) {
  const { t } = useTranslation('inbox');
  const { request } = entry;
  const [sharedPrice, setSharedPrice] = useState('');
  const actions = useWatch({ control: form.control, name: 'actions' });
  const loadedResponses = flattenPages(responsesQuery.data).filter(canAnswer);
  const sharedAction = ANSWER_ACTIONS.find(
    (action) =>
      loadedResponses.length >= entry.pending_count &&
      loadedResponses.every(({ id }) => actions[id] === action),
  );

  function fillForm(responses: HostResponse[], action: AnswerAction | null, price: string) {
    const values = {
      actions: Object.fromEntries(responses.map(({ id }) => [id, action])),
      prices: Object.fromEntries(
        responses.map((response) => [response.id, price || getRememberedPrice(response, request)]),
      ),
    };
    // One reset notifies the rows once, where `setValue` would do so for each of 1,000 fields.
    form.reset(values, { keepDefaultValues: true });
  }

  const chooseForAll = useMutation({
    mutationFn: async (action: AnswerAction | null) => {
      const responses = await fetchAllResponses(responsesQuery);
      fillForm(responses.filter(canAnswer), action, sharedPrice);
    },
    onError: toastError,
  });

  function changeSharedPrice(price: string) {
    setSharedPrice(price);
    fillForm(loadedResponses, 'counter', price);
  }

  return (
    <Card className={`gap-1 ${sharedAction === 'counter' ? '' : 'pb-3'}`}>
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {t('respond.allPlaces', { count: entry.pending_count })}
        </Text>
        {chooseForAll.isPending && <Spinner />}
      </View>
      <ChipRow wrap>
        {ANSWER_ACTIONS.map((action) => (
          <Chip
            key={action}
            role="checkbox"
            label={t(`respond.allActions.${action}`)}
            selected={action === sharedAction}
            onPress={() => chooseForAll.mutate(action === sharedAction ? null : action)}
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
