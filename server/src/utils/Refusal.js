/** An answer other than success, with words that can be shown to a learner as they are. */
export class Refusal extends Error {
  /**
   * @param {number} status HTTP status
   * @param {string} code a stable name for programs
   * @param {string} message
   * @param {{cause?: Error}} [details] further fields of the reply; `cause` is only logged
   */
  constructor(status, code, message, { cause, ...details } = {}) {
    super(message, { cause });
    Object.assign(this, { name: 'Refusal', status, code, details });
  }
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');
