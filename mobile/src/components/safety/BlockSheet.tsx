import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui';
import { toast } from '@/lib/toast';
import { toastError } from '@/services/error-messages';
import { useBlockUser } from '@/services/safety';

export interface BlockTarget {
  id: string;
  display_name: string;
}

interface BlockSheetProps {
  visible: boolean;
  onClose: () => void;
  user: BlockTarget;
}

export function BlockSheet({ visible, onClose, user }: BlockSheetProps) {
  const { t } = useTranslation('safety');
  const blockUser = useBlockUser();
  const name = user.display_name;

  function finishBlocking() {
    toast.success(t('block.done', { name }));
    onClose();
  }

  return (
    <ConfirmationSheet
      destructive
      visible={visible}
      onClose={onClose}
      title={t('block.title', { name })}
      message={t('block.message')}
      confirmLabel={t('block.confirm')}
      offlineNote={t('block.offline')}
      loading={blockUser.isPending}
      onConfirm={() =>
        blockUser.mutate(user.id, { onSuccess: finishBlocking, onError: toastError })
      }
    />
  );
}
