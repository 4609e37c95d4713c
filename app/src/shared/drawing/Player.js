export { LottiePlayer as Player } from './LottiePlayer';
