import { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { getFocus, type Viewport } from '../viewport';

const MIN_CELL_SIZE = 32;
const CELLS_PER_MAJOR_LINE = 4;

export interface BackdropProps {
  viewport: Viewport;
}

function listLineOffsets(origin: number, length: number, spacing: number) {
  const firstOffset = origin - Math.floor(origin / spacing) * spacing;
  return Array.from(
    { length: Math.ceil(length / spacing) },
    (_, index) => firstOffset + index * spacing,
  );
}

/** Returns the cell size that divides the world by a power of two, so lines persist on zoom. */
export function getCellSize(worldSize: number) {
  return worldSize / 2 ** Math.floor(Math.log2(worldSize / MIN_CELL_SIZE));
}

export function createGridPath(viewport: Viewport, spacing: number) {
  const { width, height, center, worldSize } = viewport;
  const focus = getFocus(viewport);
  const columns = listLineOffsets(focus.x - center.x * worldSize, width, spacing);
  const rows = listLineOffsets(focus.y - center.y * worldSize, height, spacing);
  return [...columns.map((x) => `M${x} 0V${height}`), ...rows.map((y) => `M0 ${y}H${width}`)].join(
    '',
  );
}

export function GridLines({ viewport }: BackdropProps) {
  const { colors } = useTheme();
  const cellSize = getCellSize(viewport.worldSize);
  return (
    <>
      <Path d={createGridPath(viewport, cellSize)} stroke={colors.muted} strokeOpacity={0.14} />
      <Path
        d={createGridPath(viewport, cellSize * CELLS_PER_MAJOR_LINE)}
        stroke={colors.muted}
        strokeOpacity={0.24}
      />
    </>
  );
}
