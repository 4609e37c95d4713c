import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

// expo-audio deactivates the iOS audio session 100 ms after playback stops, ending any recording.
const SESSION_DEACTIVATION_DELAY_MS = 200;

/** Switches the audio session to recording. Rejects if the microphone permission is denied. */
export async function prepareInput() {
  const delay = new Promise((resolve) => setTimeout(resolve, SESSION_DEACTIVATION_DELAY_MS));
  const current = await getRecordingPermissionsAsync();
  const { granted, status } = current.granted ? current : await requestRecordingPermissionsAsync();
  if (!granted) throw new Error(`Microphone permission status is "${status}"`);
  await delay;
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: true,
    interruptionMode: 'duckOthers',
  });
}

/** Deletes the recording at `uri`, and any that a terminated process left in the same directory. */
export function deleteRecording(uri) {
  for (const file of new File(uri).parentDirectory.list()) {
    if (file.name.startsWith('recording-')) file.delete();
  }
}

/** The `Notice` action that lets the learner grant a denied permission. */
export const PERMISSION_ACTION = { title: 'Open settings', onPress: () => Linking.openSettings() };
