import { Path } from 'react-native-svg';

import { drawArch, drawGrid, drawRectangle, drawRoof, pickCyclic } from './geometry';
import { SHADE, type ScenePalette } from './palettes';

const FLOOR_HEIGHT = 26;
const GROUND_FLOOR_HEIGHT = 34;
const WINDOW_WIDTH = 10;

interface Townhouse {
  x: number;
  width: number;
  upperFloorCount: number;
}

interface TownhousesProps {
  houses: readonly Townhouse[];
  baseY: number;
  palette: ScenePalette;
  wallOffset: number;
}

/** A row of houses, drawn as one path for each wall and one for each kind of detail. */
export function Townhouses({ houses, baseY, palette, wallOffset }: TownhousesProps) {
  const shapes = houses.map(({ x, width, upperFloorCount }, index) => {
    const height = GROUND_FLOOR_HEIGHT + upperFloorCount * FLOOR_HEIGHT;
    const top = baseY - height;
    const columnCount = width >= 62 ? 3 : 2;
    const pitch = (width - 8) / columnCount;
    const getWindowX = (column: number) => x + 4 + pitch * (column + 0.5) - WINDOW_WIDTH / 2;
    const getWindowY = (row: number) => top + 10 + row * FLOOR_HEIGHT;
    const chimney = index % 2 === 0 ? drawRectangle(x + width - 20, top - 20, 6, 10) : '';
    return {
      wall: drawRectangle(x, top, width, height),
      roof: drawRoof(x, top, width, 13) + chimney,
      shade: drawRectangle(x, top, width, 4) + drawRectangle(x + width - 3, top + 4, 3, height - 4),
      windows: drawGrid(columnCount, upperFloorCount, (column, row) =>
        drawArch(getWindowX(column), getWindowY(row), WINDOW_WIDTH, 16),
      ),
      woodwork:
        drawArch(x + width / 2 - 7, baseY - 22, 14, 22) +
        drawGrid(columnCount, upperFloorCount, (column, row) =>
          drawRectangle(getWindowX(column) - 2, getWindowY(row) + 16, WINDOW_WIDTH + 4, 1.6),
        ),
    };
  });
  const joinShapes = (part: keyof (typeof shapes)[number]) =>
    shapes.map((shape) => shape[part]).join('');

  return (
    <>
      {shapes.map(({ wall }, index) => (
        <Path key={index} d={wall} fill={pickCyclic(palette.walls, wallOffset + index)} />
      ))}
      <Path d={joinShapes('shade')} fill={SHADE} opacity={0.1} />
      <Path d={joinShapes('roof')} fill={palette.roof} />
      <Path d={joinShapes('windows')} fill={palette.window} />
      <Path d={joinShapes('woodwork')} fill={palette.wood} />
    </>
  );
}
