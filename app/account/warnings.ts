import { countOf } from '@/core/text/phrases';
import type { SyncStatus } from '@/sync/client';

/** What a coach should know before signing out, or '' if it costs nothing. */
export function signOutWarning(
  { waiting, connection }: Pick<SyncStatus, 'waiting' | 'connection'>,
  holdsMore = false,
): string {
  const kept = `${countOf(waiting, 'change')} waiting. Waiting changes are kept on this device, and are sent when you next sign in here.`;
  const noSignal = 'You need a connection to sign in again and load your leagues.';
  const lost =
    'This erases ratings that the restored server lacks. Export them from Not saved first.';
  return [holdsMore && lost, waiting > 0 && kept, connection === 'offline' && noSignal]
    .filter(Boolean)
    .join('\n\n');
}

export function deletionWarning(ownedLeagues: readonly string[], unsent: number): string {
  const list = ownedLeagues.map((name) => `• ${name}`).join('\n');
  const subject = ownedLeagues.length === 1 ? 'This league' : 'These leagues';
  const lost = `${subject} will be deleted for every coach, with all athletes and ratings:\n${list}`;
  const dropped = `The server has not saved ${countOf(unsent, 'change')} on this device, and deleting the account discards ${unsent === 1 ? 'it' : 'them'}.`;
  const rest = `Your saved ratings in other people’s leagues stay, without your name. This cannot be undone.`;
  return [ownedLeagues.length > 0 && lost, unsent > 0 && dropped, rest]
    .filter(Boolean)
    .join('\n\n');
}
