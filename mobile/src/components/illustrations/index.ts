export { PlaceCover } from './PlaceCover';
export { PlacePicture } from './PlacePicture';
export { SpotIllustration } from './SpotIllustration';
export { WelcomeHero } from './WelcomeHero';
export { Wordmark } from './Wordmark';
