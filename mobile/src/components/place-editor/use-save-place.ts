import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/lib/toast';
import { showFormError } from '@/services/error-messages';
import { createIdempotencyKey } from '@/services/idempotency';
import {
  cachePlace,
  createPlace,
  invalidatePlaceData,
  updatePlace,
  type OwnPlace,
} from '@/services/places';
import { haptics } from '@/theme';

import {
  buildPlaceInput,
  getChanges,
  getFormValues,
  type PlaceForm,
  type PlaceFormOutput,
} from './place-form';
import type { PhotoDrafts } from './use-photo-drafts';

interface SaveOptions {
  /** Undefined for a new place. */
  placeId: string | undefined;
  form: PlaceForm;
  photos: PhotoDrafts;
  /** Called once the fields and every photo are stored. */
  onSaved: (place: OwnPlace) => void;
}

export function useSavePlace({ placeId, form, photos, onSaved }: SaveOptions) {
  const { t } = useTranslation('places');
  // A new place exists before its photos do. A retry must update it, not create another.
  const [storedId, setStoredId] = useState(placeId);
  const idempotencyKey = useRef<string>(undefined);

  async function saveNewPlace(values: PlaceFormOutput) {
    const body = buildPlaceInput(values);
    const isRetry = idempotencyKey.current !== undefined;
    idempotencyKey.current = idempotencyKey.current ?? createIdempotencyKey();
    const place = await createPlace(body, idempotencyKey.current);
    // A retry can return the place that an earlier attempt stored, without the edits since then.
    return isRetry ? updatePlace(place.id, body) : place;
  }

  async function savePlace(values: PlaceFormOutput) {
    const place = storedId
      ? await updatePlace(storedId, getChanges(values, form.formState.defaultValues ?? {}))
      : await saveNewPlace(values);
    setStoredId(place.id);
    cachePlace(place);
    form.reset(getFormValues(place));
    return { place, failedUploadCount: await photos.save(place) };
  }

  const mutation = useMutation({
    mutationFn: savePlace,
    onSuccess: ({ failedUploadCount }) => {
      if (failedUploadCount === 0) return haptics.success();
      haptics.warn();
      toast.error(t('photos.someFailed', { count: failedUploadCount }));
    },
    onError: (error) => {
      haptics.warn();
      showFormError(error, form, { lat: 'pin', lng: 'pin' });
    },
    onSettled: invalidatePlaceData,
  });

  // Unlike the callbacks above, this one is skipped if the host has left during the upload.
  function save(values: PlaceFormOutput) {
    mutation.mutate(values, {
      onSuccess: ({ place, failedUploadCount }) => {
        if (failedUploadCount === 0) onSaved(place);
      },
    });
  }

  return { save, isSaving: mutation.isPending, isStored: storedId !== undefined };
}
