import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import type { Adapters } from '@/adapters/types';
import { AppRoot } from '@/AppRoot';

import { previewLocationAdapter } from './adapters/location';
import { previewMapAdapter } from './adapters/map';
import { previewPhotoPickerAdapter } from './adapters/photo-picker';
import { previewPushAdapter } from './adapters/push';
import { previewTokenStorageAdapter } from './adapters/token-storage';
import { API_URL_STORAGE_KEY } from './storage-keys';

const adapters: Adapters = {
  location: previewLocationAdapter,
  map: previewMapAdapter,
  photoPicker: previewPhotoPickerAdapter,
  push: previewPushAdapter,
  tokenStorage: previewTokenStorageAdapter,
};

const apiUrl =
  localStorage.getItem(API_URL_STORAGE_KEY) ??
  `http://${window.location.hostname}:${Constants.expoConfig?.extra?.apiPort}`;

function Preview() {
  return <AppRoot adapters={adapters} apiUrl={apiUrl} />;
}

registerRootComponent(Preview);
