import { useMutation } from '@tanstack/react-query';

import { useAuthStore } from '@/stores/auth';
import { usePasswordNoticeStore } from '@/stores/password-notice';

import { api, formatAuthorization, unwrap } from './client';
import { endSession, startSession } from './session';
import type { Schemas } from './types';

/** Never rejects: leaving an account must also work offline, and an unused token expires. */
async function revokeToken(token: string | null): Promise<void> {
  if (token === null) return;
  const headers = { Authorization: formatAuthorization(token) };
  await api.POST('/auth/logout', { headers }).catch(() => undefined);
}

export function useSignUp() {
  return useMutation({
    mutationFn: async (body: Schemas['SignUpInputRequest']) => {
      const { token } = await unwrap(api.POST('/auth/signup', { body }));
      return startSession(token);
    },
  });
}

export function useSignInWithPassword() {
  return useMutation({
    mutationFn: async (body: Schemas['PasswordSignInInputRequest']) => {
      const { token } = await unwrap(api.POST('/auth/login', { body }));
      return startSession(token);
    },
  });
}

export function useRequestSignInMail() {
  return useMutation({
    mutationFn: (email: string) => unwrap(api.POST('/auth/magic', { body: { email } })),
  });
}

/** Signs in with the link's token or the code from a sign-in mail, replacing any session. */
export function useSignInWithMail() {
  return useMutation({
    mutationFn: async (body: { token: string } | { email: string; code: string }) => {
      const previousToken = useAuthStore.getState().token;
      const session = await unwrap(api.POST('/auth/magic/verify', { body }));
      const user = await startSession(session.token);
      usePasswordNoticeStore.setState({ isPending: session.was_password_revoked });
      await revokeToken(previousToken);
      return user;
    },
  });
}

export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      const { token } = useAuthStore.getState();
      // The device forgets the token first, so that no screen meets a 401 and reports an expiry.
      await endSession();
      await revokeToken(token);
    },
  });
}
