import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui';
import { clamp } from '@/lib/geo';
import { haptics, motion, shadows, useTheme } from '@/theme';

import {
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  stepRadiusKm,
  toRadiusKm,
  toSliderPosition,
} from './radius-scale';

const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RadiusSliderProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

/** The thumb moves on the UI thread. JavaScript hears only of whole-kilometre changes. */
export function RadiusSlider({ radiusKm, onChange }: RadiusSliderProps) {
  const { t } = useTranslation('requestForm');
  const { colors } = useTheme();
  const travel = useSharedValue(0);
  const position = useSharedValue(toSliderPosition(radiusKm));
  const draggedRadiusKm = useSharedValue<number | null>(null);

  useEffect(() => {
    if (draggedRadiusKm.get() === null) {
      position.set(withTiming(toSliderPosition(radiusKm), motion.base));
    }
  }, [radiusKm, draggedRadiusKm, position]);

  function selectRadius(nextRadiusKm: number) {
    haptics.select();
    onChange(nextRadiusKm);
  }

  function moveThumb({ x }: { x: number }) {
    'worklet';
    const nextPosition = clamp((x - THUMB_SIZE / 2) / travel.get(), 0, 1);
    const nextRadiusKm = toRadiusKm(nextPosition);
    position.set(nextPosition);
    if (nextRadiusKm !== (draggedRadiusKm.get() ?? radiusKm)) {
      scheduleOnRN(selectRadius, nextRadiusKm);
    }
    draggedRadiusKm.set(nextRadiusKm);
  }

  function releaseThumb() {
    'worklet';
    position.set(withTiming(toSliderPosition(draggedRadiusKm.get() ?? radiusKm), motion.fast));
    draggedRadiusKm.set(null);
  }

  const drag = Gesture.Pan()
    .withTestId('radius-drag')
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb)
    .onFinalize(releaseThumb);

  const fillStyle = useAnimatedStyle(() => ({
    width: position.get() * travel.get() + THUMB_SIZE / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * travel.get() }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    selectRadius(stepRadiusKm(radiusKm, nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View>
      <GestureDetector gesture={drag}>
        <View
          accessible
          // `role="slider"` does not give iOS the trait that VoiceOver needs to change the value.
          accessibilityRole="adjustable"
          aria-label={t('map.distance')}
          aria-valuemin={MIN_RADIUS_KM}
          aria-valuemax={MAX_RADIUS_KM}
          aria-valuenow={radiusKm}
          aria-valuetext={t('kilometres', { distance: radiusKm })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={(event) => travel.set(event.nativeEvent.layout.width - THUMB_SIZE)}
          className="h-11 justify-center"
        >
          <View className="h-1.5 flex-row overflow-hidden rounded-full bg-border">
            <Animated.View style={[{ backgroundColor: colors.highlight }, fillStyle]} />
          </View>
          <Animated.View style={[{ position: 'absolute' }, thumbStyle]}>
            <View
              className="rounded-full border-[3px] border-highlight bg-on-primary"
              style={{ ...shadows.card, width: THUMB_SIZE, height: THUMB_SIZE }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View aria-hidden className="-mt-1.5 flex-row justify-between">
        {[MIN_RADIUS_KM, MAX_RADIUS_KM].map((distance) => (
          <Text key={distance} variant="caption" color="muted">
            {t('kilometres', { distance })}
          </Text>
        ))}
      </View>
    </View>
  );
}
