import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ConfirmationSheet, Icon, SectionHeader, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import { toastError } from '@/services/error-messages';
import { useResetExportUrl } from '@/services/place-calendar';

export function ExportSection({ placeId, exportUrl }: { placeId: string; exportUrl: string }) {
  const { t } = useTranslation('places');
  const reset = useResetExportUrl(placeId);
  const [isConfirming, setIsConfirming] = useState(false);

  function copyUrl() {
    setStringAsync(exportUrl).then(() => toast.success(t('sync.copied')), toastError);
  }

  function resetUrl() {
    reset.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        toast.success(t('sync.resetDone'));
      },
      onError: toastError,
    });
  }

  return (
    <>
      <SectionHeader title={t('sync.exportTitle')} className="pt-5" />
      <Text variant="caption" color="muted" className="-mt-2">
        {t('sync.exportMessage')}
      </Text>
      <Card className="gap-3">
        <View className="flex-row items-center gap-2.5 rounded-input bg-inset px-4 py-3.5">
          <Icon icon={Link} size={18} />
          <Text
            selectable
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {exportUrl}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="medium"
            icon={Copy}
            label={t('sync.copy')}
            className="grow"
            onPress={copyUrl}
          />
          <Button
            variant="ghost"
            size="medium"
            label={t('sync.reset')}
            className="grow"
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </Card>
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('sync.resetTitle')}
        message={t('sync.resetMessage')}
        confirmLabel={t('sync.resetConfirm')}
        offlineNote={t('sync.offline')}
        loading={reset.isPending}
        onConfirm={resetUrl}
      />
    </>
  );
}
