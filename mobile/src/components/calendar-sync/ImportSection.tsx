import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  EmptyState,
  Notice,
  OfflineNote,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { toastError } from '@/services/error-messages';
import { useDeleteFeed, type CalendarFeed } from '@/services/place-calendar';

import { AddFeedSheet } from './AddFeedSheet';
import { FeedCard } from './FeedCard';

const MAX_FEED_COUNT = 5;

export function ImportSection({ placeId, feeds }: { placeId: string; feeds: CalendarFeed[] }) {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  const deletion = useDeleteFeed(placeId);
  const [isAdding, setIsAdding] = useState(false);
  const [feedToDelete, setFeedToDelete] = useState<CalendarFeed | null>(null);

  function deleteFeed() {
    if (!feedToDelete) return;
    deletion.mutate(feedToDelete.id, {
      onSuccess: () => setFeedToDelete(null),
      onError: toastError,
    });
  }

  return (
    <>
      {feeds.length === 0 ? (
        <EmptyState
          illustration="places"
          title={t('sync.emptyTitle')}
          message={t('sync.importMessage')}
          className="grow-0 pb-2 pt-0"
        />
      ) : (
        <>
          <SectionHeader title={t('sync.importTitle')} />
          <Text variant="caption" color="muted" className="-mt-2">
            {t('sync.importMessage')}
          </Text>
        </>
      )}
      {feeds.map((feed) => (
        <FeedCard
          key={feed.id}
          placeId={placeId}
          feed={feed}
          onDisconnect={() => setFeedToDelete(feed)}
        />
      ))}
      {feeds.length < MAX_FEED_COUNT ? (
        <Button
          variant={feeds.length === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('sync.add')}
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      ) : (
        <Notice message={t('sync.limitReached', { count: MAX_FEED_COUNT })} />
      )}
      <OfflineNote message={t('sync.offline')} />
      <AddFeedSheet placeId={placeId} visible={isAdding} onClose={() => setIsAdding(false)} />
      <ConfirmationSheet
        destructive
        visible={feedToDelete !== null}
        onClose={() => setFeedToDelete(null)}
        title={t('sync.removeTitle', { hostname: feedToDelete?.hostname })}
        message={t('sync.removeMessage')}
        confirmLabel={t('sync.remove')}
        offlineNote={t('sync.offline')}
        loading={deletion.isPending}
        onConfirm={deleteFeed}
      />
    </>
  );
}
