import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describeApp } from '../app.config.js';
import { darkColors, lightColors } from '../src/shared/theme/colors.js';

const { name, description } = describeApp('.');

const WEB_MANIFEST = {
  id: '/',
  name,
  short_name: name,
  description,
  lang: 'en',
  categories: ['education'],
  start_url: '/',
  display: 'standalone',
  background_color: lightColors.page,
  theme_color: lightColors.page,
  icons: [192, 512].map((size) => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
  })),
};

/** Sets the background for `colorScheme` before any script has run. */
function renderColorTags(colorScheme, colors) {
  const media = `(prefers-color-scheme: ${colorScheme})`;
  return `<meta name="theme-color" media="${media}" content="${colors.page}" />
<style media="${media}">html { background: ${colors.page}; }</style>`;
}

const HEAD_TAGS = `<meta name="description" content="${description}" />
<link rel="manifest" href="/manifest.webmanifest" />
<link rel="apple-touch-icon" href="/icon-192.png" />
${renderColorTags('light', lightColors)}
${renderColorTags('dark', darkColors)}`;

/** Makes the export in `websiteDirectory` installable: writes its web app manifest and links it. */
export async function writeWebManifest(websiteDirectory) {
  const indexPath = path.join(websiteDirectory, 'index.html');
  const manifestPath = path.join(websiteDirectory, 'manifest.webmanifest');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('</head>', `${HEAD_TAGS}\n</head>`));
  await writeFile(manifestPath, JSON.stringify(WEB_MANIFEST));
}
