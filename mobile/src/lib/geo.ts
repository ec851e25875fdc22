/** A point in degrees, with the API's field names. */
export interface Coordinate {
  lat: number;
  lng: number;
}

export interface GeoCircle {
  center: Coordinate;
  radiusKm: number;
}

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function toRadians(degrees: number) {
  return (degrees * Math.PI) / 180;
}

export function clamp(value: number, min: number, max: number) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Rounds to six decimals, about 10 cm. */
function roundDegrees(degrees: number) {
  return Math.round(degrees * 1e6) / 1e6;
}

/** Wraps the longitude, which a map reports beyond ±180 after a pan across the antimeridian. */
export function normalizeCoordinate({ lat, lng }: Coordinate): Coordinate {
  return {
    lat: roundDegrees(clamp(lat, -90, 90)),
    lng: roundDegrees(lng - 360 * Math.round(lng / 360)),
  };
}
