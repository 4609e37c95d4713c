import { useEffect, useEffectEvent } from 'react';
import { useSetting } from '../hooks/useSetting';
import { restoreAppIcon } from '../services/appIcon';

/** Brings the icon shown and the icon saved into step as the app opens. */
export function AppIconKeeper() {
  const { value, onChange } = useSetting('iconId');
  const restore = useEffectEvent(() => {
    const shown = restoreAppIcon(value);
    if (shown !== value) onChange(shown);
  });

  useEffect(() => restore(), []);

  return null;
}
