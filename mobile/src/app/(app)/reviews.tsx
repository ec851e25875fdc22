export { OwnReviewsScreen as default } from '@/components/reviews/OwnReviewsScreen';
