import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the event that Android sends for its Back button or gesture. */
export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
