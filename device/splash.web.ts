// It is in public/index.html, so that it shows while the scripts arrive.
const splash = document.getElementById('splash');
let onGone: (() => void) | undefined;

export const splashGone: Promise<void> = new Promise((resolve) => {
  onGone = resolve;
  if (!splash) resolve();
});

export function hideSplash(): void {
  splash?.remove();
  onGone?.();
}
