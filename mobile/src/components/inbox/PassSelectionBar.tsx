import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, ConfirmationSheet } from '@/components/ui';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsOnline } from '@/hooks/use-is-online';
import { toast } from '@/lib/toast';
import { toastError } from '@/services/error-messages';
import { usePassRequests } from '@/services/inbox';

interface PassSelectionBarProps {
  requestIds: string[];
  onDone: () => void;
}

export function PassSelectionBar({ requestIds, onDone }: PassSelectionBarProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const isOnline = useIsOnline();
  const passRequests = usePassRequests();
  // Fixed when the sheet opens, because passed requests leave `requestIds` before it closes.
  const [confirmingIds, setConfirmingIds] = useState<string[]>([]);
  const count = confirmingIds.length;
  useAndroidBack(onDone);

  function confirmPass() {
    passRequests.mutate(confirmingIds, {
      onSuccess: () => {
        toast.success(t('selection.done', { count }));
        onDone();
      },
      onError: toastError,
    });
  }

  return (
    <ActionBar
      note={requestIds.length === 0 ? t('selection.hint') : undefined}
      offlineNote={t('offline')}
    >
      <View className="flex-row gap-2">
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={onDone} />
        <Button
          label={t('selection.pass', { count: requestIds.length })}
          disabled={requestIds.length === 0 || !isOnline}
          onPress={() => setConfirmingIds(requestIds)}
          className="flex-1 px-3"
        />
      </View>
      <ConfirmationSheet
        visible={count > 0}
        onClose={() => setConfirmingIds([])}
        title={t('selection.title', { count })}
        message={t('selection.message')}
        confirmLabel={t('selection.confirm')}
        onConfirm={confirmPass}
        loading={passRequests.isPending}
        offlineNote={t('offline')}
      />
    </ActionBar>
  );
}
