/**
 * The device's store. An entry point hands one to the app; docs/store-adapter.md has the contract.
 * Nothing here unlocks the course: a receipt counts once the server has confirmed it.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string, offer: {freeWeek: boolean}) => Promise<Purchase|null>} purchase
 *   Null when the learner backs out.
 * @property {() => Promise<Purchase|null>} restore May ask the learner to sign in to the store.
 * @property {() => Promise<Purchase|null>} getEntitlement The live subscription, without asking.
 *
 * @typedef {object} Plan
 * @property {string} id
 * @property {'month'|'year'} period
 * @property {string} price As the store writes it.
 * @property {string} [pricePerMonth]
 * @property {boolean} freeWeek Whether the store offers this shopper a free week.
 *
 * @typedef {{receipt: string}} Purchase
 */

import { useServices } from '../services';

/** @returns {Billing|null} null in a build without a store */
export const useBilling = () => useServices().billing;
