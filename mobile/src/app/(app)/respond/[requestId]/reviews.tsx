export { GuestReviewsScreen as default } from '@/components/reviews/GuestReviewsScreen';
