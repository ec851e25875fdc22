import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapCamera, MapInsets } from '@/adapters/map/types';
import { MapSurface, MyLocationButton, useInitialMapCenter, WORLD_CAMERA } from '@/components/map';
import type { Coordinate } from '@/lib/geo';
import { updateRequestDraft, useRequestDraft } from '@/stores/request-draft';
import { haptics, spacing } from '@/theme';

import { getCameraRadiusKm } from './radius-scale';

function dropPin(pin: Coordinate) {
  haptics.select();
  updateRequestDraft({ pin });
}

function frameCircle(center: Coordinate, radiusKm: number): MapCamera {
  return { center, radiusKm: getCameraRadiusKm(radiusKm) };
}

/** Returns the camera for a draft without a pin, and drops the pin if the device is located. */
function useStartCamera() {
  const [startsWithoutPin] = useState(() => useRequestDraft.getState().pin === null);
  const initialCenter = useInitialMapCenter({ enabled: startsWithoutPin });

  useEffect(() => {
    // The user may have dropped a pin while the device was being located.
    if (initialCenter?.source === 'device' && useRequestDraft.getState().pin === null) {
      updateRequestDraft({ pin: initialCenter.camera.center });
    }
  }, [initialCenter]);

  return initialCenter?.camera ?? WORLD_CAMERA;
}

export function RequestMap({ insets }: { insets: MapInsets }) {
  const { t } = useTranslation('requestForm');
  const pin = useRequestDraft((draft) => draft.pin);
  const radiusKm = useRequestDraft((draft) => draft.radiusKm);
  const startCamera = useStartCamera();
  const pinCamera = useMemo(() => pin && frameCircle(pin, radiusKm), [pin, radiusKm]);

  return (
    <>
      <MapSurface
        className="absolute inset-0"
        accessibilityLabel={t('map.label')}
        camera={pinCamera ?? startCamera}
        insets={insets}
        pin={pin}
        radiusKm={radiusKm}
        onPinChange={dropPin}
      />
      <View className="absolute right-5" style={{ bottom: insets.bottom + spacing.rowGap }}>
        <MyLocationButton showLabel={pin === null} onLocate={dropPin} />
      </View>
    </>
  );
}
