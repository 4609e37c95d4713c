import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

function createFocusedStore(store, navigation) {
  function subscribe(listener) {
    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation.isFocused()) listener();
    });
    const unsubscribeFromFocus = navigation.addListener('focus', listener);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }
  return { ...store, subscribe };
}

/**
 * Delays store notifications to a screen until it has the focus. Navigators keep hidden screens
 * mounted, and rendering them on every answer would delay the feedback.
 */
function FocusedStoreProvider({ navigation, children }) {
  const store = useStore();
  const focusedStore = useMemo(() => createFocusedStore(store, navigation), [store, navigation]);
  return <Provider store={focusedStore}>{children}</Provider>;
}

/** The `screenLayout` of every navigator. */
export const renderScreenLayout = (props) => <FocusedStoreProvider {...props} />;
