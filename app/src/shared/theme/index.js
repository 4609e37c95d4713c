export { column, radius, space, TARGET, toPoints } from './metrics';
export { makeStyles, useTheme } from './ThemeContext';
export { fontFiles, fonts, textVariants } from './typography';
