import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type { IconComponent } from '@/components/ui';
import type { NotificationKind } from '@/services/notifications';
import type { Tone } from '@/theme';

export const KIND_APPEARANCES: Record<NotificationKind, { icon: IconComponent; tone: Tone }> = {
  request_received: { icon: Inbox, tone: 'accent' },
  request_booked_elsewhere: { icon: CircleOff, tone: 'neutral' },
  request_cancelled: { icon: CircleOff, tone: 'neutral' },
  request_expired: { icon: Clock, tone: 'neutral' },
  offer_accepted: { icon: Check, tone: 'success' },
  offer_countered: { icon: ArrowLeftRight, tone: 'info' },
  offer_declined: { icon: X, tone: 'neutral' },
  offer_withdrawn: { icon: CircleOff, tone: 'warning' },
  place_unavailable: { icon: CircleOff, tone: 'neutral' },
  booking_confirmed: { icon: CalendarCheck, tone: 'success' },
  booking_cancelled: { icon: CalendarX, tone: 'danger' },
  calendar_conflict: { icon: TriangleAlert, tone: 'danger' },
  message_received: { icon: MessageCircle, tone: 'info' },
  review_requested: { icon: PenLine, tone: 'accent' },
  review_received: { icon: Star, tone: 'accent' },
  review_reminder: { icon: Clock, tone: 'warning' },
  review_published: { icon: Star, tone: 'success' },
};

/** A newer server can send a kind that this version of the app does not know. */
export function isKnownKind(kind: string): kind is NotificationKind {
  return kind in KIND_APPEARANCES;
}
