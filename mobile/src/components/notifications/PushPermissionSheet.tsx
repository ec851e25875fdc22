import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet, IconTile, Text } from '@/components/ui';
import { useRequestPushPermission } from '@/services/push';

import { KIND_APPEARANCES } from './notification-appearance';
import { usePushPromptStore } from './use-push-permission-prompt';

const EXAMPLE_KINDS = { traveller: 'offer_accepted', host: 'request_received' } as const;

function closePrompt() {
  usePushPromptStore.setState({ visibleRole: null });
}

/** Says what push is for before the system asks, since the system asks only once. */
export function PushPermissionSheet() {
  const { t } = useTranslation('notifications');
  const visibleRole = usePushPromptStore((state) => state.visibleRole);
  const { mutate: requestPermission, isPending } = useRequestPushPermission();
  const role = visibleRole ?? 'traveller';

  return (
    <ConfirmationSheet
      visible={visibleRole !== null}
      onClose={closePrompt}
      title={t(`prompt.${role}.title`)}
      message={t(`prompt.${role}.message`)}
      confirmLabel={t('prompt.allow')}
      cancelLabel={t('prompt.notNow')}
      loading={isPending}
      onConfirm={() => requestPermission(undefined, { onSettled: closePrompt })}
    >
      <View className="flex-row items-center gap-3 rounded-card bg-inset p-4">
        <IconTile {...KIND_APPEARANCES[EXAMPLE_KINDS[role]]} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t(`prompt.${role}.exampleTitle`)}</Text>
          <Text variant="caption" color="muted">
            {t(`prompt.${role}.exampleBody`)}
          </Text>
        </View>
      </View>
    </ConfirmationSheet>
  );
}
