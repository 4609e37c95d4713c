export { StoryScreen as default } from '../../features/story/screens/StoryScreen';
