export { LessonScreen as default } from '../../features/lesson/screens/LessonScreen';
