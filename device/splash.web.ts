/** It is in public/index.html, so that it shows while the scripts arrive. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
