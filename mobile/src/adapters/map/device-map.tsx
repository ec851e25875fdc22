import { isRunningInExpoGo } from 'expo';
import { Fragment, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapPressEvent, PoiClickEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getCircleStyle } from '@/components/map/circle-style';
import { MapPin, PIN_HEIGHT, PIN_TIP_RATIO } from '@/components/map/MapPin';
import { PriceTag } from '@/components/map/PriceTag';
import type { Coordinate, GeoCircle } from '@/lib/geo';
import { motion, useTheme } from '@/theme';

import { createGoogleMapStyle } from './google-map-style';
import { fromLatLng, toLatLng, toRegion } from './region';
import type {
  InteractiveMapProps,
  MapAdapter,
  MapPriceTag,
  StaticMapProps,
  TileEventProps,
} from './types';

/** Expo Go on iOS has no Google provider, so it shows Apple's map, which has no tile event. */
function hasGoogleProvider() {
  return Platform.OS === 'android' || !isRunningInExpoGo();
}

function useCommonMapProps() {
  const { colors, scheme } = useTheme();
  return {
    provider: hasGoogleProvider() ? PROVIDER_GOOGLE : PROVIDER_DEFAULT,
    style: StyleSheet.absoluteFill,
    customMapStyle: createGoogleMapStyle(colors),
    userInterfaceStyle: scheme,
    pitchEnabled: false,
    rotateEnabled: false,
    toolbarEnabled: false,
  } as const;
}

function RadiusCircle({ center, radiusKm }: GeoCircle) {
  const { fill, stroke, strokeWidth } = getCircleStyle(useTheme().colors);
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusKm * 1000}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={strokeWidth}
    />
  );
}

type PinMarkerProps = Pick<InteractiveMapProps, 'radiusKm' | 'onPinChange'> & { pin: Coordinate };

function PinMarker({ pin, radiusKm, onPinChange }: PinMarkerProps) {
  // The native marker follows the finger by itself; only the circle needs this position.
  const [dragCoordinate, setDragCoordinate] = useState<Coordinate | null>(null);
  return (
    <>
      {radiusKm !== undefined && (
        <RadiusCircle center={dragCoordinate ?? pin} radiusKm={radiusKm} />
      )}
      <Marker
        coordinate={toLatLng(pin)}
        anchor={{ x: 0.5, y: PIN_TIP_RATIO }}
        centerOffset={{ x: 0, y: (0.5 - PIN_TIP_RATIO) * PIN_HEIGHT }}
        draggable={onPinChange !== undefined}
        stopPropagation
        onDrag={(event) => setDragCoordinate(fromLatLng(event.nativeEvent.coordinate))}
        onDragEnd={(event) => {
          setDragCoordinate(null);
          onPinChange?.(fromLatLng(event.nativeEvent.coordinate));
        }}
      >
        <MapPin />
      </Marker>
    </>
  );
}

type PriceMarkersProps = Pick<InteractiveMapProps, 'selectedTagId' | 'onTagPress'> & {
  priceTags: MapPriceTag[];
};

/**
 * On Android, a map child inserted between others overwrites its neighbour's record, and that
 * marker can never be removed. So changed tags remount as a group, and the selection is appended.
 */
function PriceMarkers({ priceTags, selectedTagId, onTagPress }: PriceMarkersProps) {
  const selectedTag = priceTags.find((tag) => tag.id === selectedTagId);

  function renderMarker(tag: MapPriceTag, isSelected: boolean) {
    return (
      <Marker
        key={tag.id}
        coordinate={toLatLng(tag.coordinate)}
        anchor={{ x: 0.5, y: 0.5 }}
        zIndex={isSelected ? 2 : 1}
        accessibilityLabel={tag.accessibilityLabel}
        stopPropagation
        onPress={() => onTagPress?.(tag.id)}
      >
        <PriceTag label={tag.label} isSelected={isSelected} />
      </Marker>
    );
  }

  return (
    <Fragment key={priceTags.map((tag) => tag.id + tag.label).join()}>
      {priceTags.map((tag) => renderMarker(tag, false))}
      {selectedTag && renderMarker(selectedTag, true)}
    </Fragment>
  );
}

function InteractiveMap({
  camera,
  insets,
  accessibilityLabel,
  pin,
  radiusKm,
  onPinChange,
  priceTags = [],
  selectedTagId,
  onTagPress,
  onTilesLoaded,
}: InteractiveMapProps & TileEventProps) {
  const commonProps = useCommonMapProps();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(camera));
  // Android drops camera commands before the map is ready, and throws on them before layout.
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const canMoveCamera = isReady && hasLayout;

  useEffect(() => {
    if (canMoveCamera) {
      mapRef.current?.animateToRegion(toRegion(camera), isMotionReduced ? 0 : motion.slow.duration);
    }
  }, [camera, canMoveCamera, isMotionReduced, insets.top, insets.bottom]);

  function handleReady() {
    setIsReady(true);
    if (!hasGoogleProvider()) onTilesLoaded();
  }

  function dropPin(event: MapPressEvent | PoiClickEvent) {
    onPinChange?.(fromLatLng(event.nativeEvent.coordinate));
  }

  function handlePress(event: MapPressEvent) {
    if (event.nativeEvent.action !== 'marker-press') dropPin(event);
  }

  return (
    <MapView
      {...commonProps}
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      initialRegion={initialRegion}
      mapPadding={canMoveCamera ? { ...insets, left: 0, right: 0 } : undefined}
      moveOnMarkerPress={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={handleReady}
      onMapLoaded={onTilesLoaded}
      onPress={handlePress}
      // A tap on a landmark's label fires this event instead of `onPress`.
      onPoiClick={dropPin}
    >
      {pin && <PinMarker pin={pin} radiusKm={radiusKm} onPinChange={onPinChange} />}
      <PriceMarkers priceTags={priceTags} selectedTagId={selectedTagId} onTagPress={onTagPress} />
    </MapView>
  );
}

function StaticMap({ camera, radiusKm, onTilesLoaded }: StaticMapProps & TileEventProps) {
  const commonProps = useCommonMapProps();
  return (
    <MapView
      {...commonProps}
      liteMode
      region={toRegion(camera)}
      scrollEnabled={false}
      zoomEnabled={false}
      onMapReady={hasGoogleProvider() ? undefined : onTilesLoaded}
      onMapLoaded={onTilesLoaded}
    >
      {radiusKm !== undefined && <RadiusCircle center={camera.center} radiusKm={radiusKm} />}
    </MapView>
  );
}

export const deviceMapAdapter: MapAdapter = { InteractiveMap, StaticMap };
