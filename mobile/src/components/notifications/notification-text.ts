import { formatDateRange } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { i18n } from '@/locales/i18n';
import type { Notification, NotificationKind } from '@/services/notifications';

const t = i18n.getFixedT(null, 'notifications');

const KINDS_WITH_PRICE: NotificationKind[] = [
  'request_received',
  'offer_accepted',
  'offer_countered',
  'booking_confirmed',
];

function formatPlaces({ subject, place_count: placeCount }: Notification): string {
  const place = subject.place_name ?? t('activity.unnamedPlace');
  return placeCount > 1 ? t('activity.placeAndOthers', { place, count: placeCount - 1 }) : place;
}

export function formatNotificationTitle(notification: Notification): string {
  const { kind, role, subject } = notification;
  return t(`titles.${kind}`, {
    context: role === 'host' ? 'host' : undefined,
    guest: subject.traveller_name,
    places: formatPlaces(notification),
  });
}

export function formatNotificationDetails({ kind, role, subject }: Notification): string {
  const price = i18n.t('perNight', { amount: formatMoney(subject.nightly_minor, subject) });
  return joinDetails(
    (role === 'host' && subject.place_name) || subject.city_name,
    formatDateRange(subject.check_in, subject.check_out),
    KINDS_WITH_PRICE.includes(kind) ? price : undefined,
  );
}
