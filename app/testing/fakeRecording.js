// A fake of expo-audio's recorder and of the files it writes. It enforces the preconditions of
// AudioRecorder.swift and AudioRecorder.kt.

import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** The state of the simulated phone, which tests set and inspect. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    directory: Platform.select({ ios: 'file:///cache/ExpoAudio', android: 'file:///cache/Audio' }),
    files: new Set(),
    hasMicrophone: true,
    isPermitted: true,
    permissionDialog: null,
    allowsRecording: false,
    isRecording: false,
    decibels: -160,
  });
}

class FakeRecorder {
  isReleased = false;
  isPrepared = false;
  fileCount = 0;

  assertUsable() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
    if (!device.isPermitted) throw new Error('Recording permission has not been granted');
  }

  get uri() {
    this.assertUsable();
    return `${device.directory}/recording-${this.fileCount}.m4a`;
  }

  async prepareToRecordAsync() {
    this.assertUsable();
    if (!device.hasMicrophone) throw new Error('Failed to prepare recorder');
    if (Platform.OS === 'android' && this.isPrepared) throw new Error('Already prepared');
    this.isPrepared = true;
    this.fileCount += 1;
    device.files.add(this.uri);
  }

  record() {
    this.assertUsable();
    if (Platform.OS === 'ios' && !device.allowsRecording) throw new Error('Recording is disabled');
    device.isRecording = this.isPrepared;
  }

  async stop() {
    this.assertUsable();
    this.isPrepared = false;
    device.isRecording = false;
  }

  getStatus() {
    this.assertUsable();
    return { metering: device.decibels };
  }

  release() {
    this.isReleased = true;
    device.isRecording = false;
  }
}

function useAudioRecorder() {
  const [recorder] = useState(() => new FakeRecorder());
  useEffect(() => () => recorder.release(), [recorder]);
  return recorder;
}

export const recordingApi = {
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder,
  getRecordingPermissionsAsync: async () => ({ granted: device.isPermitted }),
  async requestRecordingPermissionsAsync() {
    device.isPermitted = await device.permissionDialog;
    return { granted: device.isPermitted };
  },
  async setAudioModeAsync({ allowsRecording }) {
    device.allowsRecording = allowsRecording;
  },
};

class FakeFile {
  constructor(uri) {
    this.uri = uri;
    this.name = uri.split('/').at(-1);
  }

  get parentDirectory() {
    const prefix = this.uri.slice(0, -this.name.length);
    const uris = [...device.files].filter((uri) => uri.startsWith(prefix));
    return { list: () => uris.map((uri) => new FakeFile(uri)) };
  }

  delete() {
    device.files.delete(this.uri);
  }
}

export const fileSystemApi = { File: FakeFile };
