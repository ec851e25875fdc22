export { PersonalDetailsScreen as default } from '@/components/profile/PersonalDetailsScreen';
