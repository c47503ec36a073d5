import { isWithin, lastSaid, survivor, type Book, type Thing } from './book';
import { beats, winsField, type Hearing, type Ruling } from './hearing';
import { liveSkills } from './ratings';
import { firstLadder, rescale } from './rescale';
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
  'attendance',
];

function missing(book: Book, ids: (string | undefined | null)[]) {
  return ids.flatMap((id) => {
    if (!id) return [];
    const thing = book.things.get(id);
    return !thing ? 'not_found' : thing.isErased ? 'deleted' : [];
  });
}

/** A Closed tryout's setup is read-only. */
function locked(book: Book, id: string | undefined): string[] {
  const thing = book.things.get(id ?? '');
  if (!thing) return [];
  return thing.fields.status === 'closed' ? ['tryout_closed'] : locked(book, thing.parentId);
}

function tooLate({ book, tap, stamp }: Hearing) {
  const tryout = book.things.get(tap.payload.tryoutId);
  if (tryout?.fields.status !== 'closed') return [];
  const wasMember = (book.firstJoinedAt.get(tap.userId) ?? 0) <= tryout.closedAt!;
  return wasMember && stamp.at < tryout.closedAt! ? [] : ['tryout_closed'];
}

function setFields(hearing: Hearing, thing: Pick<Thing, 'fields' | 'stamps'>) {
  const { payload } = hearing.tap;
  for (const field of PLAIN_FIELDS) {
    if (!(field in payload) || !winsField(hearing, thing, field)) continue;
    thing.fields[field] = payload[field];
    thing.stamps[field] = hearing.stamp;
  }
}

function score(hearing: Hearing): Ruling {
  const { book, tap, stamp } = hearing;
  const { tryoutId, athleteId, skillId, attempts, value, text } = tap.payload;
  const reasons = [...missing(book, [tryoutId, athleteId, skillId]), ...tooLate(hearing)];
  if (book.things.get(tryoutId)?.fields.status === 'draft') reasons.push('tryout_draft');
  const { scaleId } = tap;
  if (scaleId && !book.things.get(skillId)?.ladder!.worths.has(scaleId))
    reasons.push('unknown_scale');
  if (reasons.length > 0) return reasons;

  if (!beats(hearing, book.cells.get(cellOf(tap))?.stamp)) return () => {};
  const entered = attempts ?? value ?? text ?? null;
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
  const { checkIns } = hearing.book;
  const { tryoutId, athleteId } = hearing.tap.payload;
  const reasons = [...missing(hearing.book, [tryoutId, athleteId]), ...tooLate(hearing)];
  if (reasons.length > 0) return reasons;
  const key = tryoutId + athleteId;
  return () =>
    setFields(
      hearing,
      checkIns.get(key) ?? checkIns.set(key, { fields: {}, stamps: {} }).get(key)!,
    );
}

function walkUp(hearing: Hearing): Ruling {
  const { book, tap, stamp } = hearing;
  const { id, tryoutId, bib } = tap.payload;
  const reasons = [...missing(book, [tryoutId]), ...tooLate(hearing)];
  if (reasons.length > 0) return reasons;
  function woreItThen(child?: Thing) {
    const rows = [...book.things.values()].filter((row) => survivor(book, row.id) === child);
    return child && (lastSaid(book, tryoutId, rows, stamp.at)[0] ?? bib) === bib;
  }
  const earlier = [...book.things.values()]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .find(
      (other) =>
        other.fields.walkedUpTo === tryoutId &&
        other.fields.wore === bib &&
        woreItThen(survivor(book, other.id)),
    );
  const fields = { firstName: '', lastName: '', walkedUpTo: tryoutId, wore: bib };
  const merged = earlier && {
    mergedInto: survivor(book, earlier.id)!.id,
    stamps: { mergedInto: stamp },
  };
  const thing = {
    id,
    kind: 'athlete',
    parentId: book.leagueId,
    fields,
    created: stamp,
    isDeleted: false,
    stamps: {},
  };
  return () => book.things.set(id, { ...thing, ...merged });
}

function setStatus(hearing: Hearing, tryout: Thing): Ruling {
  if (!winsField(hearing, tryout, 'status')) return () => {};
  const { book } = hearing;
  const { status } = hearing.tap.payload;
  const moves = status !== tryout.fields.status;
  if (status === 'closed' && tryout.fields.status === 'draft') return ['bad_status'];
  if (moves && status === 'open' && liveSkills(book, tryout).length === 0) return ['no_skills'];
  return () => {
    if (moves) {
      tryout.closedAt = hearing.now;
      const bibs = new Map([...book.things].map(([id, { fields }]) => [id, fields.bib]));
      tryout.closedWith = status === 'closed' ? bibs : undefined;
    }
    tryout.fields.status = status;
    tryout.stamps.status = hearing.stamp;
  };
}

