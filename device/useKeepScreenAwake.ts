import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

export function useKeepScreenAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    // A refusal only lets the screen dim as usual.
    const held = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [active, tag]);
}
