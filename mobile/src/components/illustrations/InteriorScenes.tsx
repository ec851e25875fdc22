import type { PropsWithChildren } from 'react';
import { Path, Rect } from 'react-native-svg';

import {
  drawArch,
  drawCircle,
  drawGrid,
  drawRectangle,
  pickCyclic,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './geometry';
import { LAMPLIGHT, LINEN, SHADE } from './palettes';
import { Sky, type SceneProps } from './Sky';

const FLOOR_Y = 216;
const BUNK_LEVELS = [132, 194];

/** The walls, the floor, a window on the right and a plant on the left. */
function Room({ palette, children }: PropsWithChildren<SceneProps>) {
  return (
    <>
      <Path d={drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT)} fill={palette.interiorWall} />
      <Path d={drawRectangle(0, 182, SCENE_WIDTH, 34)} fill={SHADE} opacity={0.05} />
      <Path d={drawRectangle(0, FLOOR_Y, SCENE_WIDTH, 24)} fill={palette.nearHill} />
      <Path d={drawArch(288, 86, 80, 98) + drawRectangle(282, 180, 92, 6)} fill={LINEN} />
      <Sky palette={palette} shape={drawArch(293, 91, 70, 89)} />
      <Path d={drawCircle(344, 124, 10)} fill={palette.sun} />
      <Path d="M293 156q22-16 42-6t28-2v32h-70z" fill={palette.farHill} />
      <Path d="M299 180v-16h20v16zM335 180v-21h22v21z" fill={palette.walls[0]} />
      <Path d="m296 164 6-7h14l6 7zM332 159l6-7h16l6 7z" fill={palette.roof} />
      <Path d="M326.5 90h3v90h-3zM293 138h70v3h-70z" fill={LINEN} />
      <Path
        d="M42 198q-26-14-24-44 22 14 24 44zM44 198q24-12 26-40-24 10-26 40z"
        fill={palette.foliageLight}
      />
      <Path d="M43 198q-18-34 0-66 18 32 0 66z" fill={palette.foliage} />
      <Path d="M29 196h28l-4 26H33z" fill={palette.roof} />
      {children}
    </>
  );
}

export function PrivateRoomScene({ palette, seed }: SceneProps) {
  return (
    <Room palette={palette} seed={seed}>
      <Path d={drawRectangle(168, 92, 56, 38)} fill={LINEN} />
      <Path d={drawRectangle(172, 96, 48, 30)} fill={pickCyclic(palette.walls, 1 + (seed % 3))} />
      <Path d="m172 126 14-18 10 11 8-7 16 14z" fill={palette.foliage} />
      <Path d={drawCircle(104, 160, 26)} fill={LAMPLIGHT} opacity={0.35} />
      <Path d="M96 148h16l6 20H90z" fill={LAMPLIGHT} />
      <Rect x={112} y={222} width={168} height={10} rx={5} fill={LINEN} opacity={0.45} />
      <Rect x={134} y={142} width={124} height={60} rx={14} fill={palette.wood} />
      <Path
        d="M102 168h4v20h-4zM87 187h34v22h-3v12h-4v-12H94v12h-4v-12h-3zM134 212h7v15h-7zM251 212h7v15h-7z"
        fill={palette.wood}
      />
      <Rect x={145} y={160} width={48} height={24} rx={9} fill={LINEN} />
      <Rect x={199} y={160} width={48} height={24} rx={9} fill={LINEN} />
      <Rect x={182} y={167} width={28} height={17} rx={6} fill={palette.walls[1]} />
      <Rect x={126} y={180} width={140} height={38} rx={10} fill={palette.fabric} />
      <Path d="M126 193v-3a10 10 0 0 1 10-10h120a10 10 0 0 1 10 10v3z" fill={LINEN} />
      <Path d="M126 204h140v2H126zM126 209h140v2H126z" fill={LINEN} opacity={0.35} />
    </Room>
  );
}

export function SharedRoomScene({ palette, seed }: SceneProps) {
  const frame =
    drawArch(104, 104, 7, 122) +
    drawArch(255, 104, 7, 122) +
    BUNK_LEVELS.map((y) => drawRectangle(104, y + 12, 158, 7)).join('');
  const ladder =
    drawArch(216, 122, 4, 104) +
    drawArch(240, 122, 4, 104) +
    drawGrid(1, 4, (_, row) => drawRectangle(216, 158 + row * 15, 28, 3));
  return (
    <Room palette={palette} seed={seed}>
      <Path
        d={BUNK_LEVELS.map(
          (y) => `${drawRectangle(111, y, 144, 12)}M116 ${y}v-4a7 7 0 0 1 7-7h18a7 7 0 0 1 7 7v4z`,
        ).join('')}
        fill={LINEN}
      />
      {BUNK_LEVELS.map((y, index) => (
        <Path
          key={y}
          d={`M154 ${y + 12}v-12a6 6 0 0 1 6-6h95v18z`}
          fill={index === seed % 2 ? palette.fabric : palette.walls[1]}
        />
      ))}
      <Path d={frame + ladder} fill={palette.wood} />
      <Path d={drawArch(72, 192, 26, 33)} fill={palette.fabric} />
      <Rect x={77} y={208} width={16} height={12} rx={3} fill={LINEN} opacity={0.6} />
    </Room>
  );
}
