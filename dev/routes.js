// The router finds routes only inside its own project, so this one names the app's.
export const routes = require.context('../app/src/app', true, /\.js$/);
