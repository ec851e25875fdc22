import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  ListGroup,
  OfflineNote,
  QueryBoundary,
  RowSkeleton,
  Screen,
  SectionHeader,
  SkeletonList,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  type NotificationPreferences,
  useNotificationPreferences,
  useOptimisticPreferences,
  useUpdateNotificationPreferences,
} from '@/services/notification-preferences';

import { MinimumBudgetRow } from './MinimumBudgetRow';
import { PushPermissionNotice } from './PushPermissionNotice';
import { QuietHoursFields } from './QuietHoursFields';

const CATEGORY_ICONS = {
  push_offers: Tag,
  push_messages: MessageCircle,
  push_bookings: CalendarCheck,
  push_reviews: Star,
  push_new_requests: Inbox,
};

function PreferenceSections({ saved }: { saved: NotificationPreferences }) {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const preferences = useOptimisticPreferences(saved);
  const { mutate: update } = useUpdateNotificationPreferences();

  function renderCategory(category: keyof typeof CATEGORY_ICONS) {
    return (
      <SwitchRow
        icon={CATEGORY_ICONS[category]}
        title={t(`settings.categories.${category}.title`)}
        subtitle={t(`settings.categories.${category}.subtitle`)}
        value={preferences[category]}
        onValueChange={(isEnabled) => update({ [category]: isEnabled })}
        disabled={!isOnline}
      />
    );
  }

  return (
    <>
      <OfflineNote message={t('settings.offline')} />
      <SectionHeader title={t('settings.generalSection')} />
      <ListGroup>
        {renderCategory('push_offers')}
        {renderCategory('push_messages')}
        {renderCategory('push_bookings')}
        {renderCategory('push_reviews')}
      </ListGroup>
      <SectionHeader title={t('settings.hostSection')} />
      <ListGroup>
        {renderCategory('push_new_requests')}
        {preferences.push_new_requests && (
          <MinimumBudgetRow preferences={saved} disabled={!isOnline} />
        )}
        {preferences.push_new_requests && (
          <QuietHoursFields preferences={preferences} disabled={!isOnline} onChange={update} />
        )}
      </ListGroup>
      <Text variant="caption" color="muted" className="px-1">
        {t('settings.footnote')}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotificationPreferences();
  return (
    <Screen header={<BackHeader title={t('settings.title')} />} onRefresh={query.refetch}>
      <PushPermissionNotice />
      <QueryBoundary
        query={query}
        skeleton={
          <SkeletonList count={6}>
            <RowSkeleton />
          </SkeletonList>
        }
      >
        {(preferences) => <PreferenceSections saved={preferences} />}
      </QueryBoundary>
    </Screen>
  );
}
