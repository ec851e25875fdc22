import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { InteractiveMapProps } from '@/adapters/map/types';
import { IconButton } from '@/components/ui';
import type { Coordinate } from '@/lib/geo';
import { spacing } from '@/theme';

import { panPosition, projectCoordinate, unprojectPoint, zoomPosition } from '../viewport';
import type { MapFrame, Point, Viewport } from '../viewport';
import { FrameMeasurer } from './FrameMeasurer';
import { GridCanvas, type BackdropOption } from './GridCanvas';
import { GridPin, GridPriceTag } from './GridMarkers';
import { ScaleBar } from './ScaleBar';
import { useMapPosition } from './use-map-position';

const ZOOM_STEP_FACTOR = 2;

type GridMapProps = InteractiveMapProps & BackdropOption;

function offsetCoordinate(viewport: Viewport, coordinate: Coordinate, offset: Point) {
  const point = projectCoordinate(viewport, coordinate);
  return unprojectPoint(viewport, { x: point.x + offset.x, y: point.y + offset.y });
}

function MeasuredGridMap({
  frame,
  camera,
  accessibilityLabel,
  pin,
  radiusKm,
  onPinChange,
  priceTags = [],
  selectedTagId,
  onTagPress,
  Backdrop,
}: GridMapProps & { frame: MapFrame }) {
  const { t } = useTranslation('map');
  const [position, updatePosition] = useMapPosition(camera, frame);
  const [dragOffset, setDragOffset] = useState<Point | null>(null);
  const viewport = { ...frame, ...position };
  const visiblePin = pin && dragOffset ? offsetCoordinate(viewport, pin, dragOffset) : pin;

  function zoomBy(factor: number) {
    updatePosition((current) => zoomPosition(current, factor));
  }

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .onStart((event) => onPinChange?.(unprojectPoint(viewport, event)));
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      updatePosition((current) => panPosition(current, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => zoomBy(event.scaleChange));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View accessible role="img" accessibilityLabel={accessibilityLabel} collapsable={false}>
          <GridCanvas
            viewport={viewport}
            circleCenter={visiblePin}
            radiusKm={radiusKm}
            Backdrop={Backdrop}
          />
        </View>
      </GestureDetector>
      {pin && visiblePin && (
        <GridPin
          point={projectCoordinate(viewport, visiblePin)}
          isDraggable={onPinChange !== undefined}
          onDrag={setDragOffset}
          onDragEnd={(offset) => onPinChange?.(offsetCoordinate(viewport, pin, offset))}
        />
      )}
      {priceTags.map((tag) => (
        <GridPriceTag
          key={tag.id}
          tag={tag}
          point={projectCoordinate(viewport, tag.coordinate)}
          isSelected={tag.id === selectedTagId}
          onPress={() => onTagPress?.(tag.id)}
        />
      ))}
      <ScaleBar viewport={viewport} />
      <View
        className="absolute right-5 z-10 gap-2"
        style={{ top: frame.insets.top + spacing.rowGap }}
      >
        <IconButton icon={Plus} label={t('zoomIn')} onPress={() => zoomBy(ZOOM_STEP_FACTOR)} />
        <IconButton
          icon={Minus}
          label={t('zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP_FACTOR)}
        />
      </View>
    </>
  );
}

/** A map that needs no tiles. It takes over when they fail, so a pin can still be dropped. */
export function GridMap(props: GridMapProps) {
  return (
    <FrameMeasurer>
      {(size) => <MeasuredGridMap {...props} frame={{ ...size, insets: props.insets }} />}
    </FrameMeasurer>
  );
}
