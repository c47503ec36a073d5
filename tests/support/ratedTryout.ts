import { checkInKey, leftOutField } from '@/core/league/keys';
import { LeagueState } from '@/core/league/state';
import { setupOf } from '@/core/reading/setup';

export const ONE_TO_FIVE = { id: 's', min: 1, max: 5, step: 0.5, earlierRatings: 'clear' };
const AT = new Date(2027, 2, 14, 9, 5, 7).getTime();

/**
 * A tryout's rows, written directly. Athletes are a0, a1…, and coaches c0, c1…. `evaluations` are
 * [athlete, coach, a value or attempts for each skill, note]. Slots run against the skills' order.
 */
export function ratedTryout({
  athletes = [{}],
  coaches = ['Ada'],
  event = 'Running',
  skills = [{ name: 'Sprint' }],
  events = [{ name: event, skills }],
  scales = [ONE_TO_FIVE],
  tryout = {},
  evaluations = [],
}: any) {
  const state = new LeagueState('league');
  const put = (row) => state.put({ stamps: { created: [0, ''] }, ...row });
  const stamps = Object.fromEntries(
    (tryout.leftOut ?? []).map((one) => [leftOutField(one), [1, '']]),
  );
  const slotOf = (at) => 100 - at;
  put({ kind: 'tryout', id: 't', scales, stamps, ...tryout });
  let count = 0;
  events.forEach(({ skills: own, ...fields }, position) => {
    const eventId = `e${position}`;
    put({ kind: 'event', id: eventId, tryoutId: 't', position, ...fields });
    for (const { kind, scale, ...skill } of own) {
      const place = { tryoutId: 't', eventId, position: count, slot: slotOf(count) };
      const scoring = (kind || scale) && {
        scales: [{ ...ONE_TO_FIVE, id: 'own', kind, ...scale, after: 1 }],
      };
      put({ kind: 'skill', id: `s${count++}`, weight: 1, ...place, ...scoring, ...skill });
    }
  });
  athletes.forEach(({ attendance, ...athlete }, at) => {
    put({
      kind: 'athlete',
      id: `a${at}`,
      firstName: 'Mina',
      lastName: 'Okoro',
      bib: `${at}`,
      ...athlete,
    });
    if (attendance)
      put({
        kind: 'checkIn',
        id: checkInKey('t', `a${at}`),
        said: [{ attendance, stamp: [1, ''] }],
      });
  });
  coaches.forEach((displayName, at) =>
    put({ kind: 'member', id: `m${at}`, userId: `c${at}`, displayName, since: at }),
  );
  for (const [athlete, coach, values, text] of evaluations) {
    const ratings = values.map((value, at) => ({
      slot: slotOf(at),
      at: AT,
      scale: state.get('skill', `s${at}`)?.scales ? 1 : 0,
      ...(Array.isArray(value) ? { value: value[0], attempts: value } : { value }),
    }));
    const note = text == null ? undefined : { text, at: AT + 60_000 };
    put({ kind: 'evaluation', id: `t/a${athlete}/c${coach}`, ratings: ratings.reverse(), note });
  }
  return { state, setup: setupOf(state, state.get('tryout', 't')!) };
}
