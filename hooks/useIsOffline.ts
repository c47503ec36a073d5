import { useClientValue } from './useClientValue';

/** Whether the last try to reach the server failed. */
export function useIsOffline(): boolean {
  return useClientValue((client) => client.status().connection === 'offline');
}
