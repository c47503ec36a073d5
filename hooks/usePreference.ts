import { useSyncExternalStore } from 'react';
import { useClient } from '@/context/session';

/** A small value that this device remembers for the signed-in user. */
export function usePreference<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const { preferences } = useClient();
  const value = useSyncExternalStore(preferences.changed.subscribe, () =>
    preferences.get<Value>(name),
  );
  return [value, (next) => preferences.set(name, next)];
}
