import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { BookingSummary } from '@/services/bookings';

const STATE_TONES = { confirmed: 'success', completed: 'neutral', cancelled: 'danger' } as const;

export function BookingBadge({ booking }: { booking: Pick<BookingSummary, 'state'> }) {
  const { t } = useTranslation('common');
  return <Badge tone={STATE_TONES[booking.state]} label={t(`bookingStates.${booking.state}`)} />;
}
