import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { Coordinate } from '@/lib/geo';

import { StaticGridMap } from './grid/StaticGridMap';
import { MapPin, PIN_HEIGHT, PIN_TIP_RATIO } from './MapPin';
import { useTileStatus } from './use-tile-status';

const STREET_LEVEL_RADIUS_KM = 0.25;
const MAX_PIN_SCALE = 0.7;
const MAX_PIN_HEIGHT_RATIO = 0.45;

interface MapThumbnailProps {
  center: Coordinate;
  /** Draws a circle and fits it. Without it the map shows the streets around `center`. */
  radiusKm?: number;
  showPin?: boolean;
  /** Without it the thumbnail is decorative and hidden from screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

/** A static map. It takes no touches: in lite mode a tap would open the Google Maps app. */
export function MapThumbnail({
  center,
  radiusKm,
  showPin = true,
  accessibilityLabel,
  className = 'h-36',
}: MapThumbnailProps) {
  const { StaticMap } = useAdapters().map;
  const tiles = useTileStatus();
  const [height, setHeight] = useState(0);
  const camera = { center, radiusKm: radiusKm ?? STREET_LEVEL_RADIUS_KM };
  const pinScale = Math.min(MAX_PIN_SCALE, (height * MAX_PIN_HEIGHT_RATIO) / PIN_HEIGHT);

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      role="img"
      accessibilityLabel={accessibilityLabel}
      className={`pointer-events-none items-center overflow-hidden bg-map-land ${className}`}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {tiles.hasFailed ? (
        <StaticGridMap camera={camera} radiusKm={radiusKm} />
      ) : (
        <StaticMap camera={camera} radiusKm={radiusKm} onTilesLoaded={tiles.markLoaded} />
      )}
      {showPin && height > 0 && (
        <View
          className="absolute"
          style={{ top: height / 2 - PIN_HEIGHT * PIN_TIP_RATIO * pinScale }}
        >
          <MapPin scale={pinScale} />
        </View>
      )}
    </View>
  );
}
