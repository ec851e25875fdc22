import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui';
import { toast } from '@/lib/toast';
import { hasErrorStatus } from '@/services/api-error';
import { toastError } from '@/services/error-messages';
import { useDeclineOffer } from '@/services/responses';

import type { OfferSheetProps } from './BookSheet';

export function DeclineSheet({ offer, onClose }: OfferSheetProps) {
  const { t } = useTranslation('offers');
  const { mutate, isPending } = useDeclineOffer();

  function declineOffer() {
    if (!offer) return;
    mutate(offer.id, {
      onSuccess: () => {
        toast.success(t('decline.done'));
        onClose();
      },
      onError: (error) => {
        toastError(error);
        if (hasErrorStatus(error, 409)) onClose();
      },
    });
  }

  return (
    <ConfirmationSheet
      destructive
      visible={offer !== null}
      onClose={onClose}
      title={t('decline.title')}
      message={t('decline.message', { name: offer?.place.name })}
      confirmLabel={t('decline.confirm')}
      cancelLabel={t('decline.keep')}
      offlineNote={t('decline.offlineNote')}
      loading={isPending}
      onConfirm={declineOffer}
    />
  );
}
