import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient, expectOk } from './api';
import { type Area, offsetCoordinate } from './area';
import { runJsonCommand } from './commands';
import type { paths } from '../../mobile/src/services/schema';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

type JsonBody<Operation extends { requestBody?: unknown }> =
  NonNullable<Operation['requestBody']> extends { content: { 'application/json': infer Body } }
    ? Body
    : never;

type ProfileFields = JsonBody<paths['/me']['patch']>;
type PlaceFields = Partial<JsonBody<paths['/places']['post']>> & {
  /** How far north of the area's centre the place is. */
  distanceKm?: number;
};
type RequestFields = Partial<JsonBody<paths['/requests']['post']>>;

export interface TestUser {
  id: string;
  email: string;
  password: string;
  token: string;
  /** Calls the API as this user. */
  api: ApiClient;
}

/** Returns the calendar date `dayCount` days from today in the test areas' time zone. */
export function getDateFromToday(dayCount: number): string {
  const instant = new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY);
  return instant.toLocaleDateString('en-CA', { timeZone: 'Europe/Lisbon' });
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function createUserWithoutProfile(): Promise<TestUser> {
  const credentials = { email: createEmailAddress(), password: 'correct horse battery' };
  const { token } = await expectOk(createApiClient().POST('/auth/signup', { body: credentials }));
  const api = createApiClient(token);
  const { id } = await expectOk(api.GET('/me'));
  return { ...credentials, id, token, api };
}

async function createUser(profile: ProfileFields = {}): Promise<TestUser> {
  const user = await createUserWithoutProfile();
  const body = { display_name: 'Maya', phone: '+351912345678', country: 'PT', ...profile };
  await expectOk(user.api.PATCH('/me', { body }));
  return user;
}

/** Returns the id of the host's response to `request`, for `place` or else the host's first. */
async function findResponseId(host: TestUser, request: { id: string }, place?: { id: string }) {
  const { results } = await expectOk(host.api.GET('/inbox'));
  const responses = results.find((item) => item.request_id === request.id)?.responses;
  const response = responses?.find((item) => !place || item.place_id === place.id);
  if (!response) throw new Error(`Request ${request.id} is not in the inbox of ${host.email}.`);
  return response.id;
}

interface OfferOptions {
  place?: { id: string };
  /** Counters with this nightly price. Without it the host accepts. */
  counterMinor?: number;
}

/** Answers `request` as `host` and returns the response's id. */
async function createOffer(host: TestUser, request: { id: string }, options: OfferOptions = {}) {
  const id = await findResponseId(host, request, options.place);
  const params = { path: { id } };
  if (options.counterMinor === undefined) {
    await expectOk(host.api.POST('/responses/{id}/accept', { params }));
  } else {
    const body = { counter_minor: options.counterMinor };
    await expectOk(host.api.POST('/responses/{id}/counter', { params, body }));
  }
  return id;
}

function createBooking(traveller: TestUser, responseId: string) {
  const params = { path: { id: responseId } };
  return expectOk(traveller.api.POST('/responses/{id}/book', { params }));
}

function createMessage(sender: TestUser, responseId: string, body: string) {
  const params = { path: { id: responseId } };
  return expectOk(sender.api.POST('/responses/{id}/messages', { params, body: { body } }));
}

interface PastStayOptions {
  daysSinceCheckOut: number;
  travellerStars?: number;
  hostStars?: number;
}

/** Creates a stay that has ended and returns its booking's id. */
async function createPastStay(
  traveller: TestUser,
  place: { id: string },
  options: PastStayOptions,
) {
  const { daysSinceCheckOut, travellerStars, hostStars } = options;
  const result = await runJsonCommand<{ booking_id: string }>(
    'create_past_stay',
    `--traveller=${traveller.email}`,
    `--place=${place.id}`,
    `--days-since-check-out=${daysSinceCheckOut}`,
    ...(travellerStars ? [`--traveller-review=${travellerStars}`] : []),
    ...(hostStars ? [`--host-review=${hostStars}`] : []),
  );
  return result.booking_id;
}

export function createBuilders(area: Area) {
  function createPlace(host: TestUser, { distanceKm = 2, ...fields }: PlaceFields = {}) {
    const body = {
      name: 'Alfama Terrace',
      description: 'A bright flat with a terrace over the rooftops.',
      address: 'Rua dos Remédios 84, 1100-449 Lisboa',
      max_guests: 4,
      ...offsetCoordinate(area, distanceKm),
      ...fields,
    };
    return expectOk(host.api.POST('/places', { body }));
  }

  function createRequest(traveller: TestUser, fields: RequestFields = {}) {
    const body = {
      lat: area.lat,
      lng: area.lng,
      radius_km: 10,
      check_in: getDateFromToday(14),
      check_out: getDateFromToday(17),
      adults: 2,
      children: 0,
      budget_minor: 8500,
      ...fields,
    };
    return expectOk(traveller.api.POST('/requests', { body }));
  }

  /** Creates Maya's request, which has reached Inês's place and is not yet answered. */
  async function createPendingStay(placeFields: PlaceFields = {}) {
    const [traveller, host] = await Promise.all([
      createUser(),
      createUser({ display_name: 'Inês', phone: '+351961234567' }),
    ]);
    const place = await createPlace(host, placeFields);
    const request = await createRequest(traveller);
    return { traveller, host, place, request, responseId: await findResponseId(host, request) };
  }

  async function createOfferedStay(placeFields: PlaceFields = {}) {
    const stay = await createPendingStay(placeFields);
    await createOffer(stay.host, stay.request);
    return stay;
  }

  async function createBookedStay(placeFields: PlaceFields = {}) {
    const stay = await createOfferedStay(placeFields);
    return { ...stay, booking: await createBooking(stay.traveller, stay.responseId) };
  }

  return {
    createUser,
    createUserWithoutProfile,
    createPlace,
    createRequest,
    findResponseId,
    createOffer,
    createBooking,
    createMessage,
    createPendingStay,
    createOfferedStay,
    createBookedStay,
    createPastStay,
  };
}
