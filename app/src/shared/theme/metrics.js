export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const radius = { sm: 12, md: 16, lg: 20, pill: 999 };

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** Keeps content in a centred column on a wide window. */
export const column = { width: '100%', maxWidth: 600, alignSelf: 'center' };

/** Turns a name from `space` into points, and lets a number through. */
export const toPoints = (size) => space[size] ?? size;
