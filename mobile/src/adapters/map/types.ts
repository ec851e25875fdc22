import type { ComponentType } from 'react';

import type { Coordinate, GeoCircle } from '@/lib/geo';

/** The circle to fit in the part of the map that the insets leave visible. */
export type MapCamera = GeoCircle;

/** Points at the top and bottom edges that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapPriceTag {
  id: string;
  coordinate: Coordinate;
  label: string;
  accessibilityLabel: string;
}

export interface InteractiveMapProps {
  /** The map moves whenever this object's identity changes. The user pans freely in between. */
  camera: MapCamera;
  insets: MapInsets;
  accessibilityLabel: string;
  pin?: Coordinate | null;
  /** Draws a circle around `pin`. */
  radiusKm?: number;
  /** Called after a tap on the map or a drag of the pin. Without it the pin is fixed. */
  onPinChange?: (coordinate: Coordinate) => void;
  priceTags?: MapPriceTag[];
  selectedTagId?: string | null;
  onTagPress?: (id: string) => void;
}

export interface StaticMapProps {
  camera: MapCamera;
  /** Draws a circle around the camera's centre. */
  radiusKm?: number;
}

export interface TileEventProps {
  onTilesLoaded: () => void;
}

/** A map with tiles. Both components fill their parent. */
export interface MapAdapter {
  InteractiveMap: ComponentType<InteractiveMapProps & TileEventProps>;
  StaticMap: ComponentType<StaticMapProps & TileEventProps>;
}
