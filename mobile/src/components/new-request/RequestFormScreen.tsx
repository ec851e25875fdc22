import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BackHeader,
  Card,
  FormTextField,
  QueryFallback,
  RowSkeleton,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import type { Coordinate } from '@/lib/geo';
import { usePinDetails, type PinDetails } from '@/services/geo';
import { useIsRequestDraftRestored, useRequestDraft } from '@/stores/request-draft';

import { AreaCard } from './AreaCard';
import { BudgetCard } from './BudgetCard';
import { DraftAutosave } from './DraftAutosave';
import { MAX_NOTE_LENGTH } from './request-form';
import { SendBar } from './SendBar';
import { StayCard } from './StayCard';
import { useRequestForm } from './use-request-form';

function DetailsHeader() {
  const { t } = useTranslation('requestForm');
  return <BackHeader title={t('details.title')} subtitle={t('details.step')} />;
}

function DetailsSkeleton() {
  return (
    <SkeletonList>
      <RowSkeleton />
      <Card className="gap-6 pb-6">
        <View className="flex-row gap-2">
          <Skeleton className="h-16 flex-1 rounded-input" />
          <Skeleton className="h-16 flex-1 rounded-input" />
        </View>
        <Skeleton className="h-6 w-full" />
        <Skeleton className="h-6 w-full" />
      </Card>
      <Card className="gap-4">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-10 w-1/3" />
        <Skeleton className="h-3 w-3/4" />
      </Card>
    </SkeletonList>
  );
}

function DetailsForm({ pin, pinDetails }: { pin: Coordinate; pinDetails: PinDetails }) {
  const { t } = useTranslation('requestForm');
  const form = useRequestForm(pinDetails);
  const { control } = form;
  return (
    <Screen
      header={<DetailsHeader />}
      footer={<SendBar form={form} pin={pin} pinDetails={pinDetails} />}
    >
      <AreaCard pin={pin} cityName={pinDetails.city_name} />
      <StayCard control={control} pinDetails={pinDetails} />
      <BudgetCard control={control} pin={pin} pinCurrency={pinDetails.currency} />
      <FormTextField
        control={control}
        name="note"
        label={t('details.note')}
        hideLabel
        multiline
        showCounter
        maxLength={MAX_NOTE_LENGTH}
      />
      <DraftAutosave control={control} pinCurrency={pinDetails.currency} />
    </Screen>
  );
}

function RestoredDetails() {
  // Read once: Send clears the draft while this screen is still animating out.
  const [pin] = useState(() => useRequestDraft.getState().pin);
  const pinDetails = usePinDetails(pin);

  if (!pin) return <Redirect href="/requests/new/map" />;
  if (pinDetails.data) return <DetailsForm pin={pin} pinDetails={pinDetails.data} />;
  return (
    <Screen header={<DetailsHeader />}>
      <QueryFallback query={pinDetails} skeleton={<DetailsSkeleton />} />
    </Screen>
  );
}

export function RequestFormScreen() {
  return useIsRequestDraftRestored() ? <RestoredDetails /> : <Screen header={<DetailsHeader />} />;
}
