/**
 * Asks a store whether a purchase is real. An entry point hands one to `startServer`;
 * docs/store-adapter.md has the contract.
 *
 * @typedef {object} PurchaseVerifier
 * @property {(receipt: string, options: {signal: AbortSignal}) => Promise<Confirmation|null>} confirm
 *   Null when the store does not honour the receipt. Rejects when the store cannot be asked.
 *
 * @typedef {object} Confirmation
 * @property {string} id the same for every renewal of one subscription
 * @property {'trial'|'active'|'grace'|'expired'} status
 * @property {Date} expiresAt
 */

const PATIENCE_MS = 5000;

/**
 * @param {PurchaseVerifier} verifier
 * @returns {Promise<Confirmation|null>}
 */
export const askStore = (verifier, receipt) =>
  verifier.confirm(receipt, { signal: AbortSignal.timeout(PATIENCE_MS) });
