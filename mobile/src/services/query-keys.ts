/**
 * The root of each resource's query keys. Mutations and socket events invalidate by root, and
 * only queries under one of these roots are kept for offline use.
 */
export const queryKeys = {
  me: ['me'],
  requests: ['requests'],
  responses: ['responses'],
  inbox: ['inbox'],
  places: ['places'],
  bookings: ['bookings'],
  threads: ['threads'],
  messages: ['messages'],
  notifications: ['notifications'],
  badges: ['badges'],
  reviews: ['reviews'],
} as const;

export type QueryRoot = keyof typeof queryKeys;
