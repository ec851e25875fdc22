import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { mergeClassNames } from '@/lib/class-names';
import { useTheme } from '@/theme';

import { drawCircle, drawCloud, drawCypress, drawPin, drawRectangle } from './geometry';
import { duskPalette, LINEN, sunsetPalette } from './palettes';
import { Sky } from './Sky';
import { Townhouses } from './Townhouses';

const HERO_WIDTH = 400;
const HERO_HEIGHT = 380;
const PIN_X = 200;
const PIN_HEAD_Y = 168;

const HILLSIDE_HOUSES = [
  { x: -12, width: 54, upperFloorCount: 3 },
  { x: 42, width: 52, upperFloorCount: 2 },
  { x: 300, width: 54, upperFloorCount: 2 },
  { x: 354, width: 56, upperFloorCount: 3 },
];

const STREET_HOUSES = [
  { x: -8, width: 62, upperFloorCount: 1 },
  { x: 54, width: 56, upperFloorCount: 2 },
  { x: 110, width: 56, upperFloorCount: 3 },
  { x: 166, width: 68, upperFloorCount: 3 },
  { x: 234, width: 54, upperFloorCount: 2 },
  { x: 288, width: 56, upperFloorCount: 1 },
  { x: 344, width: 64, upperFloorCount: 2 },
];

/** A pin that calls out over a town: at sunset in the light scheme, at dusk in the dark one. */
export function WelcomeHero({ className }: { className?: string }) {
  const { colors, scheme } = useTheme();
  const palette = scheme === 'dark' ? duskPalette : sunsetPalette;
  return (
    <View aria-hidden className={mergeClassNames('overflow-hidden', className)}>
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${HERO_WIDTH} ${HERO_HEIGHT}`}
          preserveAspectRatio="xMidYMax slice"
        >
          <Sky palette={palette} shape={drawRectangle(0, 0, HERO_WIDTH, HERO_HEIGHT)} />
          {[140, 104, 70, 42].map((radius) => (
            <Path
              key={radius}
              d={drawCircle(PIN_X, PIN_HEAD_Y, radius)}
              fill={palette.sun}
              opacity={0.2}
            />
          ))}
          <Path
            d={drawCloud(36, 132) + drawCloud(318, 104) + drawCloud(342, 160)}
            fill={LINEN}
            opacity={0.55}
          />
          <Path d="M0 226q90-20 200 30 110-56 200-36v160H0z" fill={palette.farHill} />
          <Townhouses houses={HILLSIDE_HOUSES} baseY={306} palette={palette} wallOffset={3} />
          <Path d={drawCypress(104, 300, 76) + drawCypress(288, 304, 84)} fill={palette.foliage} />
          <Path d="M0 284q200 30 400 0v96H0z" fill={palette.nearHill} />
          <Townhouses houses={STREET_HOUSES} baseY={352} palette={palette} wallOffset={4} />
          <Path d={drawRectangle(0, 352, HERO_WIDTH, 28)} fill={palette.ground} />
          <Path
            d={drawPin(PIN_X, PIN_HEAD_Y, 24)}
            fill={colors.primary}
            stroke={LINEN}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Path d={drawCircle(PIN_X, PIN_HEAD_Y, 9)} fill={LINEN} />
        </Svg>
      </View>
    </View>
  );
}
