/** How to put the web app on the Home Screen. */
export interface InstallWay {
  /** `share` is Safari's Share sheet, and `menu` any other browser's own menu. */
  through: 'share' | 'menu';
  /** Opens the browser's own dialog, where it has one. */
  prompt?: () => void;
}

/** Reports how to install, or null once the browser promises to keep the app's data. A phone does. */
export function watchInstallWay(_onChange: (way: InstallWay | null) => void): () => void {
  return () => undefined;
}

/** Whether what is stored is known to outlast the app. A browser does not say that a tab is private. */
export const isStorageLasting = (): boolean => true;

/** Call it once, at the start. */
export function keepInstallOffer(): void {}
