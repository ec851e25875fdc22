import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { drawCircle } from './geometry';
import { sunsetPalette } from './palettes';
import { SPOT_LAYERS } from './spot-layers';

export type SpotIllustrationName = keyof typeof SPOT_LAYERS;

const SPOT_WIDTH = 200;
const SPOT_HEIGHT = 160;
const SPARKLES = drawCircle(28, 44, 3.5) + drawCircle(176, 104, 3) + drawCircle(164, 24, 4.5);

interface SpotIllustrationProps {
  name: SpotIllustrationName;
  scale?: number;
}

/** The picture of an empty state. */
export function SpotIllustration({ name, scale = 1 }: SpotIllustrationProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={SPOT_WIDTH * scale}
        height={SPOT_HEIGHT * scale}
        viewBox={`0 0 ${SPOT_WIDTH} ${SPOT_HEIGHT}`}
      >
        <Path d={drawCircle(100, 78, 72)} fill={colors.highlight} opacity={0.16} />
        <Path d={SPARKLES} fill={sunsetPalette.walls[1]} />
        <Ellipse cx={100} cy={138} rx={78} ry={7} fill={colors.border} />
        {SPOT_LAYERS[name].map(([fill, path], index) => (
          <Path key={index} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
