import { create } from 'zustand';

interface AuthState {
  token: string | null;
}

/** Holds the session token in memory. Only `services/session.ts` writes it. */
export const useAuthStore = create<AuthState>(() => ({ token: null }));
