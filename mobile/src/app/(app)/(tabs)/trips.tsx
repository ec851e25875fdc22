export { TripsScreen as default } from '@/components/bookings/TripsScreen';
