import { useContext } from 'react';
import { Platform } from 'react-native';
import { TARGET } from '../theme';
import { TabBarCoverContext } from './useContentStyle';

/** On the web, offsets a control's focus ring and scrolls it clear of the tab bar on focus. */
export function useFocusStyle() {
  const coveredHeight = useContext(TabBarCoverContext);
  const scrollMarginBottom = coveredHeight > 0 ? coveredHeight + TARGET : 0;
  return Platform.select({ web: { outlineOffset: 2, scrollMarginBottom } });
}
