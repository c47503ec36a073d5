import { useFonts } from 'expo-font';
import { FONT_FILES } from './fontFiles';

/** Says when the app may draw: a phone keeps the font that it first measured with. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
