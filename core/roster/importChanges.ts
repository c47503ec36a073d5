import type { NewChange } from '../changes/change';
import type { FieldEdits } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { ratingsOfAthlete } from '../reading/ratings';
import { merging } from './merging';
import { DETAILS, type AthleteDetails, type ImportPlan } from './plan';

/** What an import did, which is enough to undo it. */
export interface ImportRecord {
  addedIds: string[];
  changed: { id: string; before: FieldEdits<AthleteDetails>; after: AthleteDetails }[];
}

type AthleteEdit = Extract<NewChange, { entity: 'athlete'; op: 'upsert' }>['payload'];

const editing = (payload: AthleteEdit): NewChange => ({ entity: 'athlete', op: 'upsert', payload });

function only(
  details: readonly (keyof AthleteDetails)[],
  from: FieldEdits<AthleteDetails>,
): FieldEdits<AthleteDetails> {
  return Object.fromEntries(details.map((detail) => [detail, from[detail] ?? null]));
}

export function importChanges(
  { added, changed }: ImportPlan,
  leagueId: string,
  newId: () => string,
): { changes: NewChange[]; record: ImportRecord } {
  const record: ImportRecord = {
    addedIds: added.map(newId),
    changed: changed.map(({ before, edits }) => ({
      id: before.id,
      before: only(
        DETAILS.filter((detail) => detail in edits),
        before,
      ),
      after: edits,
    })),
  };
  const changes = [
    ...record.changed.map(({ id, after }) => editing({ id, ...after })),
    ...added.map(({ athlete }, at) => editing({ id: record.addedIds[at]!, leagueId, ...athlete })),
  ];
  return { changes, record };
}

export interface ImportUndo {
  changes: NewChange[];
  /** Takes the undo back. */
  redo: NewChange[];
  /** How many of each go to Recently deleted. */
  athletes: number;
  ratings: number;
}

/** Deletes whom the import added, and gives back what it changed. Edits and merges made since stay. */
export function undoImport(state: LeagueState, { addedIds, changed }: ImportRecord): ImportUndo {
  const undo: ImportUndo = { changes: [], redo: [], athletes: 0, ratings: 0 };
  function step(change: NewChange, opposite: NewChange): void {
    undo.changes.push(change);
    undo.redo.push(opposite);
  }

  for (const { id, before, after } of changed) {
    const athlete = state.get('athlete', id);
    const untouched = DETAILS.filter(
      (detail) => detail in after && athlete?.[detail] === after[detail],
    );
    if (untouched.length === 0) continue;
    step(editing({ id, ...only(untouched, before) }), editing({ id, ...only(untouched, after) }));
  }

  const added = new Set(addedIds);
  const separated = state.layer();
  for (const id of addedIds) {
    const athlete = state.get('athlete', id);
    if (!athlete || athlete.deleted || athlete.mergedInto) continue;
    // A walk-up or an earlier athlete who was merged into this one must not go with them.
    for (const other of state.under('athlete', id).filter((one) => !added.has(one.id))) {
      step(merging(other.id, null), merging(other.id, id));
      separated.put({ ...other, mergedInto: undefined });
    }
    const ratingsShown = ratingsOfAthlete(separated, id).length;
    undo.athletes += 1;
    undo.ratings += ratingsShown;
    step(
      { entity: 'athlete', op: 'delete', payload: { id, ratingsShown } },
      editing({ id, restore: true }),
    );
  }
  return undo;
}
