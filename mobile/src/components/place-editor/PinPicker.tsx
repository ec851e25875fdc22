import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapCamera } from '@/adapters/map/types';
import {
  CitySearch,
  MapSurface,
  MyLocationButton,
  useInitialMapCenter,
  WORLD_CAMERA,
} from '@/components/map';
import { ActionBar, Button, IconButton, Text, ToastOutlet } from '@/components/ui';
import { useBlurCallback } from '@/hooks/use-blur-callback';
import type { Coordinate } from '@/lib/geo';
import { haptics, spacing } from '@/theme';

const STREET_RADIUS_KM = 0.3;
const CITY_RADIUS_KM = 3;

interface PickerProps {
  initialPin: Coordinate | null;
  onConfirm: (pin: Coordinate) => void;
  onClose: () => void;
}

function PickerContent({ initialPin, onConfirm, onClose }: PickerProps) {
  const { t } = useTranslation(['places', 'common']);
  const toolbarTop = useSafeAreaInsets().top + spacing.rowGap;
  const initialCenter = useInitialMapCenter({ enabled: initialPin === null });
  const [pin, setPin] = useState(initialPin);
  const [camera, setCamera] = useState<MapCamera | null>(
    initialPin && { center: initialPin, radiusKm: STREET_RADIUS_KM },
  );
  const shownCamera = camera ?? initialCenter?.camera ?? WORLD_CAMERA;
  useBlurCallback(onClose);

  function dropPin(coordinate: Coordinate) {
    haptics.select();
    setPin(coordinate);
    // Zooming in on the first pin invites the host to place it exactly.
    if (!pin && shownCamera !== WORLD_CAMERA)
      setCamera({ center: coordinate, radiusKm: STREET_RADIUS_KM });
  }

  function dropPinAtDevice(coordinate: Coordinate) {
    dropPin(coordinate);
    setCamera({ center: coordinate, radiusKm: STREET_RADIUS_KM });
  }

  return (
    <View className="flex-1 bg-map-land">
      <View className="flex-1">
        <MapSurface
          accessibilityLabel={t('pinPicker.map')}
          camera={shownCamera}
          insets={{ top: toolbarTop + spacing.touchTarget, bottom: 0 }}
          pin={pin}
          onPinChange={dropPin}
        />
        <View className="absolute inset-x-5 flex-row gap-3" style={{ top: toolbarTop }}>
          <IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />
          <CitySearch
            className="flex-1"
            onSelect={({ lat, lng }) =>
              setCamera({ center: { lat, lng }, radiusKm: CITY_RADIUS_KM })
            }
          />
        </View>
        <View className="absolute bottom-3 right-5">
          <MyLocationButton showLabel={pin === null} onLocate={dropPinAtDevice} />
        </View>
      </View>
      <ActionBar className="pt-5">
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {t('pinPicker.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t(pin ? 'pinPicker.pinHint' : 'pinPicker.noPinHint')}
          </Text>
        </View>
        <Button
          label={t('pinPicker.confirm')}
          disabled={pin === null}
          onPress={() => pin && onConfirm(pin)}
        />
      </ActionBar>
    </View>
  );
}

/** A full-screen map over the editor, since a map inside a scroll view fights it for gestures. */
export function PinPicker({ visible, ...props }: PickerProps & { visible: boolean }) {
  const { t } = useTranslation('places');
  return (
    <Modal
      visible={visible}
      aria-label={t('pinPicker.title')}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      {/* A modal is a separate native window, outside the app's gesture root and toasts. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <PickerContent {...props} />
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}
