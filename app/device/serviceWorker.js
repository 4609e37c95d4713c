// On phones, the app store installs and updates the app's code.
export const serviceWorker = null;
