import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { usePushPermissionPrompt } from '@/components/notifications/use-push-permission-prompt';
import { ActionBar, BackHeader, Button, ConfirmationSheet, Notice, Screen } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { toast } from '@/lib/toast';
import type { OwnPlace } from '@/services/places';
import { haptics } from '@/theme';

import { AboutSection } from './AboutSection';
import { AmenitiesSection } from './AmenitiesSection';
import { ArrivalSection } from './ArrivalSection';
import { AvailabilitySection } from './AvailabilitySection';
import { CapacitySection } from './CapacitySection';
import { LocationSection } from './LocationSection';
import { ManageSection } from './ManageSection';
import { PhotosSection } from './PhotosSection';
import {
  createPlaceSchema,
  getFormValues,
  getWithdrawalCause,
  NEW_PLACE_VALUES,
  type PlaceFormInput,
  type PlaceFormOutput,
  type WithdrawalCause,
} from './place-form';
import { UploadProgressBar } from './UploadProgressBar';
import { usePhotoDrafts } from './use-photo-drafts';
import { useSavePlace } from './use-save-place';

function usePlaceForm(place: OwnPlace | undefined) {
  const { t } = useTranslation('places');
  const form = useForm({
    resolver: zodResolver(createPlaceSchema(t)),
    defaultValues: place ? getFormValues(place) : NEW_PLACE_VALUES,
  });
  const { control, reset } = form;
  const { isDirty } = useFormState({ control });

  // The editor opens on the cached place, and takes a newer one unless the host is editing.
  useEffect(() => {
    if (place && !isDirty) reset(getFormValues(place));
  }, [place, isDirty, reset]);

  return { form, isDirty };
}

/** Edits `place`, or creates one without it. Nothing changes on the server until Save. */
export function PlaceEditor({ place }: { place?: OwnPlace }) {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  const promptForPush = usePushPermissionPrompt();
  const { form, isDirty } = usePlaceForm(place);
  const photos = usePhotoDrafts(place?.photos ?? []);
  const hasUnsavedChanges = isDirty || photos.isDirty;
  const guard = useUnsavedChangesGuard(hasUnsavedChanges);
  const [withdrawalCause, setWithdrawalCause] = useState<WithdrawalCause | null>(null);
  const { save, isSaving, isStored } = useSavePlace({ placeId: place?.id, form, photos, onSaved });
  const { control } = form;

  function returnToPlaces() {
    guard.allowLeave();
    router.dismissTo('/places');
  }

  function onSaved({ name }: OwnPlace) {
    toast.success(place ? t('editor.saved') : t('editor.created', { name }));
    returnToPlaces();
    if (!place) promptForPush();
  }

  function saveUnlessWithdrawing(values: PlaceFormOutput) {
    Keyboard.dismiss();
    const cause = place ? getWithdrawalCause(place, values) : null;
    if (cause) setWithdrawalCause(cause);
    else save(values);
  }

  function confirmWithdrawal() {
    setWithdrawalCause(null);
    void form.handleSubmit(save)();
  }

  function reportInvalidFields({ name, pin, address }: FieldErrors<PlaceFormInput>) {
    haptics.warn();
    // The form scrolls to an invalid text input by focusing it, which the pin cannot do.
    if (pin?.message && !name && !address) toast.error(pin.message);
  }

  const footer = (
    <ActionBar offlineNote={t('editor.offline')}>
      {photos.progress && <UploadProgressBar {...photos.progress} />}
      <Button
        label={t(place || (isStored && !isSaving) ? 'editor.save' : 'editor.create')}
        loading={isSaving}
        disabled={!isOnline || (place !== undefined && !hasUnsavedChanges)}
        onPress={() => void form.handleSubmit(saveUnlessWithdrawing, reportInvalidFields)()}
      />
    </ActionBar>
  );

  return (
    <Screen
      footer={footer}
      header={
        <BackHeader
          title={t(place ? 'editor.editTitle' : 'editor.newTitle')}
          subtitle={place?.name ?? t('editor.newSubtitle')}
        />
      }
    >
      {/* An edit made during the save would be lost. */}
      <View className={`gap-3 ${isSaving ? 'pointer-events-none' : ''}`}>
        {place?.is_hidden && (
          <Notice
            tone="danger"
            title={t('editor.hiddenTitle')}
            message={t('editor.hiddenMessage')}
          />
        )}
        <PhotosSection control={control} placeId={place?.id} photos={photos} />
        {place && <AvailabilitySection control={control} place={place} />}
        <AboutSection control={control} />
        <LocationSection control={control} isPinLocked={place?.has_confirmed_booking ?? false} />
        <CapacitySection control={control} />
        <AmenitiesSection control={control} />
        <ArrivalSection control={control} />
        {place ? (
          <ManageSection
            place={place}
            hasUnsavedChanges={hasUnsavedChanges}
            onDeleted={returnToPlaces}
          />
        ) : (
          <AvailabilitySection control={control} />
        )}
      </View>
      <ConfirmationSheet {...guard.sheetProps} />
      <ConfirmationSheet
        visible={withdrawalCause !== null}
        onClose={() => setWithdrawalCause(null)}
        title={t(`withdrawal.${withdrawalCause ?? 'change'}Title`)}
        message={t(`withdrawal.${withdrawalCause ?? 'change'}Message`)}
        confirmLabel={t(`withdrawal.${withdrawalCause ?? 'change'}Confirm`)}
        offlineNote={t('editor.offline')}
        onConfirm={confirmWithdrawal}
      />
    </Screen>
  );
}
