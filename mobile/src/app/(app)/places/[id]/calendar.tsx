export { PlaceCalendarScreen as default } from '@/components/place-calendar/PlaceCalendarScreen';
