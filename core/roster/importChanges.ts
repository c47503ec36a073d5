import type { NewChange } from '../changes/change';
import type { AthleteRow } from '../league/rows';
import type { FieldEdits } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { survivorOf } from '../reading/children';
import { ratingsOfAthlete } from '../reading/ratings';
import { droppingExtras, leagueExtras } from './extraColumns';
import { cellHash, keyOfHashes, type Cell } from './lastRow';
import { editing, merging, tellingApart } from './merging';
import type { AthleteEdits, ImportPlan, MatchedRow } from './plan';

/** What an import did, which is enough to undo it. */
export interface ImportRecord {
  addedIds: string[];
  restoredIds?: string[];
  newHeadings?: string[];
  changed: { id: string; before: FieldEdits<AthleteEdits>; after: AthleteEdits }[];
}

type Detail = keyof AthleteEdits;

const detailsIn = (edits: AthleteEdits): Detail[] => Object.keys(edits) as Detail[];

function only(
  details: readonly Detail[],
  from: FieldEdits<AthleteEdits>,
): FieldEdits<AthleteEdits> {
  return Object.fromEntries(details.map((detail) => [detail, from[detail] ?? null]));
}

function edited(athlete: AthleteRow, after: AthleteEdits): ImportRecord['changed'] {
  const details = detailsIn(after);
  return details.length > 0 ? [{ id: athlete.id, before: only(details, athlete), after }] : [];
}

/** The details go to the row's own record, so that they stay with it if a merge is undone. */
function editsFor(row: MatchedRow): ImportRecord['changed'] {
  const { record, copies = [], child, edits, changes, hashes } = row;
  const imported = { ...record.imported, ...hashes };
  if (keyOfHashes(imported) === keyOfHashes(record.imported)) return edited(child, edits);
  // What an undo gives back must not look like the owner's own edit to the next import.
  const last = { ...record.imported };
  for (const { cell, isDisputed } of changes)
    if (!isDisputed) last[cell] ??= cellHash(cell, child[cell]);
  const before = Object.keys(last).length > 0 ? last : undefined;
  // A child shows the notes of all their records, and only an edit of the child replaces them all.
  const { notes, ...details } = edits;
  const isMerged = !!child.mergedIds;
  const after = { ...(isMerged ? details : edits), imported };
  return [record, ...copies]
    .flatMap(({ id }) => edited({ ...child, id, imported: before }, after))
    .concat(isMerged && notes ? edited(child, { notes }) : []);
}

function restoredIdsOf({ changed }: ImportPlan): string[] {
  const deleted = changed.filter(({ isDeleted }) => isDeleted);
  return [
    ...new Set(deleted.flatMap(({ record, child }) => (record.deleted ? record.id : child.id))),
  ];
}

export const restoring = (plan: ImportPlan): NewChange[] =>
  restoredIdsOf(plan).map((id) => editing({ id, restore: true }));

export function importChanges(
  plan: ImportPlan,
  leagueId: string,
  newId: () => string,
): { changes: NewChange[]; record: ImportRecord } {
  const record: ImportRecord = {
    addedIds: plan.added.map(newId),
    restoredIds: restoredIdsOf(plan),
    changed: [
      ...plan.matched.flatMap(editsFor),
      ...plan.takenOff.flatMap((child) => edited(child, { offRoster: true })),
    ],
  };
  const changes = [
    ...restoring(plan),
    ...record.changed.map(({ id, after }) => editing({ id, ...after })),
    ...plan.added.flatMap(({ athlete, hashes, differentFrom }, at) => {
      const id = record.addedIds[at]!;
      const apart = differentFrom.map((otherId) => tellingApart(id, otherId, 'upsert'));
      return [editing({ id, leagueId, ...athlete, imported: hashes }), ...apart];
    }),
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

const isEditedByHand = (state: LeagueState, cell: Cell): boolean =>
  state
    .all('athlete')
    .some((one) => one[cell] && cellHash(cell, one[cell]) !== one.imported?.[cell]);

/** Sets the fields that an edit of an athlete or the league names to what they are now. */
function oppositeOf(state: LeagueState, change: NewChange): NewChange {
  const { id, ...edits } = change.payload as { id: string };
  const row = state.get('athlete', id) ?? state.get('league', id)!;
  return { ...change, payload: { id, ...only(detailsIn(edits), row as AthleteRow) } } as NewChange;
}

/** Deletes whom the import added, and gives back what it changed. Edits and merges made since stay. */
export function undoImport(
  state: LeagueState,
  { addedIds, restoredIds = [], newHeadings, changed }: ImportRecord,
): ImportUndo {
  const undo: ImportUndo = { changes: [], redo: [], athletes: 0, ratings: 0 };
  function step(change: NewChange, opposite = oppositeOf(state, change)): void {
    undo.changes.push(change);
    undo.redo.push(opposite);
  }

  const extras = leagueExtras(state).filter(
    ({ cell, heading }) => newHeadings?.includes(heading) && !isEditedByHand(state, cell),
  );
  for (const change of extras.length > 0 ? droppingExtras(state, ...extras) : []) {
    step(change);
  }

  for (const { id, before, after } of changed) {
    const athlete = state.get('athlete', id);
    const child = survivorOf(state, id) ?? athlete;
    const untouched = detailsIn(after).filter((detail) =>
      detail === 'imported'
        ? keyOfHashes(athlete?.imported) === keyOfHashes(after.imported)
        : [athlete, child].every((one) => one?.[detail] === after[detail]),
    );
    if (untouched.length === 0) continue;
    step(editing({ id, ...only(untouched, before) }));
  }

  const added = new Set(addedIds);
  const separated = state.layer();
  for (const id of [...addedIds, ...restoredIds]) {
    const athlete = state.get('athlete', id);
    if (!athlete || athlete.deleted || athlete.mergedInto) continue;
    // A walk-up or an earlier athlete who was merged into this one must not go with them.
    const mergedSince = added.has(id) ? state.under('athlete', id) : [];
    for (const other of mergedSince.filter((one) => !added.has(one.id))) {
      step(merging(other.id, null));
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
