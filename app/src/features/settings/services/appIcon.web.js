import { toSvg } from '../../../shared/drawing/toSvg';
import { appIcon, ICON_BOX, tileOf } from '../../../shared/mascot/appIcons';

export const ICON_NOTE = 'Choose the icon on this browser’s tab.';

function setFavicon(id) {
  const link = document.querySelector('link[rel~="icon"]') ?? document.createElement('link');
  const svg = toSvg(tileOf(appIcon(id)), ICON_BOX);
  const href = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  document.head.append(Object.assign(link, { rel: 'icon', type: 'image/svg+xml', href }));
}

/** Changes the tab's icon, which cannot fail. */
export async function applyAppIcon(id) {
  setFavicon(id);
  return null;
}

/** Settles the icon as the app opens, and returns its id. A tab forgets its icon on each load. */
export function restoreAppIcon(savedId) {
  setFavicon(savedId);
  return savedId;
}
