import { emailInput } from '@fole/core/src/account/inputs.js';

/** The address in a cell, as sign-in will compare it. Undefined when there is none. */
export function readAddress(cell = '') {
  if (!cell.includes('@')) return undefined;
  const bare = cell.replace(/^[^<>@]*<([^<>]*)>$/, '$1').replace(/^mailto:|[,;]$/gi, '');
  return emailInput.safeParse(bare).data;
}
