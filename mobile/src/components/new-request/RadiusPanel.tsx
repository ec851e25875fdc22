import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Skeleton, Text } from '@/components/ui';
import { usePinDetails } from '@/services/geo';
import { updateRequestDraft, useRequestDraft } from '@/stores/request-draft';

import { formatAreaName } from './format-area-name';
import { RadiusSlider } from './RadiusSlider';
import { ReachRow, ReachSummary, WidenRadiusButton } from './ReachSummary';
import { useDraftReach } from './use-draft-reach';

function AreaHeading() {
  const { t } = useTranslation('requestForm');
  const pin = useRequestDraft((draft) => draft.pin);
  const pinDetails = usePinDetails(pin);
  return (
    <View className="flex-1">
      {pinDetails.isLoading ? (
        <Skeleton className="my-[3px] h-5 w-36" />
      ) : (
        <Text variant="heading" role="heading" numberOfLines={2}>
          {pin ? formatAreaName(pinDetails.data?.city_name) : t('map.noPinTitle')}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {t(pin ? 'map.pinHint' : 'map.noPinHint')}
      </Text>
    </View>
  );
}

function RadiusValue() {
  const { t } = useTranslation('requestForm');
  const distance = useRequestDraft((draft) => draft.radiusKm);
  return <Text variant="title">{t('kilometres', { distance })}</Text>;
}

function DraftRadiusSlider() {
  const radiusKm = useRequestDraft((draft) => draft.radiusKm);
  return (
    <RadiusSlider
      radiusKm={radiusKm}
      onChange={(value) => updateRequestDraft({ radiusKm: value })}
    />
  );
}

function AreaReach() {
  const { t } = useTranslation(['requestForm', 'common']);
  const hasPin = useRequestDraft((draft) => draft.pin !== null);
  const reach = useDraftReach({ includesStay: false });
  return (
    <View className="gap-3 pt-3">
      {hasPin ? (
        <ReachSummary reach={reach} hint={t('reach.datesNextHint')} />
      ) : (
        <ReachRow title={t('reach.noPinTitle')} hint={t('reach.noPinHint')} tone="neutral" />
      )}
      <View className="flex-row flex-wrap gap-2">
        <WidenRadiusButton reach={reach} className="grow" />
        <Button
          label={t('common:actions.next')}
          className="grow"
          disabled={!hasPin}
          onPress={() => router.navigate('/requests/new/details')}
        />
      </View>
    </View>
  );
}

/** Each part subscribes to the draft itself, so a slider step renders only what shows the radius. */
export function RadiusPanel() {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="grow-0"
      contentContainerClassName="px-5 pb-3"
    >
      <View className="flex-row items-center gap-3">
        <AreaHeading />
        <RadiusValue />
      </View>
      <DraftRadiusSlider />
      <AreaReach />
    </ScrollView>
  );
}
