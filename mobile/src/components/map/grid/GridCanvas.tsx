import type { ComponentType } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import type { Coordinate } from '@/lib/geo';
import { useTheme } from '@/theme';

import { getCircleStyle } from '../circle-style';
import { getPointsPerKm, projectCoordinate, type Viewport } from '../viewport';
import { GridLines, type BackdropProps } from './GridLines';

export interface BackdropOption {
  /** SVG content to draw under the circle, in place of the plain grid. */
  Backdrop?: ComponentType<BackdropProps>;
}

interface GridCanvasProps extends BackdropOption {
  viewport: Viewport;
  circleCenter?: Coordinate | null;
  radiusKm?: number;
}

export function GridCanvas({
  viewport,
  circleCenter,
  radiusKm,
  Backdrop = GridLines,
}: GridCanvasProps) {
  const { colors } = useTheme();
  const { width, height } = viewport;
  const circlePoint = circleCenter && projectCoordinate(viewport, circleCenter);
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.mapLand} />
      <Backdrop viewport={viewport} />
      {circlePoint && radiusKm !== undefined && (
        <Circle
          testID="map-circle"
          cx={circlePoint.x}
          cy={circlePoint.y}
          r={radiusKm * getPointsPerKm(viewport, circleCenter.lat)}
          {...getCircleStyle(colors)}
        />
      )}
    </Svg>
  );
}
