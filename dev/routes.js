// The router finds routes only inside its own project, so this one names the app's. As in the
// release, a web export loads each route when it is opened.
export const routes =
  process.env.EXPO_OS === 'web' && process.env.NODE_ENV === 'production'
    ? require.context('../app/src/app', true, /\.js$/, 'lazy')
    : require.context('../app/src/app', true, /\.js$/, 'sync');
