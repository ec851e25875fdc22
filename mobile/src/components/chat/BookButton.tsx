import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookSheet } from '@/components/offers/BookSheet';
import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { toastError } from '@/services/error-messages';
import { useResponse } from '@/services/responses';
import type { Thread } from '@/services/threads';

/** It stays mounted when the offer closes, because its sheet shows the outcome of the booking. */
export function BookButton({ thread }: { thread: Thread }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: offer, isFetching, refetch } = useResponse(thread.response.id);

  async function openSheet() {
    const error = offer ? null : (await refetch()).error;
    if (error) toastError(error);
    else setIsSheetOpen(true);
  }

  return (
    <>
      {thread.response.allowed_actions.includes('book') && (
        <Button
          size="medium"
          label={t('actions.book')}
          loading={!offer && isFetching}
          disabled={!isOnline}
          onPress={openSheet}
        />
      )}
      <BookSheet
        offer={isSheetOpen && offer ? offer : null}
        request={thread.request}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
