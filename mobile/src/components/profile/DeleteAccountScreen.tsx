import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicture } from '@/components/illustrations';
import {
  ActionBar,
  BackHeader,
  Button,
  ConfirmationSheet,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDateRange } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { toast } from '@/lib/toast';
import { useBlockingBookings, useDeleteAccount } from '@/services/account';
import type { BookingSummary } from '@/services/bookings';
import { toastError } from '@/services/error-messages';
import { useCurrentUser } from '@/services/me';

const CONSEQUENCES = [
  { name: 'activity', icon: CalendarX },
  { name: 'data', icon: Eraser },
  { name: 'content', icon: MessagesSquare },
] as const;

function BlockingBookings({ bookings }: { bookings: BookingSummary[] }) {
  const { t } = useTranslation('profile');
  const count = bookings.length;
  return (
    <>
      <Notice
        tone="warning"
        title={t('deletion.blockedTitle', { count })}
        message={t('deletion.blockedMessage', { count })}
      />
      <ListGroup>
        {bookings.map(({ id, place, role, check_in, check_out }) => (
          <ListRow
            key={id}
            leading={<PlacePicture place={place} className="h-11 w-11 rounded-tile" />}
            title={place.name}
            subtitle={joinDetails(
              t(role === 'host' ? 'deletion.asHost' : 'deletion.asGuest'),
              formatDateRange(check_in, check_out),
            )}
            onPress={() => router.push(`/bookings/${id}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const { data: user } = useCurrentUser();
  // The server checks again, so a failure of this query does not prevent the deletion.
  const { data: bookings = [], isLoading, refetch } = useBlockingBookings();
  const deleteAccount = useDeleteAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isBlocked = bookings.length > 0;

  function showDeletionError(error: unknown) {
    setIsSheetVisible(false);
    toastError(error);
  }

  // Deletion unmounts this screen, which would drop the callbacks of `mutate`.
  function submitDeletion() {
    deleteAccount.mutateAsync().then(() => toast.success(t('deletion.done')), showDeletionError);
  }

  return (
    <Screen
      header={<BackHeader title={t('deletion.title')} subtitle={user?.email} />}
      onRefresh={refetch}
      footer={
        <ActionBar
          note={isBlocked ? t('deletion.blockedNote') : undefined}
          offlineNote={t('deletion.offline')}
        >
          <Button
            variant="danger"
            label={t('deletion.action')}
            loading={isLoading}
            disabled={isBlocked || !isOnline}
            onPress={() => setIsSheetVisible(true)}
          />
        </ActionBar>
      }
    >
      {isBlocked && <BlockingBookings bookings={bookings} />}
      <SectionHeader title={t('deletion.consequencesTitle')} />
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
      <ConfirmationSheet
        destructive
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email: user?.email })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        offlineNote={t('deletion.offline')}
        loading={deleteAccount.isPending}
        onConfirm={submitDeletion}
      />
    </Screen>
  );
}
