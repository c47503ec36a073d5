import type { z } from 'zod';
import type { payloads } from './schemas';

export type Entity = keyof typeof payloads;
type Op = 'upsert' | 'delete';

export type Payload<E extends Entity, O extends Op> = z.output<(typeof payloads)[E][O]>;

/** What a change does, before a device gives it an id and a stamp. */
export type NewChange = {
  [E in Entity]: {
    [O in Op]: { entity: E; op: O; payload: Omit<Payload<E, O>, 'updatedAt'> };
  }[Op];
}[Entity];

/** A change as it waits and travels. `leagueId` saves the server from looking the league up. */
export type Change = NewChange & {
  id: string;
  createdAt: string;
  leagueId?: string;
  payload: { updatedAt: string };
};

/** A coach's own rating or note, as opposed to an owner's edit. */
export function isScoring<Given extends NewChange>(
  change: Given,
): change is Extract<Given, { entity: 'rating' | 'note' }> {
  return change.entity === 'rating' || change.entity === 'note';
}

/** The thing that a change is about: two taps on one skill have one subject. */
export function subjectOf(change: NewChange): string {
  if (!isScoring(change)) return change.payload.id;
  const { tryoutId, athleteId } = change.payload;
  return `${tryoutId}/${athleteId}/${change.entity === 'rating' ? change.payload.skillId : 'note'}`;
}

/** The entity that an upsert puts its own under, if it names one. */
export function parentIdOf(change: NewChange): string | undefined {
  if (change.op === 'delete' || isScoring(change) || change.entity === 'league') return undefined;
  if (change.entity === 'event') return change.payload.tryoutId;
  return change.entity === 'skill' ? change.payload.eventId : change.payload.leagueId;
}

/** Every entity that a change names. */
export function idsNamedBy(change: NewChange): string[] {
  if (isScoring(change)) {
    const { tryoutId, athleteId } = change.payload;
    return change.entity === 'rating'
      ? [tryoutId, athleteId, change.payload.skillId]
      : [tryoutId, athleteId];
  }
  const { payload } = change;
  const parentId = parentIdOf(change);
  return [
    ...(parentId ? [parentId] : []),
    payload.id,
    ...(('eventOrder' in payload && payload.eventOrder) || []),
    ...(('skillOrder' in payload && payload.skillOrder) || []),
  ];
}

export function changesScale(change: NewChange): boolean {
  if (change.entity !== 'tryout' || change.op !== 'upsert') return false;
  const { scaleMin, scaleMax, scaleStep } = change.payload;
  return (scaleMin ?? scaleMax ?? scaleStep) !== undefined;
}

export function confirmedAtOf({ payload }: NewChange): string | undefined {
  return 'confirmedAt' in payload ? payload.confirmedAt : undefined;
}
