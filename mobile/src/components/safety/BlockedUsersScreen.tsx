import { useTranslation } from 'react-i18next';

import {
  Avatar,
  BackHeader,
  Button,
  Card,
  EmptyState,
  ListRow,
  OfflineNote,
  PagedList,
  RowSkeleton,
  Screen,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatMonthYear } from '@/lib/instants';
import { toast } from '@/lib/toast';
import { toastError } from '@/services/error-messages';
import { flattenPages } from '@/services/pagination';
import { type BlockedUser, useBlockedUsers, useUnblockUser } from '@/services/safety';

function BlockedUserCard({ user }: { user: BlockedUser }) {
  const { t } = useTranslation('safety');
  const isOnline = useIsOnline();
  const unblockUser = useUnblockUser();
  const name = user.display_name;

  // The card unmounts once the list has refreshed, which would drop the callbacks of `mutate`.
  function submitUnblock() {
    unblockUser
      .mutateAsync(user.id)
      .then(() => toast.success(t('blockedUsers.unblocked', { name })), toastError);
  }

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('blockedUsers.blockedIn', { month: formatMonthYear(user.blocked_at) })}
        trailing={
          <Button
            variant="secondary"
            size="medium"
            label={t('blockedUsers.unblock')}
            accessibilityLabel={t('blockedUsers.unblockLabel', { name })}
            loading={unblockUser.isPending}
            disabled={!isOnline}
            onPress={submitUnblock}
            className="px-4"
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation('safety');
  const query = useBlockedUsers();
  const users = flattenPages(query.data);

  return (
    <Screen scroll={false} header={<BackHeader title={t('blockedUsers.title')} />}>
      <PagedList
        query={query}
        items={users}
        keyExtractor={(user) => user.id}
        renderItem={(user) => <BlockedUserCard user={user} />}
        header={
          users.length > 0 && (
            <>
              <Text color="muted">{t('blockedUsers.intro')}</Text>
              <OfflineNote message={t('blockedUsers.offline')} />
            </>
          )
        }
        skeleton={
          <SkeletonList count={3}>
            <RowSkeleton />
          </SkeletonList>
        }
        empty={
          <EmptyState
            illustration="messages"
            title={t('blockedUsers.emptyTitle')}
            message={t('blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
