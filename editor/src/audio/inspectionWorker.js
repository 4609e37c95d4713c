import { readFileSync } from 'node:fs';
import { findClipDefect } from './defects.js';

export default function inspectClip({ clipPath, speech }) {
  return findClipDefect(readFileSync(clipPath), speech);
}
