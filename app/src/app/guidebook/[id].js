export { GuidebookScreen as default } from '../../features/guidebook/screens/GuidebookScreen';
