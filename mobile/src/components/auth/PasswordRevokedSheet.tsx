import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui';
import { usePasswordNoticeStore } from '@/stores/password-notice';

function dismissNotice() {
  usePasswordNoticeStore.setState({ isPending: false });
}

function openPasswordScreen() {
  dismissNotice();
  router.push('/settings/password');
}

/** Opens by itself after the first sign-in by link or code has revoked an account's password. */
export function PasswordRevokedSheet() {
  const { t } = useTranslation('auth');
  const isPending = usePasswordNoticeStore((state) => state.isPending);
  return (
    <ConfirmationSheet
      visible={isPending}
      onClose={dismissNotice}
      title={t('passwordNotice.title')}
      message={t('passwordNotice.message')}
      confirmLabel={t('passwordNotice.confirm')}
      cancelLabel={t('passwordNotice.cancel')}
      onConfirm={openPasswordScreen}
    />
  );
}
