export { PlacePicture } from '@/components/illustrations';
