import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { Notice } from '@/components/ui';
import { usePushPermission, useRequestPushPermission } from '@/services/push';

/** Explains that the phone blocks push, whatever the settings below say. */
export function PushPermissionNotice() {
  const { t } = useTranslation('notifications');
  const { push } = useAdapters();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();
  if (!permission || permission === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('settings.permission.title')}
      message={t(`settings.permission.${permission}`)}
      action={
        permission === 'denied'
          ? { label: t('settings.permission.openSettings'), onPress: () => push.openSettings() }
          : { label: t('prompt.allow'), onPress: () => requestPermission() }
      }
    />
  );
}
