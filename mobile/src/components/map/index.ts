export { CitySearch } from './CitySearch';
export { MapSurface } from './MapSurface';
export { MapThumbnail } from './MapThumbnail';
export { MyLocationButton } from './MyLocationButton';
export { useInitialMapCenter, WORLD_CAMERA } from './use-initial-map-center';
