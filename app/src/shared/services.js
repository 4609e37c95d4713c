import { createContext, useContext } from 'react';

/**
 * What an entry point hands to the app. Any may be absent.
 * @typedef {object} Services
 * @property {object|null} billing The store behind the Paywall.
 * @property {object|null} reminders Schedules the daily reminder.
 * @property {ServiceWorkerClient|null} [serviceWorker] Only the release website has one.
 * @property {boolean} [prefetchesCourse] Whether accessible files are downloaded for offline use.
 * @property {string} [apiUrl] The backend.
 * @property {string} [schoolUrl] The school's website.
 * @property {string} [bookingUrl] Where 1:1 lessons are booked.
 */

/**
 * Controls the service worker that caches the website's code.
 * @typedef {object} ServiceWorkerClient
 * @property {() => Promise<void>} install Resolves once the website can start offline.
 * @property {() => Promise<void>} checkForUpdate Downloads a newer release, if there is one.
 * @property {(isIdle: boolean) => void} setIdle A newer release activates once every tab is idle.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
