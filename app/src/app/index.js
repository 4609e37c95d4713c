export { EntryScreen as default } from '../features/onboarding/screens/EntryScreen';