function create(hearing: Hearing, parentId: string | undefined): Ruling {
  const { book, tap, stamp } = hearing;
  const reasons = [...missing(book, [parentId]), ...locked(book, parentId)];
  if (reasons.length > 0) return reasons;
  const { entity: kind, payload } = tap;
  const tryoutId = kind === 'skill' ? book.things.get(parentId!)!.parentId : undefined;
  const fields = { ...payload, status: kind === 'tryout' ? 'draft' : undefined };
  const ladder =
    kind === 'tryout' || tryoutId ? firstLadder(hearing, book.things.get(tryoutId!)) : undefined;
  const thing = { id: payload.id, kind, parentId, tryoutId, fields, ladder, created: stamp };
  return () =>
    book.things.set(thing.id, { ...thing, firstBib: payload.bib, isDeleted: false, stamps: {} });
}

function setDeleted(hearing: Hearing, thing: Thing, isDeleted: boolean) {
  if (!beats(hearing, thing.stamps.deleted)) return;
  thing.isDeleted = isDeleted;
  thing.stamps.deleted = hearing.stamp;
}

function remove(hearing: Hearing, thing: Thing): Ruling {
  if (thing.isErased) return () => {};
  const reasons = thing.isDeleted ? [] : locked(hearing.book, thing.parentId);
  return reasons.length > 0 ? reasons : () => setDeleted(hearing, thing, true);
}

function restore(hearing: Hearing, thing: Thing) {
  for (let one: Thing | undefined = thing; one; one = hearing.book.things.get(one.parentId!)) {
    if (one === thing || one.isDeleted) setDeleted(hearing, one, false);
  }
}

function merge(hearing: Hearing, thing: Thing): Ruling {
  const { book, tap, stamp } = hearing;
  const intoId = tap.payload.mergedInto ?? undefined;
  const reasons = isWithin(book, intoId, thing.id)
    ? ['invalid', 'deleted']
    : missing(book, [intoId]);
  if (reasons.length > 0) return reasons;
  return () => {
    if (!beats(hearing, thing.stamps.mergedInto)) return;
    thing.mergedInto = intoId;
    thing.stamps.mergedInto = stamp;
  };
}

function edit(hearing: Hearing): Ruling {
  const { book, tap } = hearing;
  const { payload } = tap;
  const thing = book.things.get(payload.id);
  const parentId = payload[PARENT_FIELD[tap.entity]!];
  if (!thing)
    return parentId || tap.entity === 'league' ? create(hearing, parentId) : ['not_found'];
  if (tap.op === 'delete') return remove(hearing, thing);
  if (thing.isErased) return ['deleted'];
  if (payload.restore) return () => restore(hearing, thing);
  if (payload.status) return setStatus(hearing, thing);
  if ('mergedInto' in payload) return merge(hearing, thing);

  const reasons = payload.undoScale ? [] : locked(book, thing.id);
  if (reasons.length > 0) return reasons;
  const rescales = ['scaleMax', 'scale', 'kind', 'undoScale'].some((field) => field in payload);
  const ruling = rescales
    ? rescale(hearing, thing, book.things.get(thing.tryoutId ?? thing.id)!)
    : () => {};
  if (Array.isArray(ruling)) return ruling;
  return () => {
    ruling();
    const isNamed = thing.fields.firstName && thing.fields.lastName;
    setFields(hearing, thing);
    if (thing.kind !== 'athlete' || isNamed) return;
    // What is filled in for a nameless walk-up reaches closed tryouts too.
    thing.firstBib = thing.fields.bib;
    for (const { closedWith } of book.things.values())
      if (closedWith?.has(thing.id)) closedWith.set(thing.id, thing.fields.bib);
  };
}

const RULES: Record<string, (hearing: Hearing) => Ruling> = {
  rating: score,
  note: score,
  checkIn,
  walkUp,
  refusal: () => () => {},
};

/** Says what the server must answer to one change, and writes its effect into the book. */
export function judge(hearing: Hearing): Prediction {
  const { book, tap, stamp } = hearing;
  if (book.things.get(book.leagueId)?.isDeleted) return { isAccepted: false, reasons: ['deleted'] };
  if (!book.members.has(tap.userId)) return { isAccepted: false, reasons: ['not_member'] };

  const filedAt = book.accepted.get(tap.id);
  if (filedAt !== undefined) {
    // It has no further effect. The rules leave open whether the server says what is gone since.
    const { tryoutId, athleteId, skillId } = tap.payload;
    const reasons = isRatingOrNote(tap) ? missing(book, [tryoutId, athleteId, skillId]) : [];
    return { isAccepted: true, reasons, filedAt };
  }

  const ruling = (RULES[tap.entity] ?? edit)(hearing);
  if (Array.isArray(ruling)) return { isAccepted: false, reasons: ruling };
  ruling();
  book.accepted.set(tap.id, stamp.at);
  return { isAccepted: true, reasons: [], filedAt: stamp.at };
}
