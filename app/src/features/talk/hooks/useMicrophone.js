import { useAudioRecorder } from 'expo-audio';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { playingSound, watchSpeaker } from '../../../shared/audio/speaker';
import { createMicrophone, RECORDING_OPTIONS } from '../services/microphone';

const RECORDING_TIMEOUT_MS = 30_000;

/** Records one answer at a time. On blur or unmount it frees the microphone and deletes the file. */
export function useMicrophone() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [{ status, uri }, setState] = useState({ status: 'idle' });
  const microphone = useMemo(() => createMicrophone(recorder, setState), [recorder]);
  const { stopRecording, discardRecording } = microphone;
  const isActive = status === 'starting' || status === 'recording';

  useFocusEffect(useCallback(() => discardRecording, [discardRecording]));

  // Any playback switches the audio session out of recording mode.
  useEffect(() => {
    if (!isActive) return undefined;
    return watchSpeaker(() => {
      if (playingSound()) discardRecording();
    });
  }, [isActive, discardRecording]);

  useEffect(() => {
    // Not while starting: Android's permission dialog also moves the app to the background.
    if (status !== 'recording') return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') discardRecording();
    });
    const timeoutId = setTimeout(stopRecording, RECORDING_TIMEOUT_MS);
    return () => {
      subscription.remove();
      clearTimeout(timeoutId);
    };
  }, [status, stopRecording, discardRecording]);

  return { recorder, status, uri, ...microphone };
}
