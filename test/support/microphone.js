/**
 * Instruments `page` to count its active microphone streams and undeleted recordings.
 * @returns {Promise<() => Promise<{streamCount: number, recordingCount: number}>>}
 */
export async function trackMicrophone(page) {
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const { createObjectURL, revokeObjectURL } = URL;
    const streams = [];
    const recordingUrls = new Set();

    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      streams.push(stream);
      return stream;
    };
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      if (blob.type.includes('webm')) recordingUrls.add(url);
      return url;
    };
    URL.revokeObjectURL = (url) => {
      recordingUrls.delete(url);
      revokeObjectURL(url);
    };
    globalThis.getMicrophoneUsage = () => ({
      streamCount: streams.filter((stream) => stream.active).length,
      recordingCount: recordingUrls.size,
    });
  });
  return () => page.evaluate(() => globalThis.getMicrophoneUsage());
}

/** Makes `getUserMedia` reject, because Chromium's fake device always grants the permission. */
export async function denyMicrophone(page) {
  await page.addInitScript(() => {
    const error = new DOMException('Permission denied', 'NotAllowedError');
    navigator.mediaDevices.getUserMedia = () => Promise.reject(error);
  });
}
