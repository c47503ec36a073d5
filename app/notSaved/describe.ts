import { parentIdOf, rulesOf, type Payload } from '@/core/changes/change';
import { scaleName } from '@/core/editing/scaleDraft';
import type { Field } from '@/core/fields/field';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { Client } from '@/sync/client';
import type { LeagueChange, QueuedChange } from '@/sync/queue/queuedChange';

type Described = Pick<QueuedChange, 'change' | 'label'>;

type Fields = Payload<'athlete', 'upsert'> &
  Pick<Payload<'tryout', 'upsert'>, 'scaleMin' | 'scaleMax' | 'scaleStep' | 'lowIsBest'> &
  Pick<Payload<'skill', 'upsert'>, 'scale' | 'confirmScale'>;

/** For what an edit does besides setting its declared fields, which bring their own words. */
const OTHER_WORDS: Record<string, string | ((fields: Fields) => string)> = {
  mergedInto: ({ mergedInto }) => (mergedInto ? 'merge into another athlete' : 'undo the merge'),
  status: 'status',
  kind: 'scored as',
  scaleMin: ({ scaleMin, scaleMax, scaleStep = 1 }) =>
    `scale ${scaleName({ min: scaleMin!, max: scaleMax!, step: scaleStep })}`,
  scale: ({ scale }) => (scale ? `own scale ${scaleName(scale)}` : 'the tryout’s scale'),
  lowIsBest: ({ lowIsBest }) => `${lowIsBest ? 'lowest' : 'highest'} is best`,
  confirmScale: ({ confirmScale }) =>
    confirmScale === 'convert' ? 'convert the ratings' : 'keep the ratings that fit',
  undoScale: () => 'undo the change of scale',
  eventOrder: 'order of events',
  skillOrder: 'order of skills',
  position: () => 'position',
};

function fieldsText(change: LeagueChange, isNew: boolean): string[] {
  const declared = rulesOf(change).fields ?? {};
  return Object.keys({ ...declared, ...OTHER_WORDS }).flatMap((name) => {
    const value = (change.payload as Record<string, unknown>)[name];
    const isEmpty = value === null || value === false;
    if (value === undefined || (isEmpty && isNew)) return [];
    const field: Field | undefined = declared[name];
    if (field?.words) return field.words(value);
    const words = field ? field.label.toLowerCase() : OTHER_WORDS[name]!;
    if (typeof words !== 'string') return words(change.payload as Fields);
    if (isEmpty) return `no ${words}`;
    return value === true || typeof value === 'object' ? words : `${words} “${value}”`;
  });
}

function editText(change: LeagueChange): string {
  const { entity } = change;
  const fields = change.payload as Fields;
  if (change.op === 'delete') return `Delete ${entity}`;
  if (fields.restore) return `Restore ${entity}`;
  const hasParent = entity !== 'league' && parentIdOf(change) !== undefined;
  // A skill that moves names its new event too, but a new one always has a name.
  const isNew = hasParent && ('name' in fields || 'firstName' in fields);
  const edits = fieldsText(change, isNew).concat(
    hasParent && !isNew ? 'move to another event' : [],
  );
  return `${isNew ? 'Add' : 'Edit'} ${entity}: ${edits.join(', ')}`;
}

const CLEARED = 'cleared';

/** What was entered: a rating's value, a note's text, or any other change in words. */
export function enteredText({ change, label }: Described): string {
  switch (change.entity) {
    case 'rating':
      if (change.op === 'delete') return CLEARED;
      return (
        label.value ??
        String(change.payload.values ?? change.payload.attempts?.join(', ') ?? change.payload.value)
      );
    case 'note':
      return (change.op === 'upsert' && change.payload.text) || CLEARED;
    case 'leaveOut': {
      const ratings = `their ratings${change.payload.athleteId ? ' of one athlete' : ''}`;
      return change.op === 'upsert' ? `Leave out ${ratings}` : `Count ${ratings} again`;
    }
    case 'setAside':
      return `${change.op === 'upsert' ? 'Set aside' : 'Put back'} their entries`;
    case 'checkIn':
    case 'listing': {
      const what = change.entity === 'checkIn' ? 'Check-in' : 'In this tryout';
      return `${what}: ${change.op === 'upsert' ? fieldsText(change, false).join(', ') : 'undo'}`;
    }
    case 'walkUp':
      if (change.op === 'delete') return 'Undo: add walk-up';
      return `Add walk-up: ${fieldsText(change, true).join(', ')}`;
    case 'erasure':
      return 'Erase again';
    case 'different':
      return `${change.op === 'upsert' ? 'Different' : 'Undo: different'} children`;
    default:
      return editText(change);
  }
}

/** The skill of a rating, "Note" for a note, and nothing for any other change. */
export function skillText({ change, label }: Described): string | undefined {
  if (change.entity === 'note') return 'Note';
  return change.entity === 'rating' ? (label.skill ?? 'Rating') : undefined;
}

/** Whom or what it was about. Leaving a league takes its names off this device. */
export function subjectText({ change, label }: Described): string {
  if (label.name !== undefined) return label.name;
  if (label.bib !== undefined) return `Bib ${label.bib}`;
  if ('coachId' in change.payload) return 'A coach';
  return `Unnamed ${'athleteId' in change.payload ? 'athlete' : change.entity}`;
}

function lineOf(described: Described): string {
  return [skillText(described), enteredText(described)].filter(Boolean).join(': ');
}

function subjectIdOf({ change: { payload } }: Described): string | undefined {
  return 'id' in payload ? payload.id : 'athleteId' in payload ? payload.athleteId : undefined;
}

const isAboutOne = (changes: readonly Described[]): boolean =>
  new Set(changes.map(subjectIdOf)).size === 1;

const MOST_LINES = 6;

function linesOf(changes: readonly Described[], word: (one: Described) => string): string[] {
  const more = changes.length - MOST_LINES;
  return changes
    .slice(0, MOST_LINES)
    .map(word)
    .concat(more > 0 ? `and ${more} more` : []);
}

/** What a card says of changes that belong together. */
export function summaryOf(group: readonly Described[]): {
  title: string;
  bib?: string;
  lines: string[];
} {
  const first = group[0]!;
  if (isAboutOne(group)) {
    return { title: subjectText(first), bib: first.label.bib, lines: linesOf(group, lineOf) };
  }
  const cleared = group.filter((one) => enteredText(one) === CLEARED);
  const moved = group.filter((one) => enteredText(one) !== CLEARED);
  if (isAboutOne(cleared) && isAboutOne(moved) && moved.every(skillText)) {
    const title = `Move from ${subjectText(cleared[0]!)} to ${subjectText(moved[0]!)}`;
    return { title, bib: moved[0]!.label.bib, lines: linesOf(moved, lineOf) };
  }
  const lines = linesOf(group, (one) => joinFacts(subjectText(one), lineOf(one)));
  return { title: `${countOf(group.length, 'change')} that belong together`, lines };
}

/** The names of a change's league and tryout, while this device still has them. */
export function placeOf(
  client: Client,
  { leagueId, payload }: { leagueId: string; payload: object },
): [league?: string, tryout?: string] {
  const view = client.league(leagueId);
  const { tryoutId = '' } = payload as { tryoutId?: string };
  return [view?.league()?.name, view?.read((state) => state.get('tryout', tryoutId))?.name];
}
