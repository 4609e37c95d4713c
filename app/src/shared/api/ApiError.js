/**
 * Every way in which a call can fail. `message` can be shown as it is, and `kind` is one of:
 * - `offline`: the server was not reached, or took too long
 * - `busy`: it cannot answer now, and may later
 * - `signedOut`: it does not know the token
 * - `refused`: its no is final
 */
export class ApiError extends Error {
  /** @param {object} reply the server's `{ error, message, …details }` */
  constructor(kind, { error: code, message, ...details }) {
    super(message);
    Object.assign(this, { kind, code, details });
  }

  get isPassing() {
    return this.kind === 'offline' || this.kind === 'busy';
  }
}

export const unreachable = () =>
  new ApiError('offline', {
    message: 'Fole can’t reach its server. Check your connection and try again.',
  });
