import { hasLetters, LATIN, webFontPaths } from '@/device/webFonts';
import { FONT_FILES } from './fontFiles';

const RANGE = LATIN.map(([from, to]) => `U+${from.toString(16)}-${to.toString(16)}`).join();
/** Words show in the system's font until ours has arrived. */
const SWAP = 'font-display:swap';

/** A browser tries the later face first, and fetches the whole font only for a letter outside it. */
function facesOf(family: string, address: string): string {
  const { whole, latin } = webFontPaths(address);
  const face = (path: string, more = ''): string =>
    `@font-face{font-family:"${family}";src:url("${path}");${more}}`;
  return hasLetters(address)
    ? face(whole, SWAP) + face(latin, `${SWAP};unicode-range:${RANGE}`)
    : face(whole);
}

// Not expo-font's loader, which would poll for each.
const faces = document.createElement('style');
faces.textContent = Object.entries(FONT_FILES)
  .map(([family, address]) => facesOf(family, String(address)))
  .join('');
document.head.append(faces);

// Asked for now, they hold up no script, and from a cache they arrive before the first layout.
for (const address of Object.values(FONT_FILES).map(String)) {
  const href = webFontPaths(address)[hasLetters(address) ? 'latin' : 'whole'];
  const preload = { rel: 'preload', as: 'font', crossOrigin: '', href };
  document.head.append(Object.assign(document.createElement('link'), preload));
}

/** A browser redraws text when its font arrives, so the app need not wait. */
export function useAppFonts(): boolean {
  return true;
}
