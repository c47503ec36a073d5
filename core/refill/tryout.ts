import { LIMITS } from '../fields/limits';
import { listKey } from '../league/keys';
import type { SkillRow, TryoutRow } from '../league/rows';
import type { Stamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { isIdentical } from '../rules/rescale';
import type { ScaleVersion, SkillScaleVersion } from '../skills/scaleHistory';
import { creation } from './edits';
import { skillsBySlot } from './entries';
import { idIn, say, type Said } from './said';

function tryoutScale({ stamps }: TryoutRow, version: ScaleVersion): object {
  const { id, min, max, step, lowIsBest = false } = version;
  if (stamps.lowIsBest?.[1].endsWith(id)) return { lowIsBest };
  return { scaleMin: min, scaleMax: max, scaleStep: step, lowIsBest };
}

function skillScale({ scales }: TryoutRow, version: SkillScaleVersion): object {
  const { kind, min, max, step, lowIsBest, isTryouts, after } = version;
  if (kind) return { kind };
  if (!isTryouts) return { kind: 'rating', scale: { min, max, step, lowIsBest } };
  const seen = scales.slice(0, after).findLast((one) => isIdentical(one, version));
  return { kind: 'rating', scale: null, scaleId: seen?.id };
}

/** The change that added one scale to a row's history, unless the rules add it by themselves. */
function rescaling(row: TryoutRow | SkillRow, place: number, asked: object): Said[] {
  const { id, at, undoes, leadsTo, isCatchUp, earlierRatings, ratingsShown } = row.scales![place]!;
  const [createdAt, tie] = row.stamps.created;
  if (isCatchUp || id === idIn(tie)) return [];
  // Release 1.0 kept no times.
  const stamp: Stamp = [at || createdAt + place, id];
  const what = undoes ? { undoScale: undoes } : { ...asked, confirmScale: earlierRatings, leadsTo };
  return [say(stamp, row.kind, { id: row.id, ...what, ratingsShown })];
}

function skillMade(state: LeagueState, tryout: TryoutRow, skill: SkillRow): Said[] {
  const { id, eventId, scales: [first] = [], stamps, removedChoices = [] } = skill;
  const [at, tie] = stamps.created;
  const looksOtherwise = (['measure', 'choices'] as const).some(
    (name) => skill[name] && !stamps[name],
  );
  const scale =
    first && first.id === idIn(tie)
      ? skillScale(tryout, first)
      : looksOtherwise && { kind: 'rating' };
  const made = [creation(state, skill, { eventId, ...scale })];
  // An edit from before the skill was made changes nothing, but lets in the ratings of these choices.
  for (let from = 0; from < removedChoices.length; from += LIMITS.choices) {
    const choices = removedChoices.slice(from, from + LIMITS.choices);
    made.push(say([at - 1, tie], 'skill', { id, choices }));
  }
  return made;
}

/** A tryout with its events and skills, and every change of scale in the order that the server took them. */
export function tryoutMade(state: LeagueState, tryout: TryoutRow): Said[] {
  const { id: tryoutId, scales } = tryout;
  const skills = [...skillsBySlot(state, tryoutId).values()];
  // A skill is made as late as can be, so that the scale which its words name is there.
  const madeAfter = skills.map((_, place) =>
    Math.min(...skills.slice(place).map((skill) => skill.scales?.[0]?.after ?? scales.length)),
  );
  const events = state.under('event', tryoutId).sort((a, b) => a.position - b.position);
  return [
    creation(state, tryout, { leagueId: state.leagueId, ...tryoutScale(tryout, scales[0]!) }),
    ...events.map((event) => creation(state, event, { tryoutId })),
    ...scales.flatMap((version, count) => [
      ...(count > 0 ? rescaling(tryout, count, tryoutScale(tryout, version)) : []),
      ...skills.flatMap((skill, index) => [
        ...(madeAfter[index] === count + 1 ? skillMade(state, tryout, skill) : []),
        ...(skill.scales ?? []).flatMap((own, place) =>
          own.after === count + 1 ? rescaling(skill, place, skillScale(tryout, own)) : [],
        ),
      ]),
    ]),
  ];
}

/** A closed tryout does not keep when it was opened, so that is put as early as can be. */
export function opening({ id, status, stamps }: TryoutRow): Said[] {
  if (status === 'draft') return [];
  const [at, tie] = stamps.created;
  const last = stamps.status ?? stamps.created;
  const stamp: Stamp = status === 'open' ? last : [Math.min(at + 1, last[0]), tie];
  return [say(stamp, 'tryout', { id, status: 'open', wasOpen: true })];
}

/** The closing that stands, with its time, and the first one, with the list that it kept. */
export function closings(state: LeagueState, tryout: TryoutRow): Said[] {
  const { id, closedAt, membersThen, stamps } = tryout;
  const closing = { id, status: 'closed', closedAt, membersThen };
  const list = state.get('list', listKey(id))?.athletes;
  return [
    ...(closedAt ? [say(stamps.status ?? stamps.created, 'tryout', closing)] : []),
    ...(list && stamps.list ? [say(stamps.list, 'tryout', { ...closing, list })] : []),
  ];
}
