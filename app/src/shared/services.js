import { createContext, useContext } from 'react';

/**
 * What an entry point hands to the app. Any may be absent.
 * @typedef {object} Services
 * @property {object|null} billing The store behind the Paywall.
 * @property {object|null} reminders Schedules the daily reminder.
 * @property {string} [apiUrl] The backend.
 * @property {string} [schoolUrl] The school's website.
 * @property {string} [bookingUrl] Where 1:1 lessons are booked.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
