import { isSetAside } from '@/core/reading/setAside';
import { scaleMeant, scaleToName } from '@/core/skills/scaleHistory';
import { toSent } from '@/core/skills/skill';
import { isDeepStrictEqual } from 'node:util';
import Papa from 'papaparse';
import { draftSheet } from '@/tests/support/draftSheet';
import type { Client } from '@/sync/client';
import type { LeagueView } from '@/sync/view/leagueView';
import { nameOfScale, type Results } from '../oracle/results';
import { detailsOf } from '../oracle/sheet';
import { cellOf, isRatingOrNote } from '../oracle/tap';
import type { World } from '../world/world';
import { describeTap, type TapRecord } from './referee';

// Nothing is painted here, so `shownResults` asks for what would follow a paint.
globalThis.requestAnimationFrame ??= () => 0;

/** What the screens would show, under the oracle's names. */
export function shownResults(view: LeagueView, viewerId: string): Results {
  view.queries.answers.catchUp();
  const members = view.members().filter(({ role }) => role !== 'former');
  const memberIds = members.map(({ userId }) => userId).sort();
  const results: Results = new Map([['members', memberIds.join()]]);
  for (const athlete of view.athletes()) {
    results.set(`athlete ${athlete.id}`, detailsOf(athlete).join());
  }
  for (const tryout of view.tryouts()) {
    const { scale, skills } = view.setup(tryout.id)!;
    results.set(`tryout ${tryout.id}`, [tryout.name, tryout.status, nameOfScale(scale)].join());
    for (const skill of skills)
      results.set(`skill ${skill.id}`, [skill.name, skill.weight, nameOfScale(skill.scale)].join());
    for (const { id, bib, attendance } of view.athletesIn(tryout.id))
      results.set(`listing of ${id} in ${tryout.id}`, [bib, attendance].join());
    for (const athlete of view.athletesIn(tryout.id)) {
      const card = view.scorecard(tryout.id, athlete.id)!;
      for (const { id, index } of skills) {
        results.set(`my rating of ${athlete.id} in ${id}`, card.mine[index]);
        results.set(`mean of ${athlete.id} in ${id}`, card.means[index]);
      }
      results.set(`average of ${athlete.id} in ${tryout.id}`, card.average);
      for (const { coachId, text } of [
        ...card.otherNotes,
        { coachId: viewerId, text: card.myNote },
      ]) {
        if (text) results.set(`note by ${coachId} on ${athlete.id} in ${tryout.id}`, text);
      }
    }
  }
  return results;
}

/** Each line of each tryout's Draft sheet, as the app exports it. */
export function exportedSheets(view: LeagueView): Results {
  const lines = view.tryouts().flatMap(({ id }) => {
    const rows = Papa.parse<string[]>(draftSheet(view, id), {
      delimiter: ',',
      skipEmptyLines: true,
    }).data;
    return rows.map(
      (cells, at) => [`line ${at} of the Draft sheet of ${id}`, cells.join('|')] as const,
    );
  });
  return new Map(lines);
}

export function difference(actual: Map<string, unknown>, expected: Map<string, unknown>) {
  for (const name of new Set([...expected.keys(), ...actual.keys()])) {
    const [is, should] = [actual.get(name), expected.get(name)];
    const isNear = typeof is === 'number' && Math.abs(is - (should as number)) < 1e-9;
    if (is === should || isNear || isDeepStrictEqual(is, should)) continue;
    return `${name} is ${JSON.stringify(is)}, not ${JSON.stringify(should)}`;
  }
}

/** By league, the roster, the set-up and my own ratings: of one league, or of those called ready. */
export function readyOffline(client: Client, leagueId?: string) {
  const isAsked = ({ id }: LeagueView) =>
    leagueId ? id === leagueId : client.isSavedForOffline(id);
  const isForScoring = ([name]: [string, unknown]) =>
    /^(athlete|tryout|skill|my rating) /.test(name);
  return new Map(
    client
      .leagues()
      .filter(isAsked)
      .map((view) => [
        view.id,
        new Map([...shownResults(view, client.user.id)].filter(isForScoring)),
      ]),
  );
}

/** The skills whose ratings an app has not read, as a tryout that closed long ago leaves them until it is opened. */
export function unreadSkills(client: Client) {
  return client
    .leagues()
    .flatMap(({ state, copy }) =>
      state
        .all('skill')
        .filter(
          ({ tryoutId }) =>
            state.get('tryout', tryoutId)?.status === 'closed' && !copy.hasMine(tryoutId),
        ),
    )
    .map(({ id }) => id);
}

export function enteredBy({ payload: { attempts, values, value, text } }: TapRecord) {
  return attempts?.join() ?? values?.toSorted().join() ?? value?.toString() ?? text;
}

/** A query, as on a screen, so that it is worked out again only when what it read has changed. */
const setupToScore = (_: unknown, view: LeagueView, tryoutId: string, athleteId: string) =>
  view.role() && view.athlete(athleteId) && view.setup(tryoutId);

/** Watches that a coach's last tap on each skill or note stays on their screen. */
export class FlickerWatch {
  private readonly latest = new Map<string, TapRecord>();

  constructor(
    private readonly world: World,
    /** Whether something other than this device's syncing may have changed what a tap set. */
    private readonly isExcused: (tap: TapRecord, shown: unknown) => boolean,
  ) {}

  add(tap: TapRecord) {
    if (isRatingOrNote(tap)) this.latest.set(cellOf({ ...tap, userId: '' }), tap);
  }

  /** After a kill, a tap that was still being written may or may not be there. */
  forgetUnwritten() {
    for (const [cell, tap] of this.latest) if (!tap.isWritten) this.latest.delete(cell);
  }

  check(client: Client, name: string) {
    for (const tap of this.latest.values()) {
      const { tryoutId, athleteId, skillId } = tap.payload;
      const view = client.league(tap.leagueId);
      const setup = view?.queries.ask(setupToScore, view, tryoutId, athleteId);
      if (!view || !setup || tap.refusals.size > 0 || tap.wasHeldUp) continue;
      // After a wipe the roster comes first, and the screen says that my ratings are still on their way.
      if (tap.wasAccepted && !view.copy.hasMine(tryoutId)) continue;
      const skill = setup.skills.find(({ id }) => id === skillId);
      if (skillId && !skill) continue;
      const madeOn = tap.scaleId && scaleMeant(skill!.history, { ...tap.payload, ...tap });
      if (madeOn && madeOn !== scaleToName(skill!.history).id) continue;

      const picked =
        skill?.skillKind === 'choice' ? [tap.payload.values ?? tap.payload.value ?? []].flat() : [];
      if (picked.some((one) => !skill!.choices.some(({ value }) => value === one))) continue;

      // The coach is told of these, as of those that no longer fit the scale.
      if (skill && isSetAside(setup.tryout, client.user.id, Math.min(...tap.stamps), true))
        continue;

      const card = view.scorecard(tryoutId, athleteId)!;
      const shown = skill
        ? (
            card.myAttempts[skill.index]?.map(toSent) ??
            card.myChoices[skill.index]?.toSorted() ??
            card.mine[skill.index]
          )?.toString()
        : card.myNote;
      if (shown !== enteredBy(tap) && !this.isExcused(tap, shown)) {
        this.world.fail(`${name} shows ${shown} after ${describeTap(tap)}.`);
      }
    }
  }
}
