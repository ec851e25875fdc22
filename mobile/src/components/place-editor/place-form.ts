import type { TFunction } from 'i18next';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Coordinate } from '@/lib/geo';
import type { Amenity, PlaceType } from '@/lib/place-attributes';
import type { OwnPlace, PlaceInput } from '@/services/places';

export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_COUNT = 50;

/** The field names are the API's, so that the server's field errors find their inputs. */
export function createPlaceSchema(t: TFunction<'places'>) {
  return z.object({
    name: z.string().trim().min(1, t('about.nameRequired')),
    place_type: z.custom<PlaceType>(),
    description: z.string().trim(),
    pin: z
      .custom<Coordinate | null>()
      .pipe(z.object({ lat: z.number(), lng: z.number() }, t('location.pinRequired'))),
    address: z.string().trim().min(1, t('location.addressRequired')),
    max_guests: z.number(),
    bedroom_count: z.number(),
    bed_count: z.number(),
    amenities: z.array(z.custom<Amenity>()),
    check_in_time: z.string(),
    check_out_time: z.string(),
    arrival_instructions: z.string().trim(),
    active: z.boolean(),
  });
}

type PlaceSchema = ReturnType<typeof createPlaceSchema>;
export type PlaceFormInput = z.input<PlaceSchema>;
export type PlaceFormOutput = z.output<PlaceSchema>;
export type PlaceForm = UseFormReturn<PlaceFormInput, unknown, PlaceFormOutput>;

export interface SectionProps {
  control: Control<PlaceFormInput, unknown, PlaceFormOutput>;
}

export const NEW_PLACE_VALUES: PlaceFormInput = {
  name: '',
  place_type: 'apartment',
  description: '',
  pin: null,
  address: '',
  max_guests: 2,
  bedroom_count: 1,
  bed_count: 1,
  amenities: [],
  check_in_time: '15:00:00',
  check_out_time: '11:00:00',
  arrival_instructions: '',
  active: true,
};

export function getFormValues(place: OwnPlace): PlaceFormOutput {
  return {
    name: place.name,
    place_type: place.place_type,
    description: place.description,
    pin: { lat: place.lat, lng: place.lng },
    address: place.address,
    max_guests: place.max_guests,
    bedroom_count: place.bedroom_count,
    bed_count: place.bed_count,
    amenities: place.amenities,
    check_in_time: place.check_in_time,
    check_out_time: place.check_out_time,
    arrival_instructions: place.arrival_instructions,
    active: place.active,
  };
}

export function buildPlaceInput({ pin, ...fields }: PlaceFormOutput): PlaceInput {
  return { ...fields, ...pin };
}

/** Returns only what the host edited, so that a save keeps changes made on another device. */
export function getChanges(values: PlaceFormOutput, initialValues: object): Partial<PlaceInput> {
  const initialFields = new Map(Object.entries(initialValues));
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields.get(name)),
  );
  const { pin, ...fields }: Partial<PlaceFormOutput> = Object.fromEntries(changedEntries);
  return { ...fields, ...pin };
}

export type WithdrawalCause = 'pause' | 'change';

/** Returns why saving `values` can withdraw open offers, or null when it cannot. */
export function getWithdrawalCause(
  place: OwnPlace,
  values: PlaceFormOutput,
): WithdrawalCause | null {
  if (!place.active) return null;
  if (!values.active) return 'pause';
  const movesPin = values.pin.lat !== place.lat || values.pin.lng !== place.lng;
  return movesPin || values.max_guests < place.max_guests ? 'change' : null;
}
