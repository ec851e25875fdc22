export { HomeScreen as default } from '@/components/requests/HomeScreen';
