import { useEffect } from 'react';
import { View } from 'react-native';

import type { InteractiveMapProps, StaticMapProps, TileEventProps } from '@/adapters/map/types';
import type { TokenStorageAdapter } from '@/adapters/token-storage/types';
import type { Adapters } from '@/adapters/types';

export function createTokenStorage(initialToken: string | null = null): TokenStorageAdapter {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** Exposes its props, so that a test can read them and fire events such as "pinChange". */
function FakeMap(props: (InteractiveMapProps | StaticMapProps) & TileEventProps) {
  const { onTilesLoaded } = props;
  useEffect(() => onTilesLoaded(), [onTilesLoaded]);
  return <View testID="map" {...props} />;
}

/** Returns fakes of a phone in Lisbon that has granted location and not been asked about push. */
export function createAdapters(): Adapters {
  return {
    location: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getCoordinate: jest.fn(async () => ({ lat: 38.7139, lng: -9.1394 })),
      openSettings: jest.fn(async () => {}),
    },
    map: { InteractiveMap: FakeMap, StaticMap: FakeMap },
    photoPicker: { pickPhotos: jest.fn(async () => []) },
    push: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getRegistration: jest.fn(async () => null),
      openSettings: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
      subscribeToForegroundMessages: jest.fn(() => () => {}),
      setBadgeCount: jest.fn(async () => {}),
      clearDelivered: jest.fn(async () => {}),
    },
    tokenStorage: createTokenStorage(),
  };
}
