import { Client } from 'pg';

import { TEST_DATABASE_URL } from './settings';

export interface Coordinate {
  lat: number;
  lng: number;
}

const KILOMETRES_PER_DEGREE = 111.195;

// One city for each worker. All use the euro, and no 50 km radius in one reaches another.
const CITIES = [
  { cityName: 'Lisbon', lat: 38.7139, lng: -9.1394 },
  { cityName: 'Porto', lat: 41.1496, lng: -8.611 },
  { cityName: 'Faro', lat: 37.0194, lng: -7.9304 },
  { cityName: 'Funchal', lat: 32.6669, lng: -16.9241 },
];

/** The part of the map that belongs to one test. */
export interface Area extends Coordinate {
  cityName: string;
}

export function offsetCoordinate(origin: Coordinate, northKm: number, eastKm = 0): Coordinate {
  const kilometresPerLngDegree = KILOMETRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: origin.lat + northKm / KILOMETRES_PER_DEGREE,
    lng: origin.lng + eastKm / kilometresPerLngDegree,
  };
}

/** Returns the worker's city, after pausing the places that its earlier tests left there. */
export async function claimArea(workerIndex: number): Promise<Area> {
  const area = CITIES[workerIndex];
  if (!area) throw new Error(`CITIES has no entry for worker ${workerIndex}. Use fewer workers.`);

  // The API cannot do this: a test may have signed out or deleted the hosts.
  const database = new Client(TEST_DATABASE_URL);
  await database.connect();
  try {
    await database.query(
      'UPDATE places_place SET active = false WHERE active AND abs(lat - $1) < 0.8',
      [area.lat],
    );
  } finally {
    await database.end();
  }
  return area;
}
