export { ModeScreen as default } from '../../features/practice/screens/ModeScreen';
