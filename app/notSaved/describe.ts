import { parentIdOf, type Payload } from '@/core/changes/change';
import { scaleName } from '@/core/editing/scaleDraft';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { Client } from '@/sync/client';
import type { LeagueChange, QueuedChange } from '@/sync/queue/queuedChange';

type Described = Pick<QueuedChange, 'change' | 'label'>;

type Fields = Payload<'league', 'upsert'> &
  Payload<'athlete', 'upsert'> &
  Payload<'tryout', 'upsert'> &
  Payload<'event', 'upsert'> &
  Payload<'skill', 'upsert'> &
  Payload<'checkIn', 'upsert'>;

/** A field's name, or how to word it, or `null` for one that users never see. Every field is here. */
const FIELD_WORDS: Record<keyof Fields, string | ((fields: Fields) => string) | null> = {
  id: null,
  leagueId: null,
  tryoutId: null,
  eventId: null,
  athleteId: null,
  restore: null,
  scaleId: null,
  scaleMax: null,
  scaleStep: null,
  ratingsShown: null,
  attendance: ({ attendance }) => attendance ?? 'not checked in',
  firstName: 'first name',
  lastName: 'last name',
  bib: 'bib',
  birthYear: 'birth year',
  ageGroup: 'age group',
  notes: 'notes',
  mergedInto: ({ mergedInto }) => (mergedInto ? 'merge into another athlete' : 'undo the merge'),
  name: 'name',
  sport: 'sport',
  season: 'season',
  columnChoices: 'columns of the import',
  date: 'date',
  status: 'status',
  kind: 'scored as',
  scaleMin: ({ scaleMin, scaleMax, scaleStep = 1 }) =>
    `scale ${scaleName({ min: scaleMin!, max: scaleMax!, step: scaleStep })}`,
  scale: ({ scale }) => (scale ? `own scale ${scaleName(scale)}` : 'the tryout’s scale'),
  lowIsBest: ({ lowIsBest }) => `${lowIsBest ? 'lowest' : 'highest'} is best`,
  confirmScale: ({ confirmScale }) =>
    confirmScale === 'convert' ? 'convert the ratings' : 'keep the ratings that fit',
  undoScale: () => 'undo the change of scale',
  lowLabel: 'low label',
  highLabel: 'high label',
  stepLabels: 'words for the steps',
  wordsOnChips: 'words on the chips',
  total: 'points sheet',
  optional: ({ optional }) => (optional ? 'optional' : 'for every athlete'),
  weight: 'weight',
  guidance: 'what to look for',
  rubric: 'rubric',
  measure: 'how it is measured',
  choices: 'choices',
  ageGroups: 'age groups',
  athleteIds: 'picked athletes',
  eventOrder: 'order of events',
  skillOrder: 'order of skills',
  position: () => 'position',
};

function fieldsText(fields: Fields, isNew: boolean): string[] {
  return Object.entries(FIELD_WORDS).flatMap(([field, words]) => {
    const value = fields[field as keyof Fields];
    const isEmpty = value === null || value === false;
    if (!words || value === undefined || (isEmpty && isNew)) return [];
    if (typeof words !== 'string') return words(fields);
    if (isEmpty) return `no ${words}`;
    return value === true || typeof value === 'object' ? words : `${words} “${value}”`;
  });
}

function editText(change: LeagueChange): string {
  const { entity } = change;
  const fields = change.payload as unknown as Fields;
  if (change.op === 'delete') return `Delete ${entity}`;
  if (fields.restore) return `Restore ${entity}`;
  if (entity === 'checkIn') return `Check-in: ${fieldsText(fields, false).join(', ')}`;
  if (entity === 'walkUp') return `Add walk-up: ${fieldsText(fields, true).join(', ')}`;
  const hasParent = entity !== 'league' && parentIdOf(change) !== undefined;
  // A skill that moves names its new event too, but a new one always has a name.
  const isNew = hasParent && (fields.name ?? fields.firstName) !== undefined;
  const edits = fieldsText(fields, isNew).concat(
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
      return label.value ?? change.payload.attempts?.join(', ') ?? String(change.payload.value);
    case 'note':
      return (change.op === 'upsert' && change.payload.text) || CLEARED;
    case 'leaveOut': {
      const ratings = `their ratings${change.payload.athleteId ? ' of one athlete' : ''}`;
      return change.op === 'upsert' ? `Leave out ${ratings}` : `Count ${ratings} again`;
    }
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
  if (change.entity === 'leaveOut') return 'A coach';
  return `Unnamed ${'athleteId' in change.payload ? 'athlete' : change.entity}`;
}

function lineOf(described: Described): string {
  return [skillText(described), enteredText(described)].filter(Boolean).join(': ');
}

function subjectIdOf({ change: { payload } }: Described): string | undefined {
  return 'id' in payload ? payload.id : payload.athleteId;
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
  const { tryoutId = '' } = payload as Partial<Fields>;
  return [view?.league()?.name, view?.read((state) => state.get('tryout', tryoutId))?.name];
}
