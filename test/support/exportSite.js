import path from 'node:path';
import { runExpo } from '@fole/app/scripts/runExpo.js';

const dev = path.resolve(import.meta.dirname, '../../dev');

/** The web export of the dev entry. Runs with different directories can run concurrently. */
export const siteDirectory = path.resolve(process.env.JOURNEY_SITE ?? path.join(dev, 'dist'));

export default async function exportSite() {
  if (process.env.JOURNEY_SKIP_EXPORT) return;
  // Minifying doubles the export time. The release journeys cover minified code.
  await runExpo(dev, ['export', '--platform', 'web', '--no-minify', '--output-dir', siteDirectory]);
}
