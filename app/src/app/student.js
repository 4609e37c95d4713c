export { StudentScreen as default } from '../features/account/screens/StudentScreen';
