import { createAccountStore } from './account-store';

interface MessageDraftState {
  /** The text in each thread's input, by response id. */
  drafts: Partial<Record<string, string>>;
}

const useMessageDraftStore = createAccountStore<MessageDraftState>('message-drafts', () => ({
  drafts: {},
}));

export function useMessageDraft(responseId: string): string {
  return useMessageDraftStore((state) => state.drafts[responseId] ?? '');
}

export function setMessageDraft(responseId: string, text: string): void {
  // JSON omits an undefined value, so an emptied draft leaves the storage.
  useMessageDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [responseId]: text || undefined },
  }));
}
