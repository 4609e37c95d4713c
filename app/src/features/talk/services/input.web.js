/** The browser prompts for permission when the recorder calls `getUserMedia`. */
export const prepareInput = async () => {};

export const deleteRecording = (uri) => URL.revokeObjectURL(uri);

/** A page cannot open the browser's permission settings. */
export const PERMISSION_ACTION = null;
