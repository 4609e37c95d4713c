import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';

const swapped = (uri) => ({ uri, display: FontDisplay.SWAP });

export const fontFiles = {
  'Montserrat-Medium': swapped(Montserrat_500Medium),
  'Montserrat-SemiBold': swapped(Montserrat_600SemiBold),
  'Montserrat-Bold': swapped(Montserrat_700Bold),
};

// A browser draws with the system's face until ours has arrived.
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  medium: family('Montserrat-Medium'),
  semibold: family('Montserrat-SemiBold'),
  bold: family('Montserrat-Bold'),
};

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, color: 'heading' },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, color: 'heading' },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25, color: 'heading' },
  phrase: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28, color: 'heading' },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, color: 'heading' },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24, color: 'text' },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24, color: 'text' },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19, color: 'text' },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19, color: 'quiet' },
  caption: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: 'quiet',
  },
};
