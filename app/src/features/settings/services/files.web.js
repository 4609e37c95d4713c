const DOWNLOAD_MS = 60_000;

/** Downloads a JSON file. */
export async function saveFile(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

/** The text of a file that the document picker returned. */
export const readPickedFile = ({ file }) => file.text();
