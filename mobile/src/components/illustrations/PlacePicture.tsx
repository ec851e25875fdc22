import type { Schemas } from '@/services/types';

import { PlaceCover } from './PlaceCover';

interface PlacePictureProps {
  place: Schemas['PlaceReference'];
  className: string;
}

/** The `PlaceCover` of a place from the API, at thumbnail resolution. */
export function PlacePicture({ place, className }: PlacePictureProps) {
  return (
    <PlaceCover
      placeId={place.id}
      placeType={place.place_type}
      photoUrl={place.cover_photo?.thumbnail_url}
      className={className}
    />
  );
}
