/** Phones have no key shortcuts. */
export const KeyHint = () => null;
