import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { deviceLocationAdapter } from '@/adapters/location/device-location';
import { deviceMapAdapter } from '@/adapters/map/device-map';
import { devicePhotoPickerAdapter } from '@/adapters/photo-picker/device-photo-picker';
import { devicePushAdapter } from '@/adapters/push/device-push';
import { deviceTokenStorageAdapter } from '@/adapters/token-storage/device-token-storage';
import type { Adapters } from '@/adapters/types';
import { AppRoot } from '@/AppRoot';
import { readApiUrl } from '@/lib/app-config';

const adapters: Adapters = {
  location: deviceLocationAdapter,
  map: deviceMapAdapter,
  photoPicker: devicePhotoPickerAdapter,
  push: devicePushAdapter,
  tokenStorage: deviceTokenStorageAdapter,
};

const apiUrl = readApiUrl();

function App() {
  return <AppRoot adapters={adapters} apiUrl={apiUrl} />;
}

registerRootComponent(App);
