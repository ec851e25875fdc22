import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapPriceTag } from '@/adapters/map/types';
import { Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import { MapPin, PIN_HEIGHT, PIN_TIP_RATIO, PIN_WIDTH } from '../MapPin';
import { PriceTag } from '../PriceTag';
import type { Point } from '../viewport';

// Wider than any label, so that a tag centres on its point without being measured.
const TAG_SLOT_WIDTH = 240;
const MIN_DRAG_DISTANCE = 2;

interface GridPinProps {
  point: Point;
  isDraggable: boolean;
  /** Both offsets are measured from where the drag began. */
  onDrag: (offset: Point | null) => void;
  onDragEnd: (offset: Point) => void;
}

export function GridPin({ point, isDraggable, onDrag, onDragEnd }: GridPinProps) {
  const drag = Gesture.Pan()
    .withTestId('pin-drag')
    .enabled(isDraggable)
    .minDistance(MIN_DRAG_DISTANCE)
    .runOnJS(true)
    .onUpdate((event) => onDrag({ x: event.translationX, y: event.translationY }))
    .onEnd((event, isSuccess) => {
      if (isSuccess) onDragEnd({ x: event.translationX, y: event.translationY });
    })
    .onFinalize(() => onDrag(null));

  return (
    <GestureDetector gesture={drag}>
      <View
        testID="map-pin"
        collapsable={false}
        className="absolute"
        style={{ left: point.x - PIN_WIDTH / 2, top: point.y - PIN_HEIGHT * PIN_TIP_RATIO }}
      >
        <MapPin />
      </View>
    </GestureDetector>
  );
}

interface GridPriceTagProps {
  tag: MapPriceTag;
  point: Point;
  isSelected: boolean;
  onPress: () => void;
}

export function GridPriceTag({ tag, point, isSelected, onPress }: GridPriceTagProps) {
  return (
    <View
      style={[
        styles.tagSlot,
        {
          left: point.x - TAG_SLOT_WIDTH / 2,
          top: point.y - spacing.touchTarget / 2,
          zIndex: isSelected ? 1 : 0,
        },
      ]}
    >
      <Touchable accessibilityLabel={tag.accessibilityLabel} onPress={onPress}>
        <PriceTag label={tag.label} isSelected={isSelected} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tagSlot: {
    position: 'absolute',
    width: TAG_SLOT_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
