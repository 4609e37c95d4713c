import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a JSON file to the share sheet, from which it is saved or sent to another device. */
export async function saveFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The text of a file that the document picker returned. */
export const readPickedFile = ({ uri }) => new File(uri).text();
