export { PlaceEditor as default } from '@/components/place-editor/PlaceEditor';
