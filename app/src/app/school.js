export { SchoolScreen as default } from '../features/profile/screens/SchoolScreen';
