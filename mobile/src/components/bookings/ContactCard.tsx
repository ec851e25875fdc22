import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import { Card, Divider, Icon, ListRow, Text, Touchable, type IconComponent } from '@/components/ui';
import { openExternalLink } from '@/lib/external-links';
import { toast } from '@/lib/toast';
import type { Booking, BookingContact } from '@/services/bookings';

import { getOtherSide } from './booking-display';
import { buildMapsUrl } from './maps-url';

interface ContactActionProps {
  icon: IconComponent;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function ContactAction({ icon, label, ...touchableProps }: ContactActionProps) {
  return (
    <Touchable className="min-h-14 grow items-center justify-center gap-1 px-2" {...touchableProps}>
      <Icon icon={icon} color="accent" />
      <Text variant="captionStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

export function ContactCard({ booking, contact }: { booking: Booking; contact: BookingContact }) {
  const { t } = useTranslation('bookings');
  const name = getOtherSide(booking).display_name;

  async function copyAddress() {
    await Clipboard.setStringAsync(contact.address);
    toast.success(t('detail.addressCopied'));
  }

  return (
    <Card padded={false}>
      <MapThumbnail
        center={contact}
        accessibilityLabel={t('detail.mapLabel', { name: booking.place.name })}
        className="h-32"
      />
      <View className="py-2">
        <ListRow icon={MapPin} title={contact.address} className="py-1.5" />
        <ListRow
          icon={Phone}
          title={contact.formatted_phone}
          subtitle={t(booking.role === 'host' ? 'detail.yourGuest' : 'detail.yourHost', { name })}
          className="py-1.5"
        />
      </View>
      <Divider className="mx-4" />
      <View className="flex-row flex-wrap px-1 py-1.5">
        <ContactAction
          icon={Phone}
          label={t('detail.call')}
          accessibilityLabel={t('detail.callName', { name })}
          onPress={() => openExternalLink(`tel:${contact.phone}`, t('detail.cannotCall'))}
        />
        <ContactAction
          icon={MessageCircle}
          label={t('detail.message')}
          accessibilityLabel={t('detail.messageName', { name })}
          onPress={() => router.push(`/threads/${booking.response_id}`)}
        />
        {booking.role === 'traveller' && (
          <ContactAction
            icon={Navigation}
            label={t('detail.directions')}
            onPress={() =>
              openExternalLink(
                buildMapsUrl(contact, booking.place.name),
                t('detail.cannotOpenMaps'),
              )
            }
          />
        )}
        <ContactAction
          icon={Copy}
          label={t('detail.copy')}
          accessibilityLabel={t('detail.copyAddress')}
          onPress={copyAddress}
        />
      </View>
    </Card>
  );
}
