import { useState } from 'react';

import type { PickedPhoto } from '@/adapters/photo-picker/types';
import { getErrorMessage } from '@/services/error-messages';
import { deletePhoto, reorderPhotos, uploadPhoto, type Photo } from '@/services/place-photos';
import { cachePlace, type OwnPlace } from '@/services/places';

/** A photo in the editor. It has `photoId` once it is stored, and `pickedPhoto` until then. */
export interface PhotoDraft {
  uri: string;
  photoId?: string;
  pickedPhoto?: PickedPhoto;
  errorMessage?: string;
}

export interface UploadProgress {
  uri: string;
  completedCount: number;
  totalCount: number;
}

export type PhotoDrafts = ReturnType<typeof usePhotoDrafts>;

/** Returns the order to store, with any photo that another device added at the end. */
function mergePhotoIds(drafts: PhotoDraft[], storedIds: string[]): string[] {
  const draftIds = drafts.flatMap(({ photoId }) => photoId ?? []);
  return [...new Set([...draftIds.filter((id) => storedIds.includes(id)), ...storedIds])];
}

/** Holds the additions, removals and order of a place's photos until `save` applies them. */
export function usePhotoDrafts(storedPhotos: Photo[]) {
  const [editedDrafts, setEditedDrafts] = useState<PhotoDraft[] | null>(null);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const drafts: PhotoDraft[] =
    editedDrafts ?? storedPhotos.map((photo) => ({ uri: photo.thumbnail_url, photoId: photo.id }));

  function add(pickedPhotos: PickedPhoto[]) {
    const addedDrafts = pickedPhotos
      .filter(({ uri }) => !drafts.some((draft) => draft.uri === uri))
      .map((pickedPhoto) => ({ uri: pickedPhoto.uri, pickedPhoto }));
    if (addedDrafts.length > 0) setEditedDrafts([...drafts, ...addedDrafts]);
  }

  function move({ uri }: PhotoDraft, index: number) {
    const otherDrafts = drafts.filter((draft) => draft.uri !== uri);
    const movedDrafts = drafts.filter((draft) => draft.uri === uri);
    setEditedDrafts([...otherDrafts.slice(0, index), ...movedDrafts, ...otherDrafts.slice(index)]);
  }

  function remove({ uri, photoId }: PhotoDraft) {
    setEditedDrafts(drafts.filter((draft) => draft.uri !== uri));
    if (photoId) setRemovedIds([...removedIds, photoId]);
  }

  /** Uploads one photo at a time. A failure is recorded on its draft and the rest continue. */
  async function uploadDrafts(placeId: string): Promise<PhotoDraft[]> {
    const uploads = drafts.flatMap(({ pickedPhoto }) => pickedPhoto ?? []);
    let currentDrafts = drafts;
    for (const [completedCount, pickedPhoto] of uploads.entries()) {
      const { uri } = pickedPhoto;
      setProgress({ uri, completedCount, totalCount: uploads.length });
      const result = await uploadPhoto(placeId, pickedPhoto).then(
        (photo) => ({ uri, photoId: photo.id }),
        (error) => ({ uri, pickedPhoto, errorMessage: getErrorMessage(error) }),
      );
      currentDrafts = currentDrafts.map((draft) => (draft.uri === uri ? result : draft));
      setEditedDrafts(currentDrafts);
    }
    setProgress(null);
    return currentDrafts;
  }

  /**
   * Resolves to the number of failed uploads. `place` comes fresh from the server, so a second
   * call after a failure repeats only what is left.
   */
  async function save(place: OwnPlace): Promise<number> {
    if (!editedDrafts) return 0;
    const storedIds = place.photos.map(({ id }) => id);
    const deletedIds = storedIds.filter((id) => removedIds.includes(id));
    await Promise.all(deletedIds.map((id) => deletePhoto(place.id, id)));

    const savedDrafts = await uploadDrafts(place.id);
    const keptIds = storedIds.filter((id) => !removedIds.includes(id));
    const uploadedIds = savedDrafts.flatMap(({ photoId }, index) =>
      photoId && drafts[index]?.pickedPhoto ? [photoId] : [],
    );
    const photoIds = mergePhotoIds(savedDrafts, [...keptIds, ...uploadedIds]);
    cachePlace(await reorderPhotos(place.id, photoIds));
    return savedDrafts.filter(({ errorMessage }) => errorMessage).length;
  }

  return { drafts, isDirty: editedDrafts !== null, progress, add, move, remove, save };
}
