import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/components/ui';
import { useSignOut } from '@/services/auth';
import { toastError } from '@/services/error-messages';

export function SignOutButton() {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setIsSheetVisible(true)}
        className="mt-2 bg-card"
      />
      <ConfirmationSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate(undefined, { onError: toastError })}
      />
    </>
  );
}
