import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Bundled assets are on the device, and open without a connection. */
export const ASSETS_ARE_LOCAL = true;

/** A file that ships in the app. Android keeps it in the archive until it is copied out. */
export async function openAsset(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri);
}
