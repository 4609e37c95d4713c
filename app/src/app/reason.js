export { ReasonScreen as default } from '../features/onboarding/screens/ReasonScreen';
