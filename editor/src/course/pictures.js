import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** A Fluent Emoji Flat picture as SVG, or null if there is none by that name. */
export function pictureSvg(name) {
  const set = require('@iconify-json/fluent-emoji-flat/icons.json');
  if (!Object.hasOwn(set.icons, name)) return null;
  const { body, width = set.width, height = set.height } = set.icons[name];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}
