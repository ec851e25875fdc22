import type { Booking, BookingSummary } from '@/services/bookings';

export function getOtherSide(booking: Booking) {
  return booking.role === 'host' ? booking.traveller : booking.host;
}

export function isCurrentStay(booking: BookingSummary): boolean {
  return booking.state === 'confirmed' && booking.has_started;
}
