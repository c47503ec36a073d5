import { selectionAsync } from 'expo-haptics';

export function tick(): void {
  // A device with no motor must not turn a rating into an error.
  selectionAsync().catch(() => undefined);
}
