import { create } from 'zustand';

import { createAccountStore } from './account-store';

/** A message that the user sent and the server has not confirmed. */
export interface OutgoingMessage {
  idempotencyKey: string;
  responseId: string;
  body: string;
}

const useOutgoingStore = createAccountStore<{ messages: OutgoingMessage[] }>(
  'outgoing-messages',
  () => ({ messages: [] }),
);

// Not persisted, so a send that a restart interrupted shows as failed and can be retried.
const useInFlightStore = create<{ keys: string[] }>(() => ({ keys: [] }));

export function useOutgoingMessages(responseId: string): OutgoingMessage[] {
  const messages = useOutgoingStore((state) => state.messages);
  return messages.filter((message) => message.responseId === responseId);
}

export function useIsInFlight({ idempotencyKey }: OutgoingMessage): boolean {
  return useInFlightStore((state) => state.keys.includes(idempotencyKey));
}

/** Adds `message`, or moves it to the end when it is a retry. */
export function markInFlight(message: OutgoingMessage): void {
  removeOutgoingMessage(message);
  useInFlightStore.setState(({ keys }) => ({ keys: [...keys, message.idempotencyKey] }));
  useOutgoingStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function clearInFlight({ idempotencyKey }: OutgoingMessage): void {
  useInFlightStore.setState(({ keys }) => ({ keys: keys.filter((key) => key !== idempotencyKey) }));
}

export function removeOutgoingMessage({ idempotencyKey }: OutgoingMessage): void {
  useOutgoingStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.idempotencyKey !== idempotencyKey),
  }));
}
