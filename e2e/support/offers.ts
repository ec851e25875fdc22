import type { createBuilders } from './builders';

/**
 * Creates Maya's €85 request for 3 nights with two offers. Miradouro Rooms, 1 km away, accepted.
 * Casa das Janelas, 4 km away, countered with €78.
 */
export async function createTwoOffers(build: ReturnType<typeof createBuilders>) {
  const [traveller, acceptingHost, counteringHost] = await Promise.all([
    build.createUser(),
    build.createUser({ display_name: 'Rui' }),
    build.createUser({ display_name: 'Inês' }),
  ]);
  await build.createPlace(acceptingHost, {
    name: 'Miradouro Rooms',
    place_type: 'private_room',
    max_guests: 2,
    distanceKm: 1,
  });
  await build.createPlace(counteringHost, { name: 'Casa das Janelas', distanceKm: 4 });
  const request = await build.createRequest(traveller);
  await build.createOffer(acceptingHost, request);
  await build.createOffer(counteringHost, request, { counterMinor: 7800 });
  return { traveller, acceptingHost, request };
}
