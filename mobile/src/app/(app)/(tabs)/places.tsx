export { MyPlacesScreen as default } from '@/components/places/MyPlacesScreen';
