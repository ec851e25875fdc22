export { RequestDetailsScreen as default } from '@/components/new-request/RequestDetailsScreen';
