import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONT_NAMES } from '@/constants/typography';

/**
 * Loads the bundled fonts, and says when the app may draw. A browser redraws text when its font
 * arrives, so it need not wait. A phone keeps the font that it first measured with.
 */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONT_NAMES.display]: BebasNeue_400Regular,
    [FONT_NAMES.text]: Manrope_500Medium,
    [FONT_NAMES.bold]: Manrope_700Bold,
    ...Feather.font,
  });
  return Platform.OS === 'web' || loaded || error !== null;
}
