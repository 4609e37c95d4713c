export { LevelTestScreen as default } from '../features/onboarding/screens/LevelTestScreen';
