import { randomUUID } from 'expo-crypto';

/** Create one key per thing that the user sends, and reuse it for every retry of that thing. */
export function createIdempotencyKey(): string {
  return randomUUID();
}
