// Builds the release into dist/. `--platform web` builds the website alone.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildRelease } from './buildRelease.js';

const { values } = parseArgs({
  options: { platform: { type: 'string', multiple: true, default: ['web', 'ios', 'android'] } },
});

await buildRelease(path.resolve(import.meta.dirname, '../dist'), values.platform);
console.log('The release is in app/dist, and holds nothing from dev/.');
