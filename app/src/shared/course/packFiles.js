import { bundledFiles } from '../../../packs';
import { openAsset } from './openAsset';

/** One file of the installed course: an expo-file-system File on phones, a Blob in a browser. */
export const openPackFile = async (path) => openAsset(bundledFiles[path]());
