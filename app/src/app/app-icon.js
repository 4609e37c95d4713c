export { AppIconScreen as default } from '../features/settings/screens/AppIconScreen';
