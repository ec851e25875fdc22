export { PlaceCover } from './PlaceCover';
export { SpotIllustration } from './SpotIllustration';
export { WelcomeHero } from './WelcomeHero';
export { Wordmark } from './Wordmark';
