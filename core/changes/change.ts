import type { EntityRules, Op, PayloadIn, Schemas } from '../entities/entity';
import { ENTITIES } from '../entities/table';

export type Entity = keyof typeof ENTITIES;

type SchemasOf<E extends Entity> = (typeof ENTITIES)[E]['schemas'];
type OpOf<E extends Entity> = Op & keyof ReturnType<SchemasOf<E>>;

export type Payload<E extends Entity, O extends Op> = PayloadIn<SchemasOf<E>, O>;

/** A change before a device gives it an id and a stamp. */
export type NewChange = {
  [E in Entity]: { [O in OpOf<E>]: { entity: E; op: O; payload: Payload<E, O> } }[OpOf<E>];
}[Entity];

/** A change as it waits and travels. `leagueId` saves the server from looking the league up. */
export type Change = NewChange & {
  id: string;
  createdAt: string;
  leagueId?: string;
  payload: { updatedAt: string };
};

export function rulesOf({ entity }: { entity: Entity }): EntityRules<Schemas> {
  return ENTITIES[entity] as unknown as EntityRules<Schemas>;
}

/** The thing that a change is about: two ratings of one skill have one subject. */
export function subjectOf(change: NewChange): string {
  return rulesOf(change).key(change.payload);
}

/** The entity that a change puts its own under, if it names one. */
export function parentIdOf(change: NewChange): string | undefined {
  const { parent } = rulesOf(change);
  return parent && (change.payload as Partial<Record<typeof parent, string>>)[parent];
}

/** Every league, athlete, tryout, event and skill that a change names. */
export function idsNamedBy(change: NewChange): string[] {
  return rulesOf(change)
    .names(change.payload)
    .filter((id) => typeof id === 'string');
}

/** Whether ratings can name this change as their scale. */
export function changesScale(change: NewChange): boolean {
  return change.op === 'upsert' && rulesOf(change).setsScale?.(change.payload) === true;
}
