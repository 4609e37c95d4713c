import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '../src/shared/components/ConfirmDialog';
import { ToastProvider } from '../src/shared/components/Toast';
import { ServicesContext } from '../src/shared/services';
import { createStore } from '../src/shared/store';
import { ThemeProvider } from '../src/shared/theme/ThemeProvider';
import { WordSheetProvider } from '../src/shared/words/WordSheetProvider';

/**
 * Renders `ui` as a screen within the real router, store, theme, toasts and dialogs. Any other
 * address shows a blank screen, so a test follows a link with `getPathname()`. The router's
 * testing library turns Jest's fake timers on.
 * @param {object} [options]
 * @param {string} [options.route] The file that `ui` stands for, such as `unit/[id]`.
 * @param {string} [options.url] The address to open, such as `/unit/u01`.
 */
export function renderApp(
  ui,
  { store = createStore(), services, route = 'index', url = '/' } = {},
) {
  const handedIn = { billing: null, ...services };

  function Layout() {
    return (
      <ServicesContext value={handedIn}>
        <Provider store={store}>
          <ThemeProvider>
            <ToastProvider>
              <ConfirmProvider>
                <WordSheetProvider>
                  <Stack screenOptions={{ headerShown: false }} />
                </WordSheetProvider>
              </ConfirmProvider>
            </ToastProvider>
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    );
  }

  const routes = { _layout: Layout, [route]: () => ui, '[...elsewhere]': () => null };
  return Object.assign(renderRouter(routes, { initialUrl: url }), { store });
}
