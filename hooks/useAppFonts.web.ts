import { hasLetters, LATIN, webFontPaths } from '@/device/webFonts';
import { FONT_FILES } from './fontFiles';

const RANGE = LATIN.map(([from, to]) => `U+${from.toString(16)}-${to.toString(16)}`).join();

/** A browser tries the later face first, and fetches the whole font only for a letter outside it. */
function facesOf(family: string, address: string): string {
  const { whole, latin } = webFontPaths(address);
  const face = (path: string, more = ''): string =>
    `@font-face{font-family:"${family}";src:url("${path}");${more}}`;
  return hasLetters(address)
    ? face(whole, 'font-display:swap') + face(latin, `unicode-range:${RANGE}`)
    : face(whole);
}

// Where expo-font looks, so that an icon finds its font there. Its own loader would poll for each.
const faces = document.createElement('style');
faces.id = 'expo-generated-fonts';
faces.textContent = Object.entries(FONT_FILES)
  .map(([family, address]) => facesOf(family, String(address)))
  .join('');
document.head.append(faces);

/** A browser redraws text when its font arrives, so the app need not wait. */
export function useAppFonts(): boolean {
  return true;
}
