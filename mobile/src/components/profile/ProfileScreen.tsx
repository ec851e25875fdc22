import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  Divider,
  ListGroup,
  ListRow,
  Rating,
  Screen,
  SectionHeader,
  TabHeader,
  Text,
} from '@/components/ui';
import { formatMonthYear } from '@/lib/instants';
import { type CurrentUser, useCurrentUser } from '@/services/me';
import { useRole } from '@/stores/role';

import { RoleSwitch } from './RoleSwitch';
import { SignOutButton } from './SignOutButton';

function IdentityCard({ user }: { user: CurrentUser }) {
  const { t } = useTranslation('profile');
  return (
    <Card padded={false}>
      <View className="flex-row items-center gap-4 p-4">
        <Avatar name={user.display_name} size={68} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {user.display_name}
          </Text>
          <Rating
            average={user.rating_avg}
            count={user.rating_count}
            countLabel={t('guestReviews', { count: user.rating_count })}
            emptyLabel={t('noRating')}
          />
          <Text variant="caption" color="muted">
            {t('joined', { month: formatMonthYear(user.created_at) })}
          </Text>
        </View>
      </View>
      <Divider className="mx-4" />
      <ListRow
        icon={Star}
        title={t('rows.reviews')}
        subtitle={t('rows.reviewsHint')}
        onPress={() => router.push('/reviews')}
      />
    </Card>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const role = useRole();
  const { data: user, refetch } = useCurrentUser();
  if (!user) return null;

  return (
    <Screen
      header={<TabHeader eyebrow={t(`eyebrow.${role}`)} title={t('title')} />}
      onRefresh={refetch}
    >
      <IdentityCard user={user} />
      <RoleSwitch />

      <SectionHeader title={t('sections.account')} />
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('rows.details')}
          subtitle={user.formatted_phone}
          onPress={() => router.push('/settings/personal-details')}
        />
        <ListRow
          icon={KeyRound}
          title={t('rows.password')}
          value={user.has_password ? undefined : t('rows.passwordUnset')}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          icon={Bell}
          title={t('rows.notifications')}
          onPress={() => router.push('/settings/notifications')}
        />
      </ListGroup>

      <SectionHeader title={t('sections.support')} />
      <ListGroup>
        <ListRow
          icon={Ban}
          title={t('rows.blockedUsers')}
          onPress={() => router.push('/settings/blocked-users')}
        />
        <ListRow
          icon={Info}
          title={t('rows.about')}
          onPress={() => router.push('/settings/about')}
        />
      </ListGroup>

      <SignOutButton />
      <Button
        variant="dangerGhost"
        size="medium"
        label={t('deletion.title')}
        onPress={() => router.push('/settings/delete-account')}
        className="self-center"
      />
    </Screen>
  );
}
