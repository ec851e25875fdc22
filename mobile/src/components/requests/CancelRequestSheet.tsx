import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui';
import { getCountOptions } from '@/lib/text';
import { toastError } from '@/services/error-messages';
import { useCancelRequest } from '@/services/requests';

import type { RequestProps } from './request-text';

interface CancelRequestSheetProps extends RequestProps {
  visible: boolean;
  onClose: () => void;
}

export function CancelRequestSheet({ request, visible, onClose }: CancelRequestSheetProps) {
  const { t } = useTranslation('requests');
  const { mutate, isPending } = useCancelRequest(request.id);

  function cancelRequest() {
    mutate(undefined, { onSuccess: onClose, onError: toastError });
  }

  return (
    <ConfirmationSheet
      destructive
      visible={visible && request.allowed_actions.includes('cancel')}
      onClose={onClose}
      title={t('cancel.title')}
      message={t('cancel.message', getCountOptions(request.counts.offer_count))}
      confirmLabel={t('cancel.action')}
      cancelLabel={t('cancel.keep')}
      offlineNote={t('cancel.offlineNote')}
      loading={isPending}
      onConfirm={cancelRequest}
    />
  );
}
