export { PlaceScreen as default } from '../../features/talk/screens/PlaceScreen';
