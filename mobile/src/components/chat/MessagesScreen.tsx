import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { startRequest } from '@/components/new-request/start-request';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import {
  EmptyState,
  PagedList,
  RowSkeleton,
  Screen,
  SkeletonList,
  TabHeader,
} from '@/components/ui';
import { flattenPages } from '@/services/pagination';
import { useThreads } from '@/services/threads';
import { useRole } from '@/stores/role';

import { ThreadRow } from './ThreadRow';

export function MessagesScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const role = useRole();
  const query = useThreads(role);

  const emptyAction =
    role === 'host'
      ? { label: t('list.openInbox'), onPress: () => router.navigate('/inbox') }
      : { label: t('common:actions.postStay'), icon: Plus, onPress: startRequest };

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('list.title')}
          eyebrow={t(`list.eyebrow.${role}`)}
          trailing={<NotificationBell />}
        />
      }
    >
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(thread) => thread.response_id}
        renderItem={(thread) => <ThreadRow thread={thread} role={role} />}
        skeleton={
          <SkeletonList count={4}>
            <RowSkeleton />
          </SkeletonList>
        }
        empty={
          <EmptyState
            illustration="messages"
            title={t('list.emptyTitle')}
            message={t(`list.emptyMessage.${role}`)}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
