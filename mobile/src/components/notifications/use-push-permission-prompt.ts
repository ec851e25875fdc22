import { useAdapters } from '@/adapters/context';
import { createAccountStore } from '@/stores/account-store';
import { type Role, useRoleStore } from '@/stores/role';

interface PushPromptState {
  /** The role whose explanation is showing. */
  visibleRole: Role | null;
  promptedRoles: Role[];
}

export const usePushPromptStore = createAccountStore<PushPromptState>('push-prompt', () => ({
  visibleRole: null,
  promptedRoles: [],
}));

/**
 * Returns a function to call when push has gained a purpose. It explains push once for each role,
 * and only while the system can still ask for the permission.
 */
export function usePushPermissionPrompt(): () => void {
  const { push } = useAdapters();

  async function showPromptIfUndecided() {
    const { role } = useRoleStore.getState();
    if ((await push.getPermission()) !== 'undetermined') return;
    usePushPromptStore.setState(({ promptedRoles }) =>
      promptedRoles.includes(role)
        ? {}
        : { visibleRole: role, promptedRoles: [...promptedRoles, role] },
    );
  }

  return () => void showPromptIfUndecided();
}
