import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

// The omnibox popups cost a second of CPU for each browser context. The flag replaces Playwright's
// own, so the rest repeats those of its features that affect automation or use the network.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'AimEnabled',
];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

/** The system's Chromium, with a microphone that is always allowed and hears a test tone. */
export const launchOptions = {
  executablePath,
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ],
};
