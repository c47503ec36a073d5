import { erase, holdsSkills, type Book, type Thing } from './book';
import { beats, winsField, type Hearing, type Ruling } from './hearing';
import { eventsOf } from './form';
import { firstLadder, rescale } from './rescale';
import { byStamp, factsOf } from './said';
import { isSameScale } from './scales';
import { cellOf, isRatingOrNote, type Prediction } from './tap';

const PARENT_FIELD: Record<string, string> = {
  athlete: 'leagueId',
  tryout: 'leagueId',
  event: 'tryoutId',
  skill: 'eventId',
};
const PLAIN_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'bib',
  'weight',
  'measure',
  'choices',
  'several',
  'guidance',
  'attendance',
  'birthYear',
  'ageGroup',
  'notes',
  'offRoster',
  'optional',
  'total',
  'skillOrder',
  'eventOrder',
];

function missing(book: Book, ids: (string | undefined | null)[]) {
  return ids.flatMap((id) => {
    if (!id) return [];
    const thing = book.things.get(id);
    return !thing ? 'not_found' : thing.isErased ? 'deleted' : [];
  });
}

/** A Closed tryout takes no edit of its set-up that was made after the closing. */
function locked(hearing: Hearing, id: string | undefined): string[] {
  const thing = hearing.book.things.get(id ?? '');
  if (!thing) return [];
  if (thing.status !== 'closed') return locked(hearing, thing.parentId);
  return hearing.stamp.at < thing.closedAt! ? [] : ['tryout_closed'];
}

function tooLate({ book, tap, stamp }: Hearing) {
  const tryout = book.things.get(tap.payload.tryoutId);
  if (tryout?.status !== 'closed') return [];
  const wasMember = tryout.membersThen?.includes(tap.userId) ?? true;
  return wasMember && stamp.at < tryout.closedAt! ? [] : ['tryout_closed'];
}

/** No verdict depends on these stamps. They are kept so that the referee hears of each contest. */
function stampFields(
  hearing: Hearing,
  thing: Pick<Thing, 'stamps'>,
  fields = PLAIN_FIELDS.filter((field) => field in hearing.tap.payload),
) {
  for (const field of fields) {
    if (winsField(hearing, thing, field)) thing.stamps[field] = hearing.stamp;
  }
}

function stampSubject(hearing: Hearing, ids: string[], fields?: string[]) {
  const { subjects } = hearing.book;
  if (!subjects.has(ids.join())) subjects.set(ids.join(), { stamps: {} });
  stampFields(hearing, subjects.get(ids.join())!, fields);
}

/** A rating may name two scales that its device had with the same steps. If they differ, the second counts. */
function scaleIdOf({ book, tap: { scaleId, payload } }: Hearing) {
  const ladder = payload.sameStepsAs && book.things.get(payload.skillId)?.ladder;
  if (!ladder) return scaleId;
  const [named, seen] = [scaleId, payload.sameStepsAs].map(
    (id) => ladder.rungs.find(({ tapId }) => tapId === id) ?? ladder.moves.get(id)?.to,
  );
  return named && seen && !isSameScale(named, seen) ? payload.sameStepsAs : scaleId;
}

function score(hearing: Hearing): Ruling {
  const { book, tap, stamp } = hearing;
  const { tryoutId, athleteId, skillId, attempts, values, value, text } = tap.payload;
  const held = book.cells.get(cellOf(tap))?.stamp;
  const reasons = held && byStamp(stamp, held) < 0 ? [] : tooLate(hearing);
  // A walk-up who came after the closing is unknown, but the closing is the true reason.
  const isLateWalkUp = reasons.length > 0 && !book.things.has(athleteId);
  reasons.push(...missing(book, [tryoutId, isLateWalkUp ? undefined : athleteId, skillId]));
  if (book.things.get(tryoutId)?.status === 'draft') reasons.push('tryout_draft');
  const scaleId = scaleIdOf(hearing);
  if (scaleId && !book.things.get(skillId)?.ladder?.worths.has(scaleId))
    reasons.push('unknown_scale');
  const isOffered = (pick: number) =>
    [...book.accepted.values()].some(
      ({ payload }) => payload.id === skillId && payload.choices?.some((one) => one.value === pick),
    );
  const isChoice = scaleId && book.accepted.get(scaleId)?.payload.kind === 'choice';
  if (isChoice && ![values ?? value].flat().every(isOffered)) reasons.push('off_scale');
  if (reasons.length > 0) return reasons;

  if (!beats(hearing, held)) return () => {};
  const entered = attempts ?? values ?? value ?? text ?? null;
  return () =>
    book.cells.set(cellOf(tap), {
      tryoutId,
      athleteId,
      skillId,
      coachId: tap.userId,
      entered,
      scaleId,
      stamp,
    });
}

