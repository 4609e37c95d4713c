import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme';

/** How much of the window's foot the floating tab bar covers. */
export const TabBarCoverContext = createContext(0);

/** The style of scrolling content: a centred column that ends clear of the tab and home bars. */
export function useContentStyle() {
  const covered = Math.max(useContext(TabBarCoverContext), useSafeAreaInsets().bottom);
  return {
    ...column,
    flexGrow: 1,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    paddingBottom: covered + space.md,
  };
}
