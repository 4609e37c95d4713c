import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A file that ships in the app. Android keeps it in the archive until it is copied out. */
export async function openAsset(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri);
}
