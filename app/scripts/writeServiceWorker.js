import path from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Writes the service worker that precaches the export in `websiteDirectory`. Pack files are
 * excluded: the app downloads and verifies them itself. A new worker waits for the SKIP_WAITING
 * message from device/serviceWorker.web.js.
 */
export async function writeServiceWorker(websiteDirectory) {
  const { warnings } = await generateSW({
    swDest: path.join(websiteDirectory, 'sw.js'),
    globDirectory: websiteDirectory,
    globPatterns: [
      '*.{html,ico,png,webmanifest}',
      '_expo/**',
      'assets/!(packs)/**',
      'assets/packs/manifest.*',
    ],
    // The default would exclude the fonts, which are exported under a node_modules path.
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5e6,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|health)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
