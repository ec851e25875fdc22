export { CalendarSyncScreen as default } from '@/components/calendar-sync/CalendarSyncScreen';
