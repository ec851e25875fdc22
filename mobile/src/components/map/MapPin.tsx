import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

export const PIN_WIDTH = 44;
export const PIN_HEIGHT = 56;
/** The tip's distance from the top, as a share of the height. The shadow lies below it. */
export const PIN_TIP_RATIO = 51 / PIN_HEIGHT;

export function MapPin({ scale = 1 }: { scale?: number }) {
  const { colors } = useTheme();
  const size = { width: PIN_WIDTH * scale, height: PIN_HEIGHT * scale };
  return (
    // Android sizes a marker's bitmap from its first child, so that view must not be flattened.
    <View collapsable={false} style={size}>
      <Svg {...size} viewBox={`0 0 ${PIN_WIDTH} ${PIN_HEIGHT}`}>
        <Ellipse cx={22} cy={51} rx={9} ry={3.5} fill={colors.scrim} opacity={0.25} />
        <Path
          d="M22 51C15 41 3.5 32 3.5 20.5a18.5 18.5 0 0 1 37 0C40.5 32 29 41 22 51Z"
          fill={colors.primary}
          stroke={colors.onPrimary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={20.5} r={6.5} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