function checkIn(hearing: Hearing): Ruling {
  const { entity, payload } = hearing.tap;
  const ids = [payload.tryoutId, payload.athleteId];
  const reasons = [
    ...missing(hearing.book, ids),
    ...(entity === 'checkIn' ? tooLate(hearing) : []),
  ];
  return reasons.length > 0 ? reasons : () => stampSubject(hearing, ids);
}

function walkUp(hearing: Hearing): Ruling {
  const { book, tap, stamp } = hearing;
  const { id, turn } = tap.payload;
  const tryoutId =
    turn !== undefined &&
    tap.userId === book.ownerId &&
    book.things.get(tap.payload.tryoutId)?.isErased
      ? undefined
      : tap.payload.tryoutId;
  const isTakenBack = tap.op === 'delete';
  if (isTakenBack && book.things.get(id)?.isErased) return () => {};
  const reasons = [
    ...missing(book, [tryoutId, isTakenBack && id]),
    ...(tryoutId ? tooLate(hearing) : []),
  ];
  const held = book.things.get(id);
  const addedBy = (tap.userId === book.ownerId && tap.payload.addedBy) || tap.userId;
  if (held && !isTakenBack) reasons.push(held.isErased ? 'deleted' : 'exists');
  if (held && isTakenBack && held.addedBy !== addedBy) reasons.push('not_owner');
  if (reasons.length > 0) return reasons;
  if (isTakenBack) return () => {};
  const thing = {
    id,
    kind: 'athlete',
    parentId: book.leagueId,
    created: stamp,
    addedBy,
  };
  return () => book.things.set(id, { ...thing, isDeleted: false, stamps: {} });
}

/** A leave-out or a "different children", given or taken back. */
function ownersWord(hearing: Hearing): Ruling {
  const { book, tap } = hearing;
  const { id, otherId, tryoutId, athleteId, coachId } = tap.payload;
  const ids = [id, otherId, tryoutId, athleteId];
  const reasons = missing(book, ids);
  if (tap.entity === 'leaveOut' && !book.coaches.has(coachId)) reasons.push('not_found');
  return reasons.length > 0
    ? reasons
    : () => stampSubject(hearing, [...ids, coachId], [tap.entity]);
}

const closedAtOf = ({ status, closedAt, isErased }: Thing) =>
  status === 'closed' && !isErased ? closedAt : undefined;

function setStatus(hearing: Hearing, tryout: Thing): Ruling {
  const { book, stamp, now } = hearing;
  const { status, wasOpen, membersThen } = hearing.tap.payload;
  const closeNow = () =>
    Object.assign(tryout, { closedAt: now, membersThen: [...book.coaches.keys()] });
  function keepFirstTime(...others: number[]) {
    const times = [...(tryout.firstClosings ?? []), Math.min(hearing.closedAt!, now)];
    const held = closedAtOf(tryout);
    tryout.firstClosings = times;
    tryout.closedAt = Math.max(...times, ...others);
    if (tryout.closedAt === held) return;
    // Whoever the server has not heard of may come back under a new account.
    const areKnown = membersThen?.every((id: string) => book.coaches.has(id));
    tryout.membersThen = areKnown && tryout.closedAt === hearing.closedAt ? membersThen : undefined;
  }
  if (!winsField(hearing, tryout, 'status')) {
    if (hearing.closedAt) return () => keepFirstTime(closedAtOf(tryout) ?? 0);
    // A reopening that a later closing has overtaken still happened.
    return () => {
      if (status === 'open' && locked(hearing, tryout.id).length > 0) closeNow();
    };
  }
  const moves = status !== tryout.status;
  if (status === 'closed' && tryout.status === 'draft') return ['bad_status'];
  const isEmpty = () => eventsOf(book, factsOf(book), tryout.id).every(({ skills }) => !skills[0]);
  if (moves && status === 'open' && !wasOpen && isEmpty()) return ['no_skills'];
  return () => {
    if (hearing.closedAt) keepFirstTime();
    else if (moves) closeNow();
    tryout.status = status;
    tryout.stamps.status = stamp;
  };
}

function create(hearing: Hearing, parentId: string | undefined): Ruling {
  const { book, tap, stamp } = hearing;
  const reasons = [...missing(book, [parentId]), ...locked(hearing, parentId)];
  if (reasons.length > 0) return reasons;
  const { entity: kind, payload } = tap;
  const tryoutId = kind === 'skill' ? book.things.get(parentId!)!.parentId : undefined;
  const status = kind === 'tryout' ? 'draft' : undefined;
  const ladder =
    kind === 'tryout' || tryoutId ? firstLadder(hearing, book.things.get(tryoutId!)) : undefined;
  const thing = { id: payload.id, kind, parentId, tryoutId, status, ladder, created: stamp };
  return () => {
    if (kind === 'league') book.coaches.get(tap.userId)!.firstJoinedAt = hearing.now;
    book.things.set(thing.id, { ...thing, isDeleted: false, stamps: {} });
  };
}

