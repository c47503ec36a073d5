/** Chromium can announce a connection to a page that is unloading, which would hear no answer. */
const SETTLE_MS = 200;

export function watchWakeUps(onWake: () => void): () => void {
  let settling: ReturnType<typeof setTimeout> | undefined;
  const wakeIfVisible = (): void => {
    if (document.visibilityState === 'visible') onWake();
  };
  const wakeSoon = (): void => {
    clearTimeout(settling);
    settling = setTimeout(onWake, SETTLE_MS);
  };
  window.addEventListener('online', wakeSoon);
  document.addEventListener('visibilitychange', wakeIfVisible);
  return () => {
    clearTimeout(settling);
    window.removeEventListener('online', wakeSoon);
    document.removeEventListener('visibilitychange', wakeIfVisible);
  };
}

export function watchSignalLoss(onLoss: () => void): () => void {
  const lose = (): void => onLoss();
  window.addEventListener('offline', lose);
  return () => window.removeEventListener('offline', lose);
}
