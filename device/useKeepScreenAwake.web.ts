import { useEffect } from 'react';

/** A browser drops the lock whenever the page is hidden, and Safari grants one only after a tap. */
const ASK_AGAIN_ON = ['visibilitychange', 'click'];

export function useKeepScreenAwake(active: boolean): void {
  useEffect(() => {
    // Plain http has no wake lock.
    if (!active || !navigator.wakeLock) return;
    let held: Promise<WakeLockSentinel> | undefined;
    const forget = (): void => (held = undefined);
    function hold(): void {
      if (held) return;
      held = navigator.wakeLock.request('screen');
      held.then((lock) => lock.addEventListener('release', forget), forget);
    }
    hold();
    for (const type of ASK_AGAIN_ON) document.addEventListener(type, hold, true);
    return () => {
      for (const type of ASK_AGAIN_ON) document.removeEventListener(type, hold, true);
      held?.then((lock) => lock.release()).catch(() => undefined);
    };
  }, [active]);
}
