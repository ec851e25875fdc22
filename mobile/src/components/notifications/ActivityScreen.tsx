import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  EmptyState,
  IconButton,
  PagedList,
  RowSkeleton,
  Screen,
  SectionHeader,
  SkeletonList,
} from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { formatDayLabel } from '@/lib/instants';
import { type Notification, useNotifications } from '@/services/notifications';
import { flattenPages } from '@/services/pagination';
import { useRole } from '@/stores/role';

import { isKnownKind } from './notification-appearance';
import { NotificationRow } from './NotificationRow';
import { useUnseenIds } from './use-unseen-ids';

const ROW_GAP = 8;

/** A string is the heading of a day. */
type ActivityItem = Notification | string;

function insertDayHeadings(notifications: Notification[], now: Date): ActivityItem[] {
  const seenDays = new Set<string>();
  return notifications.flatMap((notification) => {
    const day = formatDayLabel(notification.created_at, now);
    if (seenDays.has(day)) return [notification];
    seenDays.add(day);
    return [day, notification];
  });
}

export function ActivityScreen() {
  const { t } = useTranslation('notifications');
  const role = useRole();
  const now = useNow();
  const query = useNotifications();
  const notifications = flattenPages(query.data);
  const unseenIds = useUnseenIds(query.isFetchedAfterMount ? notifications : []);

  function openSettings() {
    router.push('/settings/notifications');
  }

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title={t('activity.title')}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              label={t('activity.openSettings')}
              onPress={openSettings}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={insertDayHeadings(
          notifications.filter(({ kind }) => isKnownKind(kind)),
          now,
        )}
        gap={ROW_GAP}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <SectionHeader title={item} />
          ) : (
            <NotificationRow notification={item} isNew={unseenIds.includes(item.id)} />
          )
        }
        skeleton={
          <SkeletonList count={6}>
            <RowSkeleton />
          </SkeletonList>
        }
        empty={
          <EmptyState
            illustration="activity"
            title={t('activity.emptyTitle')}
            message={t(`activity.emptyMessage.${role}`)}
            action={{ label: t('activity.emptyAction'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
