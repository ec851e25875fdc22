import type { LocationAdapter } from './location/types';
import type { MapAdapter } from './map/types';
import type { PhotoPickerAdapter } from './photo-picker/types';
import type { PushAdapter } from './push/types';
import type { TokenStorageAdapter } from './token-storage/types';

/** The device features that an entry point passes to `AppRoot`. */
export interface Adapters {
  location: LocationAdapter;
  map: MapAdapter;
  photoPicker: PhotoPickerAdapter;
  push: PushAdapter;
  tokenStorage: TokenStorageAdapter;
}
