import { G, Path, Rect } from 'react-native-svg';

import { createGridPath, getCellSize, type BackdropProps } from '@/components/map/grid/GridLines';
import { getFocus, NO_INSETS, toWorldPoint } from '@/components/map/viewport';
import type { Point, Viewport } from '@/components/map/viewport';
import type { Coordinate } from '@/lib/geo';
import { useTheme } from '@/theme';

import { LAND_OUTLINES, WATER_OUTLINES } from './outlines';

const MIN_STREET_WORLD_SIZE = 2 ** 14;
const STREET_ANGLE_DEGREES = 9;
const PARK_CORNER_COUNT = 7;
const PARK_PROBABILITY = 0.4;

function toScreenPoint(viewport: Viewport, worldPoint: Point): Point {
  const focus = getFocus(viewport);
  return {
    x: focus.x + (worldPoint.x - viewport.center.x) * viewport.worldSize,
    y: focus.y + (worldPoint.y - viewport.center.y) * viewport.worldSize,
  };
}

/** Returns a closed path whose corners are cut by `rounding`, from 0 to 0.5 of each side. */
function createRoundedPath(corners: Point[], rounding: number) {
  const segments = corners.map((corner, index) => {
    const [entry, exit] = [corners.at(index - 1), corners[(index + 1) % corners.length]].map(
      (neighbor = corner) =>
        `${corner.x + (neighbor.x - corner.x) * rounding} ${corner.y + (neighbor.y - corner.y) * rounding}`,
    );
    return `${index === 0 ? 'M' : 'L'}${entry}Q${corner.x} ${corner.y} ${exit}`;
  });
  return `${segments.join('')}Z`;
}

function createOutlinePath(viewport: Viewport, outlines: Coordinate[][]) {
  return outlines
    .map((outline) => outline.map((corner) => toScreenPoint(viewport, toWorldPoint(corner))))
    .map((corners) => createRoundedPath(corners, 0.3))
    .join('');
}

/** Returns a number in [0, 1) that depends only on the arguments. */
function hashCell(column: number, row: number, salt: number) {
  const noise = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43758.5453;
  return noise - Math.floor(noise);
}

function listParkCorners(column: number, row: number, cellSize: number): Point[] {
  return Array.from({ length: PARK_CORNER_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / PARK_CORNER_COUNT;
    const radius = 0.12 + 0.2 * hashCell(column, row, index + 3);
    return {
      x: (column + hashCell(column, row, 1) + radius * Math.cos(angle)) * cellSize,
      y: (row + hashCell(column, row, 2) + radius * Math.sin(angle)) * cellSize,
    };
  });
}

function createParksPath(viewport: Viewport) {
  const { center, worldSize, width, height } = viewport;
  const cellPoints = getCellSize(worldSize) * 4;
  const cellSize = cellPoints / worldSize;
  const cellRange = Math.ceil(Math.max(width, height) / cellPoints);
  const [centerColumn, centerRow] = [
    Math.floor(center.x / cellSize),
    Math.floor(center.y / cellSize),
  ];
  let path = '';
  for (let column = centerColumn - cellRange; column <= centerColumn + cellRange; column += 1) {
    for (let row = centerRow - cellRange; row <= centerRow + cellRange; row += 1) {
      if (hashCell(column, row, 0) < PARK_PROBABILITY) {
        const corners = listParkCorners(column, row, cellSize);
        path += createRoundedPath(
          corners.map((corner) => toScreenPoint(viewport, corner)),
          0.5,
        );
      }
    }
  }
  return path;
}

/** The plain grid in a rotated frame, on a square that covers the screen at any angle. */
function Streets({ viewport }: BackdropProps) {
  const { colors } = useTheme();
  const angle = (STREET_ANGLE_DEGREES * Math.PI) / 180;
  const { x, y } = viewport.center;
  const side = 2 * Math.max(viewport.width, viewport.height);
  const focus = getFocus(viewport);
  const rotatedViewport = {
    center: {
      x: x * Math.cos(angle) + y * Math.sin(angle),
      y: y * Math.cos(angle) - x * Math.sin(angle),
    },
    worldSize: viewport.worldSize,
    width: side,
    height: side,
    insets: NO_INSETS,
  };
  const blockSize = getCellSize(viewport.worldSize) / (viewport.height < 240 ? 2 : 1);
  return (
    <G
      stroke={colors.mapRoad}
      transform={`translate(${focus.x} ${focus.y}) rotate(${STREET_ANGLE_DEGREES}) translate(${-side / 2} ${-side / 2})`}
    >
      <Path d={createGridPath(rotatedViewport, blockSize)} strokeWidth={1.25} />
      <Path d={createGridPath(rotatedViewport, blockSize * 4)} strokeWidth={3.5} />
    </G>
  );
}

/** Continents when zoomed out, otherwise an invented city. Both pan and zoom with the map. */
export function DrawnBackdrop({ viewport }: BackdropProps) {
  const { colors } = useTheme();
  if (viewport.worldSize < MIN_STREET_WORLD_SIZE) {
    return (
      <>
        <Rect width={viewport.width} height={viewport.height} fill={colors.mapWater} />
        <Path d={createOutlinePath(viewport, LAND_OUTLINES)} fill={colors.mapLand} />
      </>
    );
  }
  return (
    <>
      <Path d={createParksPath(viewport)} fill={colors.mapPark} />
      <Streets viewport={viewport} />
      <Path d={createOutlinePath(viewport, WATER_OUTLINES)} fill={colors.mapWater} />
    </>
  );
}
