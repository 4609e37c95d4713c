import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import sharp from 'sharp';

async function removeIconAlpha(config) {
  const { platformProjectRoot, projectName } = config.modRequest;
  const catalogDirectory = path.join(platformProjectRoot, projectName, 'Images.xcassets');
  const iconPaths = (await readdir(catalogDirectory, { recursive: true }))
    .filter((name) => path.dirname(name).endsWith('.appiconset') && name.endsWith('.png'))
    .map((name) => path.join(catalogDirectory, name));

  for (const iconPath of iconPaths) {
    const icon = await readFile(iconPath);
    await sharp(icon).removeAlpha().toFile(iconPath);
  }
  return config;
}

/** expo-alternate-app-icons writes its icons with an alpha channel, which the App Store rejects. */
export const withOpaqueIosIcons = (config) =>
  configPlugins.withFinalizedMod(config, ['ios', removeIconAlpha]);
