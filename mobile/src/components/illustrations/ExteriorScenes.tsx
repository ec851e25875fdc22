import type { PropsWithChildren } from 'react';
import { Path } from 'react-native-svg';

import {
  drawArch,
  drawCircle,
  drawCloud,
  drawCypress,
  drawGrid,
  drawPine,
  drawRectangle,
  drawRoof,
  GROUND_Y,
  pickCyclic,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './geometry';
import { LAMPLIGHT, LINEN, SHADE } from './palettes';
import { Sky, type SceneProps } from './Sky';
import { Townhouses } from './Townhouses';

const HILLS = 'M0 168Q70 128 150 152T400 138V240H0z';
const MOUNTAINS = 'M0 178 62 116l40 36 52-58 66 70 62-62 50 48 30-24 38 40v74H0z';
const NEAR_HILLS = 'M0 204Q110 172 220 196T400 184V240H0z';

const STREET_COLUMNS = [
  { x: 58, width: 54 },
  { x: 112, width: 56 },
  { x: 168, width: 66 },
  { x: 234, width: 52 },
  { x: 286, width: 58 },
];

function Landscape({
  palette,
  seed,
  horizon = HILLS,
  children,
}: PropsWithChildren<SceneProps & { horizon?: string }>) {
  const sunX = pickCyclic([322, 296, 340], seed);
  return (
    <>
      <Sky palette={palette} shape={drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT)} />
      <Path d={drawCircle(sunX, 108, 36)} fill={palette.sun} opacity={0.3} />
      <Path d={drawCircle(sunX, 108, 24)} fill={palette.sun} />
      <Path
        d={drawCloud(18, 122) + drawCloud(226, 58) + drawCloud(96, 48)}
        fill={LINEN}
        opacity={0.5}
      />
      <Path d={horizon} fill={palette.farHill} />
      <Path d={NEAR_HILLS} fill={palette.nearHill} />
      {children}
      <Path
        d={drawRectangle(0, GROUND_Y, SCENE_WIDTH, SCENE_HEIGHT - GROUND_Y)}
        fill={palette.ground}
      />
    </>
  );
}

export function ApartmentScene({ palette, seed }: SceneProps) {
  const houses = STREET_COLUMNS.map((column, index) => ({
    ...column,
    upperFloorCount: pickCyclic([3, 2, 3, 3, 1, 2, 2], seed + index),
  }));
  return (
    <Landscape palette={palette} seed={seed}>
      <Townhouses houses={houses} baseY={GROUND_Y} palette={palette} wallOffset={seed} />
      <Path d={drawCypress(18, 230, 44) + drawCypress(384, 230, 48)} fill={palette.foliageLight} />
      <Path d={drawCypress(38, 230, 66) + drawCypress(364, 230, 70)} fill={palette.foliage} />
    </Landscape>
  );
}

export function HouseScene({ palette, seed }: SceneProps) {
  const windows =
    drawGrid(3, 1, (column) => drawArch(148 + column * 32, 150, 16, 24)) +
    drawGrid(2, 1, (column) => drawArch(148 + column * 64, 190, 16, 24)) +
    drawGrid(2, 1, (column) => drawArch(254 + column * 26, 194, 16, 22)) +
    drawCircle(188, 126, 6);
  const shutters = drawGrid(3, 1, (column) =>
    [142, 165].map((x) => drawRectangle(x + column * 32, 156, 5, 18)).join(''),
  );
  const fence =
    drawGrid(7, 1, (column) => drawArch(62 + column * 10, 210, 5, 18)) +
    drawRectangle(58, 216, 76, 2.5);
  return (
    <Landscape palette={palette} seed={seed}>
      <Path d={drawRectangle(81, 186, 6, 42)} fill={palette.wood} />
      <Path
        d={drawCircle(84, 162, 26) + drawCircle(64, 180, 17) + drawCircle(104, 180, 17)}
        fill={palette.foliage}
      />
      <Path
        d={drawCircle(74, 158, 3) + drawCircle(96, 170, 3) + drawCircle(66, 182, 3)}
        fill={LAMPLIGHT}
      />
      <Path d={drawRectangle(240, 182, 68, 46)} fill={pickCyclic(palette.walls, seed + 1)} />
      <Path d={drawRoof(226, 182, 82, 18) + drawRectangle(214, 104, 11, 28)} fill={palette.roof} />
      <Path d="M134 228v-86l54-36 54 36v86z" fill={pickCyclic(palette.walls, seed)} />
      <Path d="m134 142 54-36 54 36v8l-54-36-54 36zM242 182h5v46h-5z" fill={SHADE} opacity={0.1} />
      <Path d="m124 144 64-44 64 44-4 6-60-41-60 41z" fill={palette.roof} />
      <Path d={windows} fill={palette.window} />
      <Path d={shutters} fill={palette.foliageLight} />
      <Path d={drawArch(177, 192, 22, 36)} fill={palette.wood} />
      <Path d={fence} fill={LINEN} />
      <Path d={drawCypress(332, 230, 78)} fill={palette.foliage} />
      <Path
        d={drawCypress(354, 230, 52) + drawCircle(240, 226, 10) + drawCircle(226, 229, 8)}
        fill={palette.foliageLight}
      />
    </Landscape>
  );
}

