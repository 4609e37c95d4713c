import { Asset } from 'expo-asset';

/** Bundled assets are on the web server, and must be downloaded for offline use. */
export const ASSETS_ARE_LOCAL = false;

/** A file that ships with the website, as a Blob. */
export async function openAsset(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`A course file answered ${response.status}.`);
  return response.blob();
}
