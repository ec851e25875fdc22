import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { mergeClassNames } from '@/lib/class-names';
import type { PlaceType } from '@/lib/place-attributes';
import { motion } from '@/theme';

import { ApartmentScene, CabinScene, HotelScene, HouseScene } from './ExteriorScenes';
import { pickCyclic, SCENE_HEIGHT, SCENE_WIDTH } from './geometry';
import { PrivateRoomScene, SharedRoomScene } from './InteriorScenes';
import { scenePalettes } from './palettes';

const SCENES = {
  apartment: ApartmentScene,
  house: HouseScene,
  private_room: PrivateRoomScene,
  shared_room: SharedRoomScene,
  hotel_room: HotelScene,
  cabin: CabinScene,
};

const HASH_MODULUS = 1_000_003;

interface PlaceCoverProps {
  placeId: string;
  placeType: PlaceType;
  photoUrl?: string | null;
  /** Sets the size and the corner radius. */
  className?: string;
}

function hashText(text: string): number {
  return [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % HASH_MODULUS, 0);
}

function IllustratedCover({ placeId, placeType }: PlaceCoverProps) {
  const hash = hashText(placeId);
  const Scene = SCENES[placeType];
  return (
    <View className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Scene
          palette={pickCyclic(scenePalettes, hash)}
          seed={Math.floor(hash / scenePalettes.length)}
        />
      </Svg>
    </View>
  );
}

/** The place's photo. Without one, or when it fails to load, a drawing that is stable per place. */
export function PlaceCover({ placeId, placeType, photoUrl, className }: PlaceCoverProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden className={mergeClassNames('overflow-hidden bg-neutral-tint', className)}>
      {photoUrl && photoUrl !== failedUrl ? (
        <Image
          source={photoUrl}
          accessibilityLabel=""
          recyclingKey={photoUrl}
          contentFit="cover"
          transition={motion.base.duration}
          onError={() => setFailedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <IllustratedCover placeId={placeId} placeType={placeType} />
      )}
    </View>
  );
}