function drawPalmCrown(x: number, y: number): string {
  return [-1, 1]
    .map(
      (side) =>
        `M${x} ${y}q${side * 18} -16 ${side * 34} 2q${side * -18} -6 ${side * -34} -2` +
        `q${side * 22} -2 ${side * 26} 22q${side * -10} -16 ${side * -26} -22` +
        `q${side * 2} -22 ${side * 22} -22q${side * -14} 8 ${side * -22} 22z`,
    )
    .join('');
}

export function HotelScene({ palette, seed }: SceneProps) {
  const windows =
    drawGrid(3, 3, (column, row) => drawArch(172 + column * 22, 122 + row * 23, 12, 16)) +
    [108, 250]
      .map((x) =>
        drawGrid(3, 4, (column, row) => drawArch(x + column * 16, 143 + row * 21, 10, 14)),
      )
      .join('');
  const awningStripes = drawGrid(3, 1, (column) => drawRectangle(179 + column * 17, 194, 8, 10));
  return (
    <Landscape palette={palette} seed={seed}>
      <Path d={drawRectangle(98, 134, 204, 94)} fill={pickCyclic(palette.walls, seed + 1)} />
      <Path d={drawRoof(98, 134, 204, 13) + drawRoof(160, 112, 80, 14)} fill={palette.roof} />
      <Path d={drawRectangle(160, 112, 80, 116)} fill={pickCyclic(palette.walls, seed)} />
      <Path
        d="M160 112h80v4h-80zM240 134h62v4h-57v90h-5zM98 134h62v4H98z"
        fill={SHADE}
        opacity={0.1}
      />
      <Path d={windows} fill={palette.window} />
      <Path
        d={`${drawRectangle(187, 202, 26, 26)}M199 80h2v18h-2zM56 228q8-36 2-68h4q8 32 2 68zM344 228q-8-32-2-58h-4q-8 26-2 58z`}
        fill={palette.wood}
      />
      <Path d="M201 80l16 5-16 5zM174 194h52l5 10h-62z" fill={palette.fabric} />
      <Path d={awningStripes} fill={LINEN} />
      <Path d={drawPalmCrown(60, 160) + drawPalmCrown(340, 170)} fill={palette.foliage} />
      <Path d={drawCypress(174, 230, 22) + drawCypress(226, 230, 22)} fill={palette.foliageLight} />
    </Landscape>
  );
}

export function CabinScene({ palette, seed }: SceneProps) {
  return (
    <Landscape palette={palette} seed={seed} horizon={MOUNTAINS}>
      <Path
        d="m154 94 19 20-11-3-8 8-7-9-12 5zM282 102l18 17-11-2-7 7-6-8-11 3zM62 116l15 14-10-2-5 6-5-6-9 2z"
        fill={LINEN}
        opacity={0.8}
      />
      <Path
        d={drawPine(52, 228, 62) + drawPine(122, 228, 58) + drawPine(328, 228, 66)}
        fill={palette.foliageLight}
      />
      <Path d={drawRectangle(226, 136, 11, 40)} fill={palette.ground} />
      <Path d={drawCircle(233, 127, 4) + drawCircle(240, 117, 5.5)} fill={LINEN} opacity={0.6} />
      <Path d="M136 222 200 104l64 118z" fill={palette.roof} />
      <Path d="m149 222 51-96 51 96zM128 221h144v7H128z" fill={palette.wood} />
      <Path
        d="M198 146v28h-15zM202 146v28h15zM190 186h20v35h-20zM184 186v24h-19l12-24zM216 186v24h19l-12-24z"
        fill={LAMPLIGHT}
      />
      <Path
        d={drawPine(86, 230, 96) + drawPine(296, 230, 90) + drawPine(368, 230, 80)}
        fill={palette.foliage}
      />
    </Landscape>
  );
}
