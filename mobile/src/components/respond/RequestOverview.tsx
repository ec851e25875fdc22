import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuestRating } from '@/components/bookings/GuestRating';
import { SafetySheet } from '@/components/safety/SafetySheet';
import {
  Avatar,
  Card,
  GradientCard,
  Icon,
  IconButton,
  IconText,
  Notice,
  Text,
  Touchable,
} from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { formatNights, formatWeekdayRange } from '@/lib/dates';
import { formatDeadline } from '@/lib/instants';
import { formatMoney } from '@/lib/money';
import { formatParty } from '@/lib/party';
import { formatDistance, joinDetails } from '@/lib/text';
import type { HostResponse, InboxRequest, PendingResponse } from '@/services/inbox';

// A longer amount would wrap at 320 points in the hero size.
const MAX_HERO_AMOUNT_LENGTH = 9;

interface BudgetCardProps {
  entry: InboxRequest;
  responses: HostResponse[];
}

interface RequestOverviewProps extends BudgetCardProps {
  pendingResponses: PendingResponse[];
}

function BudgetCard({ entry: { request, traveller }, responses }: BudgetCardProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const now = useNow();
  const isOpen = request.state === 'open';
  const amount = formatMoney(request.budget_minor, request);
  const distance = formatDistance(Math.min(...responses.map(({ distance_km }) => distance_km)));
  return (
    <GradientCard className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text color="onPrimary" numberOfLines={2} className="shrink">
          {t(isOpen ? 'respond.offers' : 'respond.offered', { name: traveller.display_name })}
        </Text>
        <Text variant="subheading" color="onPrimary">
          {t('common:total', { amount: formatMoney(request.total_minor, request) })}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant={amount.length > MAX_HERO_AMOUNT_LENGTH ? 'title' : 'hero'} color="onPrimary">
          {amount}
        </Text>
        <Text color="onPrimary">{t('common:aNight')}</Text>
      </View>
      <Text variant="label" color="onPrimary">
        {joinDetails(
          formatWeekdayRange(request.check_in, request.check_out),
          formatNights(request.night_count),
        )}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-x-4 gap-y-1.5">
        <IconText icon={Users} color="onPrimary" text={formatParty(request)} />
        <IconText icon={MapPin} color="onPrimary" text={t('respond.distance', { distance })} />
        {isOpen && (
          <IconText icon={Clock} color="onPrimary" text={formatDeadline(request.expires_at, now)} />
        )}
      </View>
    </GradientCard>
  );
}

function TravellerCard({ entry: { request, traveller } }: { entry: InboxRequest }) {
  const { t } = useTranslation('inbox');
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const name = traveller.display_name;
  const hasReviews = traveller.rating_count > 0;
  const identityClassName = 'min-h-11 flex-1 flex-row items-center gap-3';
  const identity = (
    <>
      <Avatar name={name} size={40} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <View className="flex-row items-center">
          <GuestRating guest={traveller} />
          {hasReviews && <Icon icon={ChevronRight} size={15} />}
        </View>
      </View>
    </>
  );
  return (
    <Card className="gap-2 py-3">
      <View className="flex-row items-center">
        {hasReviews ? (
          <Touchable
            accessibilityHint={t('respond.readReviews', { name })}
            onPress={() => router.push(`/respond/${request.id}/reviews`)}
            className={identityClassName}
          >
            {identity}
          </Touchable>
        ) : (
          <View className={identityClassName}>{identity}</View>
        )}
        <IconButton
          variant="ghost"
          icon={Ellipsis}
          label={t('respond.safety', { name })}
          onPress={() => setIsSafetyOpen(true)}
          className="-mr-2"
        />
      </View>
      {request.note ? <Text className="pb-1">{request.note}</Text> : null}
      <SafetySheet
        visible={isSafetyOpen}
        onClose={() => setIsSafetyOpen(false)}
        subject={{ type: 'user', id: traveller.id }}
        user={traveller}
      />
    </Card>
  );
}

/** What the traveller asks for, who they are, and a warning when the currency is not the host's. */
export function RequestOverview({ entry, responses, pendingResponses }: RequestOverviewProps) {
  const { t } = useTranslation('inbox');
  const { currency } = entry.request;
  const placeCurrency = pendingResponses.find(
    (response) => response.place_currency !== currency,
  )?.place_currency;
  return (
    <>
      <BudgetCard entry={entry} responses={responses} />
      {placeCurrency && (
        <Notice
          tone="warning"
          title={t('respond.currencyTitle', { currency })}
          message={t('respond.currencyMessage', { currency, placeCurrency })}
        />
      )}
      <TravellerCard entry={entry} />
    </>
  );
}
