// On Android, a ScrollView outside the gesture root intercepts a tile's vertical drag.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
