import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import {
  Avatar,
  Button,
  Card,
  DateTile,
  Icon,
  IconButton,
  IconText,
  ListRow,
  Rating,
  Text,
  type IconComponent,
} from '@/components/ui';
import { formatClockTime, formatWeekdayDate } from '@/lib/dates';
import { AMENITY_ICONS } from '@/lib/place-attributes';
import { formatDistance } from '@/lib/text';
import type { ResponseDetail } from '@/services/responses';

import { OfferBadge } from './OfferBadge';

// The server moves the position by up to 500 m, so this circle contains the place.
const APPROXIMATE_AREA_RADIUS_KM = 0.5;
const COLLAPSED_LINE_COUNT = 5;
const LONG_DESCRIPTION_LENGTH = 300;

interface SectionProps {
  response: ResponseDetail;
}

export function PlaceSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-3 pt-3">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
    </View>
  );
}

function CapacityTile({ icon, label }: { icon: IconComponent; label: string }) {
  return (
    <View className="min-w-[30%] grow items-center gap-1.5 rounded-input bg-card px-1 py-3">
      <Icon icon={icon} color="accent" />
      <Text variant="captionStrong" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function PlaceOverview({ response }: SectionProps) {
  const { t } = useTranslation(['offers', 'common']);
  const { place } = response;
  const type = t(`common:placeTypes.${place.place_type}`);
  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {place.name}
        </Text>
        <Text color="muted">
          {place.city_name ? t('place.typeInCity', { type, city: place.city_name }) : type}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Rating
            average={place.rating_avg}
            count={place.rating_count}
            emptyLabel={t('noReviews')}
          />
          <OfferBadge offer={response} request={response.request} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <CapacityTile icon={Users} label={t('common:guests', { count: place.max_guests })} />
        <CapacityTile icon={DoorOpen} label={t('place.bedrooms', { count: place.bedroom_count })} />
        <CapacityTile icon={BedDouble} label={t('place.beds', { count: place.bed_count })} />
      </View>
    </>
  );
}

export function PlaceHost({ response }: SectionProps) {
  const { t } = useTranslation('offers');
  const name = response.host.display_name;
  const isOpen = response.allowed_actions.length > 0;
  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={name} />}
        title={t('place.hostedBy', { name })}
        subtitle={isOpen ? t('place.hostHint') : undefined}
        trailing={
          (isOpen || response.has_thread) && (
            <IconButton
              icon={MessageCircle}
              label={t('chatWithPlace', { name })}
              badgeCount={response.unread_count}
              onPress={() => router.push(`/threads/${response.id}`)}
            />
          )
        }
      />
    </Card>
  );
}

export function PlaceDescription({ response: { place } }: SectionProps) {
  const { t } = useTranslation('offers');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && place.description.length > LONG_DESCRIPTION_LENGTH;
  if (!place.description) return null;
  return (
    <PlaceSection title={t('place.about')}>
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {place.description}
      </Text>
      {isCollapsed && (
        <Button
          variant="link"
          size="medium"
          label={t('place.readMore')}
          onPress={() => setIsExpanded(true)}
          className="-my-3 self-start px-0"
        />
      )}
    </PlaceSection>
  );
}

export function PlaceAmenities({ response: { place } }: SectionProps) {
  const { t } = useTranslation(['offers', 'common']);
  if (place.amenities.length === 0) return null;
  return (
    <PlaceSection title={t('place.amenities')}>
      <Card className="flex-row flex-wrap gap-y-3.5">
        {place.amenities.map((amenity) => (
          <View
            key={amenity}
            className="min-w-36 grow basis-1/2 flex-row items-center gap-2.5 pr-1"
          >
            <Icon icon={AMENITY_ICONS[amenity]} size={18} />
            <Text className="flex-1">{t(`common:amenities.${amenity}`)}</Text>
          </View>
        ))}
      </Card>
    </PlaceSection>
  );
}

export function PlaceStay({ response: { place, request, allowed_actions } }: SectionProps) {
  const { t } = useTranslation('offers');
  return (
    <PlaceSection title={t('place.stay')}>
      <View className="flex-row gap-2">
        <DateTile
          surface="card"
          label={t('place.checkInFrom', { time: formatClockTime(place.check_in_time) })}
          value={formatWeekdayDate(request.check_in)}
        />
        <DateTile
          surface="card"
          label={t('place.checkOutBy', { time: formatClockTime(place.check_out_time) })}
          value={formatWeekdayDate(request.check_out)}
        />
      </View>
      {allowed_actions.includes('book') && (
        <IconText icon={Info} text={t('place.offerHoldsNoDates')} />
      )}
    </PlaceSection>
  );
}

export function PlaceArea({ response: { place, distance_km, allowed_actions } }: SectionProps) {
  const { t } = useTranslation('offers');
  return (
    <PlaceSection title={t('place.area')}>
      <Card padded={false}>
        <MapThumbnail
          center={{ lat: place.approximate_lat, lng: place.approximate_lng }}
          radiusKm={APPROXIMATE_AREA_RADIUS_KM}
          showPin={false}
          accessibilityLabel={t('place.areaMap', { name: place.name })}
          className="h-40"
        />
        <ListRow
          icon={MapPin}
          title={t('place.distance', { distance: formatDistance(distance_km) })}
          subtitle={allowed_actions.includes('book') ? t('place.addressHint') : undefined}
        />
      </Card>
    </PlaceSection>
  );
}
