import type { createBuilders } from './builders';

/** Creates a host with six rooms at one address, named "Room 1" to "Room 6". */
export async function createGuestHouse(build: ReturnType<typeof createBuilders>) {
  const host = await build.createUser({ display_name: 'Inês' });
  for (const roomNumber of [1, 2, 3, 4, 5, 6]) {
    await build.createPlace(host, { name: `Room ${roomNumber}`, place_type: 'private_room' });
  }
  return host;
}
