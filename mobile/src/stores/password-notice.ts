import { createAccountStore } from './account-store';

/** `isPending` is true from a sign-in that revoked the password until the user has been told. */
export const usePasswordNoticeStore = createAccountStore<{ isPending: boolean }>(
  'password-notice',
  () => ({ isPending: false }),
);
