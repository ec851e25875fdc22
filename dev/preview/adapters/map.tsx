import { useEffect } from 'react';

import type {
  InteractiveMapProps,
  MapAdapter,
  StaticMapProps,
  TileEventProps,
} from '@/adapters/map/types';
import { GridMap } from '@/components/map/grid/GridMap';
import { StaticGridMap } from '@/components/map/grid/StaticGridMap';

import { DrawnBackdrop } from './map-backdrop/DrawnBackdrop';

function InteractiveMap({ onTilesLoaded, ...props }: InteractiveMapProps & TileEventProps) {
  useEffect(onTilesLoaded, [onTilesLoaded]);
  return <GridMap {...props} Backdrop={DrawnBackdrop} />;
}

function StaticMap({ onTilesLoaded, ...props }: StaticMapProps & TileEventProps) {
  useEffect(onTilesLoaded, [onTilesLoaded]);
  return <StaticGridMap {...props} Backdrop={DrawnBackdrop} />;
}

/** The app's grid map, with a drawing in place of Google's tiles. */
export const previewMapAdapter: MapAdapter = { InteractiveMap, StaticMap };