function setDeleted(hearing: Hearing, thing: Thing, isDeleted: boolean) {
  if (!beats(hearing, thing.stamps.deleted)) return;
  thing.isDeleted = isDeleted;
  thing.stamps.deleted = hearing.stamp;
}

function remove(hearing: Hearing, thing: Thing): Ruling {
  if (thing.isErased) return () => {};
  const reasons = locked(hearing, thing.parentId);
  return reasons.length > 0 ? reasons : () => setDeleted(hearing, thing, true);
}

function restore(hearing: Hearing, thing: Thing) {
  for (let one: Thing | undefined = thing; one; one = hearing.book.things.get(one.parentId!)) {
    if (one.kind !== 'league') setDeleted(hearing, one, false);
  }
}

function merge(hearing: Hearing, thing: Thing): Ruling {
  const reasons = missing(hearing.book, [hearing.tap.payload.mergedInto]);
  return reasons.length > 0 ? reasons : () => stampSubject(hearing, [thing.id], ['mergedInto']);
}

function move(hearing: Hearing, skill: Thing): Ruling {
  const { eventId } = hearing.tap.payload;
  const reasons = missing(hearing.book, [eventId]);
  if (reasons.length > 0) return reasons;
  return () => {
    stampFields(hearing, skill, ['eventId']);
    if (skill.stamps.eventId === hearing.stamp) skill.parentId = eventId;
  };
}

function edit(hearing: Hearing): Ruling {
  const { book, tap } = hearing;
  const { payload } = tap;
  const thing = book.things.get(payload.id);
  const parentId = payload[PARENT_FIELD[tap.entity]!];
  if (!thing && tap.entity === 'skill' && !payload.name) return ['not_found'];
  if (!thing)
    return parentId || tap.entity === 'league' ? create(hearing, parentId) : ['not_found'];
  if (tap.op === 'delete') return remove(hearing, thing);
  if (thing.isErased) return ['deleted'];
  if (payload.restore) return () => restore(hearing, thing);
  if (payload.status) return setStatus(hearing, thing);
  if ('mergedInto' in payload) return merge(hearing, thing);

  const mayFollowClosing = ['undoScale', 'ownRatingsOnly', 'combine'].some(
    (field) => field in payload,
  );
  const reasons = mayFollowClosing ? [] : locked(hearing, thing.id);
  if (reasons.length > 0) return reasons;
  if (payload.eventId) return move(hearing, thing);
  const rescales = ['scaleMax', 'scale', 'kind', 'undoScale'].some((field) => field in payload);
  const ruling = rescales
    ? rescale(hearing, thing, book.things.get(thing.tryoutId ?? thing.id)!)
    : () => {};
  if (Array.isArray(ruling)) return ruling;
  return () => {
    ruling();
    stampFields(hearing, thing);
  };
}

function eraseAgain({ book, tap, stamp }: Hearing): Ruling {
  const { id } = tap.payload;
  if (holdsSkills(book, id)) return ['not_deleted'];
  return () => {
    if (!book.things.has(id))
      book.things.set(id, { id, kind: '', isDeleted: true, created: stamp, stamps: {} });
    erase(book, id, false);
  };
}

const RULES: Record<string, (hearing: Hearing) => Ruling> = {
  rating: score,
  note: score,
  checkIn,
  listing: checkIn,
  walkUp,
  different: ownersWord,
  leaveOut: ownersWord,
  setAside: ownersWord,
  erasure: eraseAgain,
  refusal: () => () => {},
};

/** Says what the server must answer to one change, and writes its effect into the book. */
export function judge(hearing: Hearing): Prediction {
  const { book, tap, stamp } = hearing;
  if (book.things.get(book.leagueId)?.isDeleted) return { isAccepted: false, reasons: ['deleted'] };
  if (!book.things.has(book.leagueId) && !(tap.entity === 'league' && tap.payload.name))
    return { isAccepted: false, reasons: ['not_found'] };
  if (!book.members.has(tap.userId)) return { isAccepted: false, reasons: ['not_member'] };

  const closedAt = () => tap.payload.status && closedAtOf(book.things.get(tap.payload.id)!);
  const filedAt = book.accepted.get(tap.id)?.stamp.at;
  if (filedAt !== undefined) {
    // It has no further effect. The rules leave open whether the server says what is gone since.
    const { tryoutId, athleteId, skillId } = tap.payload;
    const reasons = isRatingOrNote(tap) ? missing(book, [tryoutId, athleteId, skillId]) : [];
    return { isAccepted: true, reasons, filedAt, closedAt: closedAt() };
  }

  const ruling = (RULES[tap.entity] ?? edit)(hearing);
  if (Array.isArray(ruling)) return { isAccepted: false, reasons: ruling };
  ruling();
  const { id, userId, entity, op, payload } = tap;
  book.accepted.set(id, { id, userId, entity, op, payload, scaleId: scaleIdOf(hearing), stamp });
  return { isAccepted: true, reasons: [], filedAt: stamp.at, closedAt: closedAt() };
}
