import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

export function useKeepScreenAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    // A refusal, as on low battery or plain http, only lets the screen dim as usual.
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => undefined);
    let held = hold();
    // A browser drops the lock whenever the page is hidden.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      returns.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  }, [active, tag]);
}
