import type { z } from 'zod';
import type { payloads } from './schemas';

export type Entity = keyof typeof payloads;
type Op = 'upsert' | 'delete';

export type Payload<E extends Entity, O extends Op> = z.output<(typeof payloads)[E][O]>;

/** What a change does, before a device gives it an id and a stamp. */
export type Intent = {
  [E in Entity]: {
    [O in Op]: { entity: E; op: O; payload: Omit<Payload<E, O>, 'updatedAt'> };
  }[Op];
}[Entity];

/** A change as it waits and travels. `leagueId` saves the server from looking the league up. */
export type Change = Intent & {
  id: string;
  createdAt: string;
  leagueId?: string;
  payload: { updatedAt: string };
};

/** A coach's own rating or note, as opposed to an owner's edit. */
export function isScoring<Given extends Intent>(
  intent: Given,
): intent is Extract<Given, { entity: 'rating' | 'note' }> {
  return intent.entity === 'rating' || intent.entity === 'note';
}

/** The thing that a change is about: two taps on one skill have one subject. */
export function subjectOf(intent: Intent): string {
  if (!isScoring(intent)) return intent.payload.id;
  const { tryoutId, athleteId } = intent.payload;
  return `${tryoutId}/${athleteId}/${intent.entity === 'rating' ? intent.payload.skillId : 'note'}`;
}

/** The entity that an upsert puts its own under, if it names one. */
export function parentIdOf(intent: Intent): string | undefined {
  if (intent.op === 'delete' || isScoring(intent) || intent.entity === 'league') return undefined;
  if (intent.entity === 'event') return intent.payload.tryoutId;
  return intent.entity === 'skill' ? intent.payload.eventId : intent.payload.leagueId;
}

/** Every entity that a change names. */
export function idsNamedBy(intent: Intent): string[] {
  if (isScoring(intent)) {
    const { tryoutId, athleteId } = intent.payload;
    return intent.entity === 'rating'
      ? [tryoutId, athleteId, intent.payload.skillId]
      : [tryoutId, athleteId];
  }
  const { payload } = intent;
  const parentId = parentIdOf(intent);
  return [
    ...(parentId ? [parentId] : []),
    payload.id,
    ...(('eventOrder' in payload && payload.eventOrder) || []),
    ...(('skillOrder' in payload && payload.skillOrder) || []),
  ];
}

export function changesScale(intent: Intent): boolean {
  if (intent.entity !== 'tryout' || intent.op !== 'upsert') return false;
  const { scaleMin, scaleMax, scaleStep } = intent.payload;
  return (scaleMin ?? scaleMax ?? scaleStep) !== undefined;
}

export function confirmedAtOf({ payload }: Intent): string | undefined {
  return 'confirmedAt' in payload ? payload.confirmedAt : undefined;
}
