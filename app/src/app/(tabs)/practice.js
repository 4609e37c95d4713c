export { PracticeScreen as default } from '../../features/practice/screens/PracticeScreen';
