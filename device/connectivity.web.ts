export function watchWakeUps(onWake: () => void): () => void {
  const wakeIfVisible = (): void => {
    if (document.visibilityState === 'visible') onWake();
  };
  const wake = (): void => onWake();
  window.addEventListener('online', wake);
  document.addEventListener('visibilitychange', wakeIfVisible);
  return () => {
    window.removeEventListener('online', wake);
    document.removeEventListener('visibilitychange', wakeIfVisible);
  };
}

export function watchSignalLoss(onLoss: () => void): () => void {
  const lose = (): void => onLoss();
  window.addEventListener('offline', lose);
  return () => window.removeEventListener('offline', lose);
}
