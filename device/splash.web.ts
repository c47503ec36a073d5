let onGone: (() => void) | undefined;

export const splashGone: Promise<void> = new Promise((resolve) => (onGone = resolve));

export function hideSplash(): void {
  // It is in public/index.html, so that it shows while the scripts arrive.
  document.getElementById('splash')?.remove();
  onGone?.();
}
