export { FriendsScreen as default } from '../../features/friends/screens/FriendsScreen';
