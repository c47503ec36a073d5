import { Signal } from '@/sync/signal';
import type { InstallWay } from './install';

const changed = new Signal();
let offer: { prompt(): Promise<unknown> } | undefined;
let wasInstalled = false;
let isPersisted = false;

function note(answer: Promise<boolean> | undefined): void {
  answer?.then((isYes) => (isPersisted ||= isYes)).catch(() => undefined);
}
note(navigator.storage?.persisted());

/** Keeps the browser from evicting waiting changes. Plain http and workers cannot ask. */
export const askToPersist = (): void => note(navigator.storage?.persist?.());

const isInstalled = (): boolean => matchMedia('(display-mode: standalone)').matches;

export const isStorageLasting = (): boolean => isPersisted || isInstalled();

/** Chrome makes its offer once, maybe before the screen that shows it has loaded. */
export function keepInstallOffer(): void {
  addEventListener('beforeinstallprompt', (event) => {
    // Its own bar would otherwise slide over the chips.
    event.preventDefault();
    offer = event as unknown as typeof offer;
    changed.emit();
  });
  addEventListener('appinstalled', () => {
    wasInstalled = true;
    changed.emit();
  });
}

/** An offer can be used once. */
function prompt(): void {
  offer?.prompt().catch(() => undefined);
  offer = undefined;
  changed.emit();
}

async function installWay(): Promise<InstallWay | null> {
  // Over plain http, an installed app could not start offline either.
  if (!isSecureContext || wasInstalled || isInstalled()) return null;
  // A computer has no Home Screen, and is seldom taken out of signal.
  if (navigator.maxTouchPoints === 0 || (await navigator.storage.persisted())) return null;
  return { through: 'standalone' in navigator ? 'share' : 'menu', prompt: offer && prompt };
}

export function watchInstallWay(onChange: (way: InstallWay | null) => void): () => void {
  const report = (): void => void installWay().then(onChange, () => onChange(null));
  report();
  return changed.subscribe(report);
}
