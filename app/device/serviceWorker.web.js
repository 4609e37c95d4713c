// Every tab that is not idle holds this Web Lock in shared mode. An update needs it exclusively.
const BUSY_LOCK = 'fole-busy';

function waitForInstallation(worker) {
  return new Promise((resolve, reject) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'redundant') reject(new Error(`${worker.scriptURL} failed to install.`));
      else resolve();
    });
  });
}

function skipWaitingWhenAllTabsIdle(registration, locks) {
  locks.request(BUSY_LOCK, async () => {
    // A tab that became busy meanwhile is queued behind this request. It retries once it is idle.
    const { pending } = await locks.query();
    if (pending.some(({ name, mode }) => name === BUSY_LOCK && mode === 'shared')) return;
    registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  });
}

function createServiceWorkerClient({ serviceWorker: container, locks, storage }) {
  let isIdle;
  let needsReload = false;
  let hasController = Boolean(container.controller);
  let releaseBusyLock;

  async function activateUpdateIfIdle() {
    const registration = await container.getRegistration();
    if (!isIdle) return;
    if (needsReload) location.reload();
    else if (registration?.waiting) skipWaitingWhenAllTabsIdle(registration, locks);
  }

  function acquireBusyLock() {
    const released = new Promise((resolve) => (releaseBusyLock = resolve));
    locks.request(BUSY_LOCK, { mode: 'shared' }, () => released).then(activateUpdateIfIdle);
  }

  container.addEventListener('controllerchange', () => {
    // The first controller caches the release that is already running.
    needsReload = hasController;
    hasController = true;
    activateUpdateIfIdle();
  });

  // Only an installed website asks for persistent storage, because some browsers show a prompt.
  if (matchMedia('(display-mode: standalone)').matches) storage.persist();

  return {
    async install() {
      const registration = await container.register('/sw.js');
      if (!registration.active && registration.installing) {
        await waitForInstallation(registration.installing);
      }
      await container.ready;
    },

    async checkForUpdate() {
      const registration = await container.getRegistration();
      if (!registration?.active) return;
      await registration.update();
      if (registration.installing) await waitForInstallation(registration.installing);
      await activateUpdateIfIdle();
    },

    setIdle(value) {
      if (value === isIdle) return;
      isIdle = value;
      if (isIdle) releaseBusyLock?.();
      else acquireBusyLock();
    },
  };
}

/**
 * Null outside a secure context (HTTPS or localhost), where browsers have no service workers.
 * @type {import('../src/shared/services').ServiceWorkerClient|null}
 */
export const serviceWorker = navigator.serviceWorker ? createServiceWorkerClient(navigator) : null;
