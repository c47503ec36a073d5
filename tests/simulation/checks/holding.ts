import { subjectOf, type NewChange } from '@/core/changes/change';
import { commitOf } from '@/core/league/cursor';
import { partName } from '@/core/league/parts';
import type { Client } from '@/sync/client';
import type { QueuedChange } from '@/sync/queue/queuedChange';
import type { TapRecord } from './referee';

/** Whether an app has an accepted tap in its queue, or a copy that reaches the tap's commit. */
export function holds(client: Client, tap: TapRecord, wasRestored: boolean) {
  const { queue, copies } = client['store'];
  // A rating that outlasts its copy is read out of it under a new id.
  const standsForIt = ({ change }: QueuedChange) =>
    tap.entity === 'rating' && Date.parse(change.payload.updatedAt) >= Math.min(...tap.stamps);
  if (queue.get(tap.id) || queue.about(subjectOf(tap as NewChange)).some(standsForIt)) return true;
  const pulled = copies.get(tap.leagueId)?.['pulled'];
  const { id, tryoutId, athleteId, list } = tap.payload;
  const isInTryout = (athleteId && tap.entity !== 'leaveOut') || list;
  const part = isInTryout && pulled?.parts.get(partName(tryoutId ?? id, 'mine'));
  const reached = Math.min(commitOf(pulled?.cursor ?? ''), part?.gaps?.[0]?.commit ?? Infinity);
  // A restore numbers the commits afresh.
  return reached >= (wasRestored ? 1 : commitOf(tap.commit!));
}
