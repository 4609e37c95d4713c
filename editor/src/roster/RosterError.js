/** Why a roster file cannot be used, one fault a line. */
export class RosterError extends Error {
  constructor(faults) {
    super([faults].flat().join('\n'));
  }
}
