import { colorsByScheme } from '@/theme';

import {
  drawArch,
  drawCircle,
  drawCypress,
  drawGrid,
  drawPin,
  drawRectangle,
  drawRoof,
  drawRoundedRectangle,
  drawStar,
} from './geometry';
import { LAMPLIGHT, LINEN, sunsetPalette } from './palettes';

/** A fill colour and the path that it fills. Later layers are drawn on top. */
type Layer = readonly [fill: string, path: string];

const { roof, window: slate, wood, foliage, foliageLight, walls } = sunsetPalette;
const [, yellow, coral, peach, teal] = walls;
const orange = colorsByScheme.light.primary;

function createHouseLayers(x: number, width: number, height: number, wall: string): Layer[] {
  const top = 138 - height;
  const rowCount = Math.floor((height - 24) / 18);
  const windows = drawGrid(2, rowCount, (column, row) =>
    drawArch(x + (width * (1 + column * 2)) / 4 - 4, top + 7 + row * 18, 8, 12),
  );
  return [
    [wall, drawRectangle(x, top, width, height)],
    [roof, drawRoof(x, top, width, 11)],
    [slate, windows],
    [wood, drawArch(x + width / 2 - 6, 121, 12, 17)],
  ];
}

function createPinLayers(x: number, y: number, radius: number): Layer[] {
  return [
    [orange, drawPin(x, y, radius)],
    [LINEN, drawCircle(x, y, radius * 0.4)],
  ];
}

const TOWN: Layer[] = [
  ...createHouseLayers(44, 38, 44, yellow),
  ...createHouseLayers(120, 38, 48, teal),
  ...createHouseLayers(80, 40, 62, coral),
  [foliage, drawCypress(32, 139, 34) + drawCypress(170, 139, 40)],
];

const FOLDED_MAP: Layer[] = [
  [teal, 'M40 72l40-10v66l-40 10zM120 72l40-10v66l-40 10z'],
  [LINEN, 'M80 62l40 10v66l-40-10z'],
  [yellow, 'M40 112l40-22 40 16 40-20v7l-40 20-40-16-40 22z'],
];

export const SPOT_LAYERS = {
  requests: [...FOLDED_MAP, ...createPinLayers(100, 50, 24)],
  waiting: [
    ...TOWN,
    ...createPinLayers(100, 30, 16),
    [
      coral,
      'M74 14q-12 16 0 32l3-2q-10-14 0-28zM62 8q-17 22 0 44l3-2q-15-20 0-40zM126 14q12 16 0 32l-3-2q10-14 0-28zM138 8q17 22 0 44l-3-2q15-20 0-40z',
    ],
  ],
  places: [...TOWN, [LAMPLIGHT, drawCircle(132, 48, 14)]],
  trips: [
    [slate, `M76 60V30h32v30h-5V35H81v25z${drawCircle(72, 134, 5)}${drawCircle(112, 134, 5)}`],
    [orange, drawRoundedRectangle(58, 56, 68, 76, 12)],
    [roof, drawRectangle(73, 56, 5, 76) + drawRectangle(106, 56, 5, 76)],
    [LINEN, drawCircle(92, 82, 9)],
    [wood, 'M126 102V90h24v12h-4v-8h-16v8z'],
    [yellow, drawRoundedRectangle(114, 100, 48, 38, 8)],
    [wood, drawRectangle(114, 114, 48, 3) + drawRectangle(134, 111, 8, 9)],
    [foliage, drawCypress(42, 139, 44)],
  ],
  inbox: [
    [roof, 'M48 76l52-40 52 40v56H48z'],
    [LINEN, drawRoundedRectangle(62, 40, 76, 76, 6)],
    ...createPinLayers(100, 62, 11),
    [coral, 'M48 76l52 34 52-34v54a8 8 0 0 1-8 8H56a8 8 0 0 1-8-8z'],
    [peach, 'M50 135l50-35 50 35a8 8 0 0 1-6 3H56a8 8 0 0 1-6-3z'],
  ],
  messages: [
    [teal, `${drawRoundedRectangle(80, 76, 84, 46, 16)}M152 134l-18-14h18z`],
    [LINEN, drawGrid(3, 1, (column) => drawCircle(106 + column * 16, 103, 4))],
    [orange, `${drawRoundedRectangle(36, 34, 96, 54, 18)}M50 102V84h22z`],
    [LINEN, drawRoundedRectangle(52, 50, 64, 7, 3.5) + drawRoundedRectangle(52, 65, 40, 7, 3.5)],
  ],
  activity: [
    [wood, drawCircle(100, 122, 12) + drawCircle(100, 34, 7)],
    [yellow, 'M66 72a34 34 0 0 1 68 0q0 28 12 38H54q12-10 12-38z'],
    [LAMPLIGHT, 'M76 72q0-18 16-24-10 12-10 26t-6 28h-5q5-12 5-30z'],
    [orange, drawRoundedRectangle(50, 108, 100, 11, 5.5)],
    [foliageLight, drawCircle(134, 48, 14)],
    [LINEN, 'M126 48l3-3 3 4 7-8 3 3-10 11z'],
  ],
  reviews: [
    [teal, `${drawRoundedRectangle(36, 42, 128, 72, 18)}M62 132v-20h24z`],
    [LINEN, drawStar(60, 80, 14) + drawStar(140, 80, 14)],
    [orange, drawStar(100, 77, 25)],
  ],
  search: [
    ...FOLDED_MAP,
    [wood, 'M122 88l8-8 32 32a5.6 5.6 0 0 1-8 8z'],
    [orange, drawCircle(104, 62, 33)],
    [peach, drawCircle(104, 62, 25)],
    [LINEN, 'M86 62a18 18 0 0 1 18-18v5a13 13 0 0 0-13 13z'],
  ],
  offline: [
    [LAMPLIGHT, drawCircle(132, 54, 20)],
    [teal, 'M62 112a22 22 0 0 1-2-44a34 34 0 0 1 64-6a25 25 0 0 1 16 50z'],
    [orange, drawCircle(100, 110, 21)],
    [LINEN, 'M89 103l4-4 7 7 7-7 4 4-7 7 7 7-4 4-7-7-7 7-4-4 7-7z'],
  ],
  error: [
    [foliage, drawCypress(44, 139, 44) + drawCypress(158, 139, 34)],
    [orange, 'M93 34h14l26 96H67z'],
    [LINEN, 'M86 60h28l5 18H81zM76.5 95h47l4.7 17H71.8z'],
    [roof, drawRoundedRectangle(56, 127, 88, 11, 5)],
  ],
} satisfies Record<string, Layer[]>;
