import { isDeepStrictEqual } from 'node:util';
import { puttingBack } from '@/core/editing/settingAside';
import { evaluationKey } from '@/core/league/keys';
import { survivorOf } from '@/core/reading/children';
import { recentlyDeleted } from '@/core/reading/deleted';
import { attemptsOf, valueOf } from '@/core/reading/ratings';
import { earlierScaleChange, latestScaleChange } from '@/core/reading/rescales';
import { toSent } from '@/core/skills/skill';
import { upsert } from '@/scripts/lib/leaguePlan';
import type { LeagueView } from '@/sync/view/leagueView';
import type { Field } from '../field';
import { hasAccess, type Book } from '../oracle/book';
import type { Seat } from '../seat';
import { checkCopies, checkRefill, openTryouts, pullAfresh } from './ending';

/** One more step back towards the morning, or nothing once it is reached. */
function nextUndo({ state }: LeagueView) {
  const [deleted] = recentlyDeleted(state);
  if (deleted) return upsert(deleted.kind, { id: deleted.id, restore: true });
  const aside = state.all('tryout').find(({ setAside }) => setAside?.[0]);
  if (aside) return puttingBack(aside, aside.setAside![0]!.coachId).changes[0];
  const merged = state.all('athlete').find(({ mergedInto }) => mergedInto);
  if (merged) return upsert('athlete', { id: merged.id, mergedInto: null });
  for (const row of [...state.all('skill'), ...state.all('tryout')]) {
    const latest = latestScaleChange(state, row);
    const change = latest?.isUndo === false ? latest : earlierScaleChange(state, row);
    if (change) return upsert(row.kind, { id: row.id, undoScale: change.to.id });
  }
}

function checkRatings({ world }: Field, book: Book, view: LeagueView) {
  for (const [key, { tryoutId, athleteId, coachId, skillId, entered, scaleId }] of book.cells) {
    if (!skillId || entered === null) continue;
    const skill = view.setup(tryoutId)!.skills.find(({ id }) => id === skillId)!;
    const evaluation = view.state.get('evaluation', evaluationKey(tryoutId, athleteId, coachId));
    const stored = evaluation?.ratings.find(({ slot }) => slot === skill.slot);
    const isThere =
      view.athleteIn(tryoutId, survivorOf(view.state, athleteId)?.id ?? '') &&
      stored &&
      isDeepStrictEqual(stored.values ?? attemptsOf(stored).map(toSent), [entered].flat());
    if (!isThere) return world.fail(`After undoing the day, the rating ${key} is not there.`);

    // What was entered on the scale that it ends on reads exactly as it was entered.
    const firstId = skill.isOnTryoutsScale ? skill.history[0]!.id : skill.scales![0]!.id;
    if (scaleId !== firstId || skill.skillKind !== 'rating') continue;
    world.count('undo: exact after undoing the day');
    if (valueOf(skill, stored) !== entered)
      world.fail(
        `After undoing the day, the rating ${key} reads ${valueOf(skill, stored)}, not ${entered}.`,
      );
  }
}

/** Undo every delete, merge and change of scale of the day, and each coach's last accepted rating is there. */
export async function checkUndo(field: Field) {
  const undone = new Map<Book, Seat>();
  for (const book of field.referee.oracle.books.values()) {
    if (!hasAccess(book, book.ownerId)) continue;
    const { seat } = field.addDevice(field.users.find(({ id }) => id === book.ownerId)!);
    await seat.launch();
    await field.world.runFor(10_000);
    await openTryouts(field, [seat]);
    const view = seat.client!.league(book.leagueId)!;
    for (let change, steps = 0; (change = nextUndo(view)); steps++) {
      if (steps === 500) throw new Error(`The owner cannot ${JSON.stringify(change)}.`);
      seat.submit(view.id, [change]);
    }
    undone.set(book, seat);
  }
  await field.world.runFor(10_000);
  const fresh = await pullAfresh(field);
  for (const [book, seat] of undone) {
    checkCopies(field, [seat], fresh);
    checkRatings(field, book, fresh.get(book.leagueId)!);
    checkRefill(field, fresh.get(book.leagueId)!);
  }
  await field.world.runFor(0);
}
