import { clamp } from '@/lib/geo';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;

const RADIUS_RANGE_KM = MAX_RADIUS_KM - MIN_RADIUS_KM;
const CAMERA_RADII_KM = [1, 2, 5, 10, 20, 35];

/** The scale is quadratic, which gives 1 to 10 km over two fifths of the track. */
export function toSliderPosition(radiusKm: number) {
  'worklet';
  return Math.sqrt((radiusKm - MIN_RADIUS_KM) / RADIUS_RANGE_KM);
}

export function toRadiusKm(sliderPosition: number) {
  'worklet';
  return Math.round(MIN_RADIUS_KM + clamp(sliderPosition, 0, 1) ** 2 * RADIUS_RANGE_KM);
}

/** Returns the radius after one screen reader step: 1 km up to 10 km, then 5 km. */
export function stepRadiusKm(radiusKm: number, direction: 1 | -1) {
  const stepKm = Math.max(radiusKm, radiusKm + direction) <= 10 ? 1 : 5;
  const round = direction === 1 ? Math.floor : Math.ceil;
  return clamp((round(radiusKm / stepKm) + direction) * stepKm, MIN_RADIUS_KM, MAX_RADIUS_KM);
}

/** The camera zooms in steps. If it followed every change, the circle would never seem to grow. */
export function getCameraRadiusKm(radiusKm: number) {
  return CAMERA_RADII_KM.find((cameraRadiusKm) => cameraRadiusKm >= radiusKm) ?? MAX_RADIUS_KM;
}
