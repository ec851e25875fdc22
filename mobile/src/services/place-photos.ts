import type { PickedPhoto } from '@/adapters/photo-picker/types';

import { api, fetchWithUploadTimeout, unwrap } from './client';
import type { Schemas } from './types';

export type Photo = Schemas['Photo'];

export function uploadPhoto(placeId: string, { file, fileName }: PickedPhoto) {
  const formData = new FormData();
  formData.append('file', file, fileName);
  return unwrap(
    api.POST('/places/{id}/photos', {
      params: { path: { id: placeId } },
      // The generated type describes a binary part as a string, so the serializer supplies it.
      body: { file: fileName },
      bodySerializer: () => formData,
      fetch: fetchWithUploadTimeout,
    }),
  );
}

export function deletePhoto(placeId: string, photoId: string) {
  const path = { id: placeId, photo_id: photoId };
  return unwrap(api.DELETE('/places/{id}/photos/{photo_id}', { params: { path } }));
}

export function reorderPhotos(placeId: string, photoIds: string[]) {
  return unwrap(
    api.PUT('/places/{id}/photos/order', {
      params: { path: { id: placeId } },
      body: { photo_ids: photoIds },
    }),
  );
}
