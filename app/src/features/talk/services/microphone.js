import { RecordingPresets } from 'expo-audio';
import { prepareOutput } from '../../../shared/audio/output';
import { stopSound } from '../../../shared/audio/speaker';
import { deleteRecording, prepareInput } from './input';

export const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
};

/**
 * Wraps an expo-audio `recorder` so that its operations never overlap and at most one recording
 * exists. `onChange` receives `{status, uri?}`, where `status` is idle, starting, recording,
 * recorded or unavailable.
 */
export function createMicrophone(recorder, onChange) {
  let queue = Promise.resolve();
  let latestOperationId = 0;
  let isRecorderActive = false;
  let uri = null;

  /** Queues `operation(isSuperseded)`, and reports the state it returns unless it is superseded. */
  function enqueueOperation(operation, failureStatus) {
    const operationId = ++latestOperationId;
    const isSuperseded = () => operationId !== latestOperationId;
    queue = queue.then(async () => {
      const state = await operation(isSuperseded).catch(() => ({ status: failureStatus }));
      if (!isSuperseded()) onChange(state);
    });
  }

  async function stopRecorder() {
    if (!isRecorderActive) return;
    isRecorderActive = false;
    try {
      await recorder.stop();
      uri = recorder.uri;
    } finally {
      await prepareOutput();
    }
  }

  async function finishRecording() {
    await stopRecorder();
    return uri ? { status: 'recorded', uri } : { status: 'idle' };
  }

  async function resetRecorder() {
    // Unmounting releases the native recorder, which stops it and makes later calls throw.
    await stopRecorder().catch(() => {});
    const staleUri = uri;
    uri = null;
    if (staleUri) deleteRecording(staleUri);
    return { status: 'idle' };
  }

  async function startRecorder(isSuperseded) {
    await resetRecorder();
    await prepareInput();
    if (isSuperseded()) {
      await prepareOutput();
      return { status: 'idle' };
    }
    // Set first, so that the next reset restores the audio mode even if preparing fails.
    isRecorderActive = true;
    // With options, iOS creates a new file. Its `uri` is unreadable once the recorder is released.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    uri = recorder.uri;
    // Even if superseded by now: a browser frees the microphone only when a recording stops.
    recorder.record();
    return { status: 'recording' };
  }

  return {
    startRecording() {
      stopSound();
      onChange({ status: 'starting' });
      enqueueOperation(startRecorder, 'unavailable');
    },
    stopRecording() {
      enqueueOperation(finishRecording, 'unavailable');
    },
    discardRecording() {
      onChange({ status: 'idle' });
      enqueueOperation(resetRecorder, 'idle');
    },
  };
}
