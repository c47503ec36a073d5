import { changesScale, parentIdOf } from '@/core/changes/change';
import { scaleName } from '@/core/editing/scaleDraft';
import type { QueuedChange, LeagueChange } from '@/sync/queue/queuedChange';

const FIELD_WORDS = {
  firstName: 'first name',
  lastName: 'last name',
  bib: 'bib',
  birthYear: 'birth year',
  ageGroup: 'age group',
  notes: 'notes',
  name: 'name',
  sport: 'sport',
  season: 'season',
  date: 'date',
  status: 'status',
  lowLabel: 'low label',
  highLabel: 'high label',
  weight: 'weight',
  guidance: 'what to look for',
};

const UNSPOKEN_FIELDS = {
  stepLabels: 'step labels',
  eventOrder: 'order of events',
  skillOrder: 'order of skills',
  position: 'position',
};

/** The scale that a change asks for, such as "0–10 by halves". */
export function scaleWords(change: LeagueChange): string | undefined {
  if (change.entity !== 'tryout' || change.op !== 'upsert' || !changesScale(change)) return;
  const { scaleMin, scaleMax, scaleStep } = change.payload;
  return scaleName({ min: scaleMin!, max: scaleMax!, step: scaleStep! });
}

function ownersEdit(change: LeagueChange): string {
  if (change.op === 'delete') return `Delete ${change.entity}`;
  const payload: Record<string, unknown> = change.payload;
  const hasParent = parentIdOf(change) !== undefined;
  // A skill that moves names its new event too, but a new one always has a name.
  const isNew = hasParent && (payload.name ?? payload.firstName) !== undefined;
  const scale = scaleWords(change);
  const edits = [
    ...Object.entries(FIELD_WORDS).flatMap(([field, words]) => {
      const value = payload[field];
      if (value === undefined || (value === null && isNew)) return [];
      return value === null ? `no ${words}` : `${words} “${value}”`;
    }),
    ...(scale ? [`scale ${scale}`] : []),
    ...Object.entries(UNSPOKEN_FIELDS).flatMap(([field, words]) => (field in payload ? words : [])),
    ...(hasParent && !isNew ? ['move to another event'] : []),
  ];
  return `${isNew ? 'Add' : 'Edit'} ${change.entity}: ${edits.join(', ')}`;
}

/** What was entered: a rating's value, a note's text, or an owner's edit in words. */
export function enteredText({ change }: QueuedChange): string {
  if (change.entity !== 'rating' && change.entity !== 'note') return ownersEdit(change);
  if (change.op === 'delete') return 'cleared';
  return change.entity === 'rating'
    ? String(change.payload.value)
    : change.payload.text || 'cleared';
}

/** The skill of a rating, "Note" for a note, and nothing for an owner's edit. */
export function skillText({ change, label }: QueuedChange): string | undefined {
  if (change.entity !== 'rating' && change.entity !== 'note') return undefined;
  return change.entity === 'note' ? 'Note' : (label.skill ?? 'Rating');
}

/** Whom or what it was about. Leaving a league takes its names off this device. */
export function subjectText({ change, label }: QueuedChange): string {
  if (label.name !== undefined) return label.name;
  if (label.bib !== undefined) return `Bib ${label.bib}`;
  return `Unnamed ${'athleteId' in change.payload ? 'athlete' : change.entity}`;
}
