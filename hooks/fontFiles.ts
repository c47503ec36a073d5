import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { FONT_NAMES } from '@/constants/typography';

/** By family, an asset on a phone and an address in a browser. */
export const FONT_FILES = {
  [FONT_NAMES.display]: BebasNeue_400Regular,
  [FONT_NAMES.text]: Manrope_500Medium,
  [FONT_NAMES.bold]: Manrope_700Bold,
  ...Feather.font,
};
