export { EditPlaceScreen as default } from '@/components/place-editor/EditPlaceScreen';
