import { createAccountStore } from './account-store';

export type Role = 'traveller' | 'host';

interface RoleState {
  role: Role;
  setRole: (role: Role) => void;
}

export const useRoleStore = createAccountStore<RoleState>('role', (set) => ({
  role: 'traveller',
  setRole: (role) => set({ role }),
}));

export function useRole(): Role {
  return useRoleStore((state) => state.role);
}
