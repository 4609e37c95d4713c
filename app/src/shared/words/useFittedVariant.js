import { useWindowDimensions } from 'react-native';
import { column, textVariants } from '../theme';

const VARIANTS = ['display', 'title', 'phrase', 'subheading'];
// The width of an average bold Montserrat letter, as a fraction of the font size.
const LETTER_WIDTH_RATIO = 0.63;

/**
 * The largest text variant, up to `maxVariant`, in which no word of `text` breaks. `inset` is the
 * part of the column's width, in points, that the text cannot use.
 */
export function useFittedVariant(text, inset, maxVariant = 'display') {
  const { width, fontScale } = useWindowDimensions();
  const letterCount = Math.max(...text.split(' ').map((word) => word.length));
  const availableWidth = Math.min(width, column.maxWidth) - inset;
  const maxFontSize = availableWidth / (letterCount * LETTER_WIDTH_RATIO * fontScale);
  const candidates = VARIANTS.slice(VARIANTS.indexOf(maxVariant));
  return candidates.find((name) => textVariants[name].fontSize <= maxFontSize) ?? VARIANTS.at(-1);
}
