import { isDeepStrictEqual } from 'node:util';
import { resultsCsv } from '@/core/export/results';
import { LeagueState } from '@/core/league/state';
import { setupOf } from '@/core/reading/setup';
import { changesIn } from '@/core/refill/changesIn';
import { refusalOf } from '@/sync/copy/overlay';
import { cellOf, isRatingOrNote, type Tap } from '../oracle/tap';
import type { TapRecord } from './referee';

const NO_FIELDS = [
  'id',
  'leagueId',
  'tryoutId',
  'list',
  'bandsScaleId',
  'undoScale',
  'membersThen',
];

/** What a change sets. A later change that sets the same makes it needless. */
export function subjectsOf(tap: Tap): string[] {
  const { entity, op, payload } = tap;
  const { id, otherId, tryoutId, athleteId, coachId, checkInId = tap.id } = payload;
  if (isRatingOrNote(tap)) return [cellOf(tap)];
  if (entity === 'checkIn' || entity === 'listing') return [checkInId];
  if (otherId && id === otherId) return [];
  if (entity === 'different' || entity === 'leaveOut')
    return [[id, otherId, tryoutId, athleteId, coachId].join()];
  if (entity === 'setAside') return [[entity, tryoutId, coachId].join()];
  if (entity === 'walkUp' || entity === 'erasure') return [id + entity + op];
  if (op === 'delete' || payload.restore) return [`${id} deleted`];
  return Object.keys(payload).flatMap((name) => (NO_FIELDS.includes(name) ? [] : id + name));
}

/** Whether a change that a device has read out of its copy stands for this accepted tap. */
export function standsFor(sent: Tap, stampedAt: number, tap: TapRecord) {
  if (isRatingOrNote(sent)) {
    const said = ({ op, payload: { attempts, values, value, text } }: Tap) => [
      op,
      [attempts ?? values ?? value ?? text].flat(),
    ];
    const isSame = cellOf(tap) === cellOf(sent) && isDeepStrictEqual(said(tap), said(sent));
    const isOnItsScale =
      sent.scaleId === tap.scaleId || (sent.scaleId && sent.scaleId === tap.payload.sameStepsAs);
    return isSame && isOnItsScale && tap.stamps.has(stampedAt);
  }
  // The owner gives back walk-ups too. What a row keeps no time of goes next to its creation.
  const isTheirs = tap.userId === sent.userId || sent.entity === 'walkUp';
  return isTheirs && [-1, 0, 1].some((shift) => tap.stamps.has(stampedAt + shift));
}

/** What a row keeps as it was typed. The rest is checked by what the results come to. */
const TYPED_FIELDS = [
  ...[
    'name',
    'date',
    'firstName',
    'lastName',
    'bib',
    'birthYear',
    'ageGroup',
    'notes',
    'offRoster',
  ],
  ...[
    'weight',
    'optional',
    'total',
    'guidance',
    'ownRatingsOnly',
    'combine',
    'mergedInto',
    'status',
  ],
  ...['attendance', 'several'],
];

/** A field of a given-back change whose value no accepted tap gave the same subject. */
export function inventedField({ payload }: Tap, accepted: TapRecord[]) {
  const about = accepted.filter((tap) =>
    ['id', 'athleteId'].every((name) => tap.payload[name] === payload[name]),
  );
  const wasSaid = (name: string) =>
    about.some((tap) =>
      isDeepStrictEqual(tap.payload[name] ?? tap.wipedNames?.[name] ?? null, payload[name]),
    );
  return TYPED_FIELDS.find((name) => payload[name] !== undefined && !wasSaid(name));
}

/** Every export of every tryout, the deleted ones too. */
function exportsOf(state: LeagueState) {
  const files = state.all('tryout').flatMap((tryout) =>
    (['ratings', 'draft'] as const).flatMap((form) => {
      const job = resultsCsv(state, setupOf(state, tryout), form);
      let step = job.next();
      while (!step.done) step = job.next();
      return step.value
        .split('\r\n')
        .map((line, at) => [`line ${at} of the ${form} of ${tryout.id}`, line] as const);
    }),
  );
  return new Map(files);
}

/** The exports of a league's rows, and of what its members would make of them on an empty server. */
export function beforeAndAfterRefill(rows: LeagueState) {
  const { leagueId } = rows;
  const league = rows.get('league', leagueId)!;
  const state = new LeagueState(leagueId);
  const members = rows.all('member');
  for (const member of members) state.put({ ...member, role: 'coach' });
  const changesOf = (userId: string) =>
    changesIn(rows, userId).map((change) => ({ change, userId }));
  const owners = changesOf(league.ownerId);
  const coaches = members.flatMap(({ userId }) =>
    userId === league.ownerId
      ? []
      : changesOf(userId).filter(({ change }) => change.entity !== 'walkUp'),
  );
  // Closings go last: a rating may stand that an earlier closing, given back later, would refuse.
  const closings = owners.filter(({ change }) => 'closedAt' in change.payload);
  const others = owners.filter((one) => !closings.includes(one));
  const refused = [...others, ...coaches, ...closings].flatMap(({ change, userId }) => {
    const code = refusalOf(state, { userId, displayName: '' }, { ...change, leagueId });
    return code && code !== 'deleted' ? { code, change } : [];
  });
  for (const member of members) state.put(member);
  return { before: exportsOf(rows), after: exportsOf(state), refused };
}
