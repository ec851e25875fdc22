export { RequestMapScreen as default } from '@/components/new-request/RequestMapScreen';
