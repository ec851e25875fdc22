import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, IconButton, IconTile, Notice, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { formatRelativeTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { toastError } from '@/services/error-messages';
import { useSyncFeed, type CalendarFeed } from '@/services/place-calendar';

const STATUS_TONES = { syncing: 'neutral', synced: 'success', failed: 'danger' } as const;

interface FeedCardProps {
  placeId: string;
  feed: CalendarFeed;
  onDisconnect: () => void;
}

export function FeedCard({ placeId, feed, onDisconnect }: FeedCardProps) {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  const now = useNow();
  const sync = useSyncFeed(placeId, feed.id);
  const { hostname, last_error: errorCode, night_count: count } = feed;
  const isSyncing = sync.isPending || feed.is_sync_requested;
  const lastResult = errorCode ? 'failed' : 'synced';
  const status = isSyncing ? 'syncing' : lastResult;

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={CalendarSync} tone="info" />
        <View className="flex-1 gap-1">
          <Text variant="label" numberOfLines={1} ellipsizeMode="head">
            {hostname}
          </Text>
          <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge label={t(`sync.${status}`)} tone={STATUS_TONES[status]} />
            {feed.last_attempt_at && !isSyncing && (
              <Text variant="caption" color="muted">
                {joinDetails(
                  formatRelativeTime(feed.last_attempt_at, now),
                  errorCode ? '' : t('sync.nightCount', { count }),
                )}
              </Text>
            )}
          </View>
        </View>
      </View>
      {errorCode && <Notice tone="danger" message={t(`sync.errors.${errorCode}`)} />}
      {errorCode && count > 0 && (
        <Text variant="caption" color="muted">
          {t('sync.keptNights', { count })}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          size="medium"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          accessibilityLabel={t('sync.syncLabel', { hostname })}
          className="flex-1"
          loading={isSyncing}
          disabled={!isOnline}
          onPress={() => sync.mutate(undefined, { onError: toastError })}
        />
        <IconButton
          icon={Trash}
          label={t('sync.removeLabel', { hostname })}
          onPress={onDisconnect}
        />
      </View>
    </Card>
  );
}
