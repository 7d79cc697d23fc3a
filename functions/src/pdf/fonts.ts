import type {Script} from './bidiText';

// IBM Plex Sans adds the Latin Extended, Greek and Cyrillic letters that the Arabic family lacks.
const FONT_PATHS: Record<Script, {regular: string; bold: string}> = {
  arabic: {
    regular:
      require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
  },
  other: {
    regular:
      require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
  },
};

export const getFontPath = (script: Script, isBold = false): string =>
  FONT_PATHS[script][isBold ? 'bold' : 'regular'];
