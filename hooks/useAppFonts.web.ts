import { FONT_FILES } from './fontFiles';

// Where expo-font looks, so that an icon finds its font there. Its own loader would poll for each.
const faces = document.createElement('style');
faces.id = 'expo-generated-fonts';
faces.textContent = Object.entries(FONT_FILES)
  .map(([family, address]) => `@font-face{font-family:"${family}";src:url("${address}")}`)
  .join('');
document.head.append(faces);

/** A browser redraws text when its font arrives, so the app need not wait. */
export function useAppFonts(): boolean {
  return true;
}
