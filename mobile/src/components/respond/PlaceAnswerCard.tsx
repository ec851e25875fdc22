import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { OutcomeBadge } from '@/components/inbox/OutcomeBadge';
import { canAnswer } from '@/components/inbox/response-outcome';
import { Card, Chip, ChipRow, Text } from '@/components/ui';
import { formatDistance, joinDetails } from '@/lib/text';

import { ANSWER_ACTIONS } from './answer-form';
import { ChatButton } from './ChatButton';
import { CounterField } from './CounterField';
import { useAnswerChoice, type AnswerFieldProps } from './use-answer-choice';

function PlaceHeading({ request, response }: AnswerFieldProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const { place } = response;
  return (
    <View className="flex-row items-center gap-3">
      <PlacePicture place={place} className="h-12 w-12 rounded-tile" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {place.name}
        </Text>
        {canAnswer(response) ? (
          <Text variant="caption" color="muted">
            {joinDetails(
              t(`common:placeTypes.${place.place_type}`),
              formatDistance(response.distance_km),
            )}
          </Text>
        ) : (
          <OutcomeBadge response={response} currency={request} />
        )}
      </View>
      <ChatButton response={response} label={t('respond.chatAbout', { name: place.name })} />
    </View>
  );
}

function PendingPlaceCard(props: AnswerFieldProps) {
  const { t } = useTranslation('inbox');
  const { chosenAction, chooseAction } = useAnswerChoice(props);
  const { name } = props.response.place;
  const isCounter = chosenAction === 'counter';
  return (
    <Card selected={Boolean(chosenAction)} className={`gap-1.5 p-3 ${isCounter ? '' : 'pb-2'}`}>
      <PlaceHeading {...props} />
      <ChipRow wrap>
        {ANSWER_ACTIONS.map((action) => (
          <Chip
            key={action}
            role="checkbox"
            label={t(`respond.actions.${action}`)}
            accessibilityLabel={t('respond.actionFor', {
              action: t(`respond.actions.${action}`),
              name,
            })}
            selected={action === chosenAction}
            onPress={() => chooseAction(action === chosenAction ? null : action)}
          />
        ))}
      </ChipRow>
      {isCounter && <CounterField {...props} label={t('respond.counterPriceFor', { name })} />}
    </Card>
  );
}

/** One of several places that a request reached: its choices, or what became of its answer. */
export function PlaceAnswerCard(props: AnswerFieldProps) {
  // The key stops a recycled list row from carrying its form binding over to another response.
  if (canAnswer(props.response)) return <PendingPlaceCard key={props.response.id} {...props} />;
  return (
    <Card className="p-3">
      <PlaceHeading {...props} />
    </Card>
  );
}
