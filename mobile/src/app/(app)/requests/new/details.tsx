export { RequestFormScreen as default } from '@/components/new-request/RequestFormScreen';
