export { PlaceCover } from './PlaceCover';
export { PlacePicture } from './PlacePicture';
export { WelcomeHero } from './WelcomeHero';
export { Wordmark } from './Wordmark';
