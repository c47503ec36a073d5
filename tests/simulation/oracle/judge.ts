import { erase, living, ratingsUnder } from './book';
import type { Book, Cell, Stamp, Thing } from './book';
import { carriedOver, chipsOf } from './scales';
import { cellOf, isRatingOrNote, type Arrival, type Prediction } from './tap';

const PARENT_FIELD = {
  athlete: 'leagueId',
  tryout: 'leagueId',
  event: 'tryoutId',
  skill: 'eventId',
};
const PLAIN_FIELDS = ['name', 'firstName', 'lastName', 'bib', 'weight'];

export interface Hearing extends Arrival {
  book: Book;
  stamp: Stamp;
  now: number;
  request: number;
  /** Told whenever two taps compete for one value. */
  onContest(winnerId: string, loserId: string): void;
}

/** The reasons to refuse a change, or else what it does. */
type Ruling = string[] | (() => void);

function beats({ stamp, onContest }: Hearing, held: Stamp) {
  const lead = stamp.at - held.at || stamp.pulledBack - held.pulledBack;
  const wins = lead === 0 ? stamp.tapId > held.tapId : lead > 0;
  if (wins) onContest(stamp.tapId, held.tapId);
  else onContest(held.tapId, stamp.tapId);
  return wins;
}

const winsField = (hearing: Hearing, thing: Thing, field: string) =>
  beats(hearing, thing.stamps[field] ?? thing.created);

function missing(book: Book, ids: (string | undefined)[]) {
  return ids.flatMap((id) => {
    if (id === undefined) return [];
    const thing = book.things.get(id);
    return !thing ? 'not_found' : thing.isDeleted ? 'deleted' : [];
  });
}

/** A Closed tryout's setup is read-only. */
function locked(book: Book, id: string | undefined): string[] {
  const thing = book.things.get(id ?? '');
  if (!thing) return [];
  return thing.fields.status === 'closed' ? ['tryout_closed'] : locked(book, thing.parentId);
}

function unseen({ sawUpTo, deviceId }: Hearing, doomed: Cell[]) {
  if (sawUpTo === undefined) return [];
  const isNews = (cell: Cell) => cell.request > sawUpTo && cell.deviceId !== deviceId;
  return doomed.some(isNews) ? ['confirm_again'] : [];
}

function score(hearing: Hearing): Ruling {
  const { book, tap, stamp, request, deviceId } = hearing;
  const { tryoutId, athleteId, skillId } = tap.payload;
  const reasons = missing(book, [tryoutId, athleteId, skillId]);
  const tryout = book.things.get(tryoutId);
  if (!tryout) return reasons;

  const { status } = tryout.fields;
  if (status === 'draft') reasons.push('tryout_draft');
  if (status === 'closed' && stamp.at >= tryout.closedAt!) reasons.push('tryout_closed');
  const madeOn = tryout.scales.findIndex(({ tapId }) => tapId === tap.scaleId);
  let value = tap.payload.value ?? tap.payload.text ?? null;
  if (typeof value === 'number' && madeOn < 0) reasons.push('unknown_scale');
  if (reasons.length > 0) return reasons;

  const held = book.cells.get(cellOf(tap));
  if (held && !beats(hearing, held.stamp)) return () => {};
  for (let next = madeOn + 1; typeof value === 'number' && next < tryout.scales.length; next++) {
    value = carriedOver(value, tryout.scales[next - 1]!, tryout.scales[next]!);
    if (value === null) return ['scale_changed'];
  }
  const cell = { tryoutId, athleteId, skillId, coachId: tap.userId, value, stamp };
  return () => book.cells.set(cellOf(tap), { ...cell, request, deviceId });
}

function askedScale({ tap, choice }: Hearing) {
  const { scaleMin: min, scaleMax: max, scaleStep: step } = tap.payload;
  return { min, max, step, tapId: tap.id, converts: choice === 'convert' };
}

/** Rewrites every stored rating there and then. */
function rescale(hearing: Hearing, tryout: Thing): Ruling {
  if (!winsField(hearing, tryout, 'scale')) return () => {};
  const from = tryout.scales.at(-1)!;
  const to = askedScale(hearing);
  const ratings = ratingsUnder(hearing.book, tryout.id);
  const differs = chipsOf(from).join() !== chipsOf(to).join();
  if (differs && ratings.length > 0 && !hearing.choice) return ['confirm_scale'];
  const doomed = ratings.filter(({ value }) => carriedOver(value, from, to) === null);
  const reasons = unseen(hearing, doomed);
  if (reasons.length > 0) return reasons;
  return () => {
    for (const cell of ratings) (cell as Cell).value = carriedOver(cell.value, from, to);
    tryout.scales.push(to);
    tryout.stamps.scale = hearing.stamp;
  };
}

function setStatus(hearing: Hearing, tryout: Thing): Ruling {
  if (!winsField(hearing, tryout, 'status')) return () => {};
  const { status } = hearing.tap.payload;
  const moves = status !== tryout.fields.status;
  if (status === 'closed' && tryout.fields.status === 'draft') return ['bad_status'];
  if (moves && status === 'open' && living(hearing.book, 'skill', tryout.id).length === 0) {
    return ['no_skills'];
  }
  return () => {
    if (moves) tryout.closedAt = hearing.now;
    tryout.fields.status = status;
    tryout.stamps.status = hearing.stamp;
  };
}

function create(hearing: Hearing, parentId: string | undefined): Ruling {
  const { book, tap, stamp } = hearing;
  const reasons = [...missing(book, [parentId]), ...locked(book, parentId)];
  if (reasons.length > 0) return reasons;
  const { id } = tap.payload;
  const isTryout = tap.entity === 'tryout';
  const fields = { ...tap.payload, status: isTryout ? 'draft' : undefined };
  const scales = isTryout ? [askedScale(hearing)] : [];
  const thing = { id, kind: tap.entity, parentId, fields, scales, created: stamp };
  return () => book.things.set(id, { ...thing, isDeleted: false, stamps: {} });
}

function remove(hearing: Hearing, thing: Thing): Ruling {
  const { book } = hearing;
  if (thing.isDeleted) return () => {};
  const reasons = [
    ...locked(book, thing.parentId),
    ...unseen(hearing, ratingsUnder(book, thing.id)),
  ];
  return reasons.length > 0 ? reasons : () => erase(book, thing.id);
}

function edit(hearing: Hearing): Ruling {
  const { book, tap, stamp } = hearing;
  const { payload } = tap;
  const thing = book.things.get(payload.id);
  const parentId = payload[PARENT_FIELD[tap.entity as keyof typeof PARENT_FIELD]];
  if (!thing)
    return parentId || tap.entity === 'league' ? create(hearing, parentId) : ['not_found'];
  if (tap.op === 'delete') return remove(hearing, thing);
  if (thing.isDeleted) return ['deleted'];
  if (payload.status) return setStatus(hearing, thing);

  const reasons = locked(book, thing.id);
  if (reasons.length > 0) return reasons;
  if (payload.scaleMax) return rescale(hearing, thing);
  return () => {
    for (const field of PLAIN_FIELDS) {
      if (!(field in payload) || !winsField(hearing, thing, field)) continue;
      thing.fields[field] = payload[field];
      thing.stamps[field] = stamp;
    }
  };
}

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

  const ruling = isRatingOrNote(tap) ? score(hearing) : edit(hearing);
  if (Array.isArray(ruling)) return { isAccepted: false, reasons: ruling };
  ruling();
  book.accepted.set(tap.id, stamp.at);
  return { isAccepted: true, reasons: [], filedAt: stamp.at };
}
