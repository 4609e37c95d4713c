export { WordsScreen as default } from '../features/dictionary/screens/WordsScreen';
