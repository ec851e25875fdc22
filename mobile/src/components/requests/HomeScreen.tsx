import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { startRequest } from '@/components/new-request/start-request';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { PictureCardSkeleton } from '@/components/offers/PictureCardSkeleton';
import {
  EmptyState,
  PagedList,
  RowSkeleton,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonList,
  TabHeader,
} from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useCurrentUser } from '@/services/me';
import { flattenPages } from '@/services/pagination';
import { useRequests } from '@/services/requests';

import { BookedRequestCard, EndedRequestCard } from './ClosedRequestCards';
import { OpenRequestCard } from './OpenRequestCard';
import type { RequestProps } from './request-text';

function getDayPeriod(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HomeHeader() {
  const { t } = useTranslation('requests');
  const { data: user } = useCurrentUser();
  const dayPeriod = getDayPeriod(useNow().getHours());
  return (
    <TabHeader
      title={t('home.title')}
      eyebrow={user && t(`home.greeting.${dayPeriod}`, { name: user.display_name })}
      trailing={<NotificationBell />}
    />
  );
}

function RequestCard({ request }: RequestProps) {
  if (request.state === 'open') return <OpenRequestCard request={request} />;
  if (request.booking) return <BookedRequestCard request={request} booking={request.booking} />;
  return <EndedRequestCard request={request} />;
}

export function HomeScreen() {
  const { t } = useTranslation(['requests', 'common']);
  const query = useRequests();
  const requests = flattenPages(query.data);
  return (
    <Screen scroll={false} header={<HomeHeader />}>
      <PagedList
        query={query}
        items={requests}
        keyExtractor={(request) => request.id}
        getItemType={(request) => request.state}
        renderItem={(request, index) => (
          <>
            {request.state !== requests[index - 1]?.state && (
              <SectionHeader
                title={t(`common:requestStates.${request.state}`)}
                className="pb-3 pt-1"
              />
            )}
            <RequestCard request={request} />
          </>
        )}
        skeleton={
          <SkeletonList>
            <Skeleton className="my-1 h-4 w-16" />
            <PictureCardSkeleton />
            <RowSkeleton />
            <RowSkeleton />
          </SkeletonList>
        }
        empty={
          <EmptyState
            illustration="requests"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={{
              label: t('common:actions.postStay'),
              icon: Plus,
              onPress: startRequest,
            }}
          />
        }
      />
    </Screen>
  );
}
