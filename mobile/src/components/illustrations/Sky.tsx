import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ScenePalette } from './palettes';

export interface SceneProps {
  palette: ScenePalette;
  /** Any non-negative integer. It varies the scene's colours and proportions. */
  seed: number;
}

/** Fills the path `shape` with the palette's sky. */
export function Sky({ palette, shape }: { palette: ScenePalette; shape: string }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={palette.skyTop} />
          <Stop offset="0.85" stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Path d={shape} fill={`url(#${gradientId})`} />
    </>
  );
}
