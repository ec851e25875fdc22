export { RespondScreen as default } from '@/components/respond/RespondScreen';
