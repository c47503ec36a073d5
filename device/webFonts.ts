/** Western European letters and common punctuation, as ranges of code points. */
export const LATIN: readonly (readonly [from: number, to: number])[] = [
  [0x20, 0xff],
  [0x2010, 0x203a],
  [0x2212, 0x2212],
];

/** Where a web build keeps the two files that it makes of a bundled font. */
export function webFontPaths(ttfPath: string): { whole: string; latin: string } {
  return {
    whole: ttfPath.replace(/ttf$/, 'woff2'),
    latin: ttfPath.replace(/(\.\w+)\.ttf$/, '-latin$1.woff2'),
  };
}

/** An icon font has no letters, so it is served whole. */
export function hasLetters(ttfPath: string): boolean {
  return !ttfPath.includes('vector-icons');
}
