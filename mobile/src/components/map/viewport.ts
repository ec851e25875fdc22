/** Web Mercator geometry for the grid map. */

import type { MapCamera, MapInsets } from '@/adapters/map/types';
import { clamp, KM_PER_DEGREE, toRadians, type Coordinate } from '@/lib/geo';

/** How much wider than the camera's circle the visible area is. */
export const CAMERA_MARGIN_FACTOR = 1.3;

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

const MAX_LATITUDE = 85;
const MIN_WORLD_SIZE = 512;
const MAX_WORLD_SIZE = 2 ** 26;

export interface Point {
  x: number;
  y: number;
}

/** `center` is in world units: 0 to 1 from west to east and from north to south. */
export interface MapPosition {
  center: Point;
  /** The length of the equator on screen, in points. */
  worldSize: number;
}

export interface MapFrame {
  width: number;
  height: number;
  insets: MapInsets;
}

export type Viewport = MapPosition & MapFrame;

export function toWorldPoint({ lat, lng }: Coordinate): Point {
  const latRadians = toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

function fromWorldPoint({ x, y }: Point): Coordinate {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** Returns the shorter way from `fromX` to `toX`, which may cross the antimeridian. */
function getWrappedOffset(fromX: number, toX: number) {
  return toX - fromX - Math.round(toX - fromX);
}

/** Returns the screen point that shows `center`: the middle of the area between the insets. */
export function getFocus({ width, height, insets }: MapFrame): Point {
  return { x: width / 2, y: (insets.top + height - insets.bottom) / 2 };
}

export function projectCoordinate(viewport: Viewport, coordinate: Coordinate): Point {
  const { x, y } = toWorldPoint(coordinate);
  const focus = getFocus(viewport);
  return {
    x: focus.x + getWrappedOffset(viewport.center.x, x) * viewport.worldSize,
    y: focus.y + (y - viewport.center.y) * viewport.worldSize,
  };
}

export function unprojectPoint(viewport: Viewport, point: Point): Coordinate {
  const focus = getFocus(viewport);
  return fromWorldPoint({
    x: viewport.center.x + (point.x - focus.x) / viewport.worldSize,
    y: clamp(viewport.center.y + (point.y - focus.y) / viewport.worldSize, 0, 1),
  });
}

function getParallelLengthKm(lat: number) {
  return 360 * KM_PER_DEGREE * Math.cos(toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)));
}

export function getPointsPerKm({ worldSize }: MapPosition, lat: number) {
  return worldSize / getParallelLengthKm(lat);
}

export function fitCamera({ center, radiusKm }: MapCamera, frame: MapFrame): MapPosition {
  const visibleSide = Math.min(frame.width, frame.height - frame.insets.top - frame.insets.bottom);
  const pointsPerKm = visibleSide / (2 * radiusKm * CAMERA_MARGIN_FACTOR);
  return {
    center: toWorldPoint(center),
    worldSize: clamp(pointsPerKm * getParallelLengthKm(center.lat), MIN_WORLD_SIZE, MAX_WORLD_SIZE),
  };
}

/** Moves the map with a finger that moved by `offset` points. */
export function panPosition({ center, worldSize }: MapPosition, offset: Point): MapPosition {
  return {
    center: { x: center.x - offset.x / worldSize, y: clamp(center.y - offset.y / worldSize, 0, 1) },
    worldSize,
  };
}

export function zoomPosition({ center, worldSize }: MapPosition, factor: number): MapPosition {
  return { center, worldSize: clamp(worldSize * factor, MIN_WORLD_SIZE, MAX_WORLD_SIZE) };
}

/** Interpolates the visible span linearly, which keeps the destination on a straight path. */
export function interpolatePosition(from: MapPosition, to: MapPosition, progress: number) {
  return {
    center: {
      x: from.center.x + getWrappedOffset(from.center.x, to.center.x) * progress,
      y: from.center.y + (to.center.y - from.center.y) * progress,
    },
    worldSize: 1 / ((1 - progress) / from.worldSize + progress / to.worldSize),
  };
}

/** Returns the longest round distance (1, 2 or 5 times a power of ten) that fits `maxWidth`. */
export function getScale(position: MapPosition, maxWidth: number) {
  const pointsPerKm = getPointsPerKm(position, fromWorldPoint(position.center).lat);
  const maxDistanceKm = maxWidth / pointsPerKm;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceKm));
  const distanceKm = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistanceKm) ?? 1);
  return { distanceKm, width: distanceKm * pointsPerKm };
}
