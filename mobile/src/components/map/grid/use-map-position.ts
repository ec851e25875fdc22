import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera } from '@/adapters/map/types';
import { motion } from '@/theme';

import { fitCamera, interpolatePosition, type MapFrame, type MapPosition } from '../viewport';

/** Holds the grid map's position: it animates to each new `camera`, and a gesture interrupts. */
export function useMapPosition(camera: MapCamera, frame: MapFrame) {
  const [position, setPosition] = useState(() => fitCamera(camera, frame));
  const animationFrameId = useRef(0);
  const isMotionReduced = useReducedMotion();

  const animateToCamera = useEffectEvent(() => {
    const target = fitCamera(camera, frame);
    const ease = motion.slow.easing.factory();
    const startTime = performance.now();

    function drawFrame() {
      const progress = (performance.now() - startTime) / motion.slow.duration;
      if (isMotionReduced || progress >= 1) {
        setPosition(target);
        return;
      }
      setPosition(interpolatePosition(position, target, ease(progress)));
      animationFrameId.current = requestAnimationFrame(drawFrame);
    }
    animationFrameId.current = requestAnimationFrame(drawFrame);
  });

  useEffect(() => {
    animateToCamera();
    return () => cancelAnimationFrame(animationFrameId.current);
  }, [camera, frame.width, frame.height, frame.insets.top, frame.insets.bottom]);

  function updatePosition(update: (current: MapPosition) => MapPosition) {
    cancelAnimationFrame(animationFrameId.current);
    setPosition(update);
  }

  return [position, updatePosition] as const;
}
