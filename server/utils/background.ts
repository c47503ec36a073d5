import { logFault } from './log';

const underWay = new Set<Promise<unknown>>();

/** Work that outlives its request. If it fails, the sentence is logged. */
export function inBackground(work: Promise<unknown>, ifItFails: string): void {
  const watched = work
    .catch((error: unknown) => logFault(ifItFails, error))
    .finally(() => underWay.delete(watched));
  underWay.add(watched);
}

export async function finishBackgroundWork(): Promise<void> {
  await Promise.all(underWay);
}
