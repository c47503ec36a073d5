import fc from 'fast-check';
import { upsert } from '@/scripts/lib/leaguePlan';
import { ruledLeague } from '@/tests/support/ruledLeague';
import { Refusal } from '../errors';
import { LIMITS } from '../limits';
import { ratingsOfTryout } from '../reading/ratings';
import { blankDraft, draftOf, newEvent, skillsIn } from './draft';
import * as edits from './edits';
import { saveChanges } from './save';
import { skillsKept, skillsLostWith } from './stakes';

/** An Open tryout, made by Save itself, with events of these sizes and a rating of each skill. */
function storedTryout(sizes) {
  const league = ruledLeague();
  const { leagueId, newId, apply } = league;
  const blank = blankDraft([], '2027-03-14', newId);
  const events = sizes.map((size) => {
    const skills = Array.from({ length: size }, () => ({ name: newId() }));
    return newEvent({ name: newId(), skills }, newId);
  });
  apply(
    saveChanges({ leagueId, opened: blank, draft: { ...blank, events }, stored: undefined }, newId),
  );

  const tryoutId = blank.id;
  const athleteId = league.addAthlete();
  const stored = () => league.setup(tryoutId);
  apply([
    upsert('tryout', { id: tryoutId, status: 'open' }),
    ...stored().skills.map(({ id }) =>
      upsert('rating', { tryoutId, athleteId, skillId: id, value: 3 }),
    ),
  ]);
  return {
    ...league,
    stored,
    open: () => draftOf(stored(), newId),
    changes: (opened, draft, confirmation?) =>
      saveChanges({ leagueId, opened, draft, stored: stored() }, newId, confirmation),
    ratedSkills: () => ratingsOfTryout(league.state, stored().tryout).map(({ skillId }) => skillId),
  };
}

const skillStep = (edit) => (draft, at) => (at.skill ? edit(draft, at) : draft);

/** What an owner can do. Each is given an event, one of its skills, a number and a new id. */
const STEPS = {
  addEvent: (draft, { newId }) =>
    edits.addEvent(draft, newEvent({ name: newId(), skills: [] }, newId)),
  renameEvent: (draft, { eventId, newId }) => edits.renameEvent(draft, eventId, newId()),
  moveEvent: (draft, { eventId, number }) =>
    edits.moveEvent(draft, eventId, number % draft.events.length),
  duplicateEvent: (draft, { event, newId }) => edits.duplicateEvent(draft, event, newId),
  removeEvent: (draft, { event }) => edits.removeEvent(draft, event, ''),
  addSkill: (draft, { eventId, newId }) =>
    edits.typeNextSkill(draft, eventId, `${newId()}\n`, newId),
  startSkill: (draft, { eventId, newId }) => edits.typeNextSkill(draft, eventId, newId(), newId),
  renameSkill: skillStep((draft, at) => edits.editSkill(draft, at, { name: at.newId() })),
  weigh: skillStep((draft, at) => edits.editSkill(draft, at, { weight: `${at.number % 100}.5` })),
  guide: skillStep((draft, at) =>
    edits.editSkill(draft, at, { guidance: at.number % 2 ? 'Low' : '' }),
  ),
  moveSkill: skillStep((draft, at) =>
    edits.moveSkill(draft, at, at.number % at.event.skills.length),
  ),
  moveAcross: skillStep((draft, at) =>
    edits.moveSkillToEvent(draft, at, draft.events[at.number % draft.events.length].id),
  ),
  removeSkill: skillStep((draft, { eventId, skill }) =>
    edits.removeSkill(draft, eventId, skill, ''),
  ),
};

const session = (names = Object.keys(STEPS)) =>
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(999), fc.nat(999), fc.nat(999)), {
    maxLength: 25,
    size: 'max',
  });
const smallSizes = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 5 });

function play(opened, steps, newId) {
  let draft = opened;
  for (const [name, eventPick, skillPick, number] of steps) {
    const event = draft.events[eventPick % draft.events.length];
    const skill = event?.skills[skillPick % event.skills.length];
    const at = { event, skill, eventId: event?.id, skillId: skill?.id, number, newId };
    try {
      draft = STEPS[event ? name : 'addEvent'](draft, at);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return draft;
}

const allSkills = (draft) => draft.events.flatMap(skillsIn);
const contentOf = (draft) =>
  draft.events.map((event) => [
    event.id,
    event.name,
    skillsIn(event).map(({ id, name, weight, guidance }) => [id, name, weight, guidance]),
  ]);

function expectSavedExactly(sizes, steps) {
  const tryout = storedTryout(sizes);
  const opened = tryout.open();
  const draft = play(opened, steps, tryout.newId);
  const promised = skillsKept(draft, tryout.stored()).map(({ id }) => id);
  tryout.apply(tryout.changes(opened, draft));

  expect(contentOf(tryout.open())).toEqual(contentOf(draft));
  const kept = allSkills(draft)
    .filter(({ isStored }) => isStored)
    .map(({ id }) => id)
    .sort();
  expect(tryout.ratedSkills().sort()).toEqual(kept);
  expect(promised.sort()).toEqual(kept);
}

test('Save stores exactly what the form holds, and only deleted skills lose ratings', () => {
  fc.assert(fc.property(smallSizes, session(), expectSavedExactly), { seed: 4, numRuns: 300 });
});

test('Save finds room in a tryout that is at both of its limits', () => {
  const full = Array(LIMITS.eventsPerTryout).fill(LIMITS.skillsPerTryout / LIMITS.eventsPerTryout);
  // A skill leaves a doomed event for one that can only exist once that event has gone.
  expectSavedExactly(full, [
    ['moveAcross', 0, 0, 1],
    ['removeEvent', 0, 0, 0],
    ['addEvent', 0, 0, 0],
    ['moveAcross', 0, 6, LIMITS.eventsPerTryout - 1],
    ['addSkill', 0, 0, 0],
  ]);
  fc.assert(fc.property(fc.constant(full), session(), expectSavedExactly), { seed: 5, numRuns: 8 });
});

test('whatever another device saved meanwhile, Save is accepted and loses nothing new', () => {
  fc.assert(
    fc.property(smallSizes, session(), session(), (sizes, mySteps, theirSteps) => {
      const tryout = storedTryout(sizes);
      const [mine, theirs] = [tryout.open(), tryout.open()];
      const myDraft = play(mine, mySteps, tryout.newId);
      tryout.apply(tryout.changes(theirs, play(theirs, theirSteps, tryout.newId)));
      const between = new Map(allSkills(tryout.open()).map((skill) => [skill.id, skill]));
      tryout.apply(tryout.changes(mine, myDraft));

      const saved = new Map(allSkills(tryout.open()).map((skill) => [skill.id, skill]));
      for (const skill of allSkills(myDraft)) {
        const before = allSkills(mine).find(({ id }) => id === skill.id);
        const other = between.get(skill.id);
        if (before && !other) {
          expect(saved.has(skill.id)).toBe(false);
          continue;
        }
        for (const field of ['name', 'weight', 'guidance']) {
          const winner = skill[field] === before?.[field] ? other : skill;
          expect(saved.get(skill.id)?.[field]).toBe(winner[field]);
        }
      }
    }),
    { seed: 6, numRuns: 400 },
  );
});

test('an event’s confirmation counts every rating that its deletion destroys', () => {
  const keeping = session(Object.keys(STEPS).filter((name) => !name.startsWith('remove')));
  fc.assert(
    fc.property(smallSizes, keeping, keeping, fc.nat(), (sizes, mySteps, theirSteps, pick) => {
      const tryout = storedTryout(sizes);
      const [mine, theirs] = [tryout.open(), tryout.open()];
      tryout.apply(tryout.changes(theirs, play(theirs, theirSteps, tryout.newId)));
      const draft = play(mine, mySteps, tryout.newId);
      const event = draft.events[pick % draft.events.length];
      const counted = skillsLostWith(event, draft, tryout.stored()).map(({ id }) => id);
      const before = tryout.ratedSkills();

      tryout.apply(tryout.changes(mine, edits.removeEvent(draft, event, '')));
      expect(tryout.ratedSkills()).toEqual(before.filter((id) => !counted.includes(id)));
    }),
    { seed: 7, numRuns: 200 },
  );
});

describe('Save sends only what changed', () => {
  const tryout = storedTryout([2, 1]);
  const opened = tryout.open();
  const [first, second] = opened.events;
  const at = { eventId: first.id, skillId: first.skills[0].id };
  const sent = (draft, confirmation?) =>
    JSON.parse(
      JSON.stringify(tryout.changes(opened, draft, confirmation).map(({ payload }) => payload)),
    );

  test('nothing for the same values typed differently, or an event left blank', () => {
    const retyped = edits.editSkill({ ...opened, name: ` ${opened.name} ` }, at, { weight: '1,0' });
    const blank = newEvent({ name: '', skills: [] }, tryout.newId);
    expect(sent(edits.addEvent(retyped, blank))).toEqual([]);
  });

  test('Rule 13: one field for an edit, and the whole order for a move', () => {
    expect(sent(edits.editSkill(opened, at, { weight: '2,5' }))).toEqual([
      { id: at.skillId, weight: 2.5 },
    ]);
    expect(sent(edits.moveSkill(opened, at, 1))).toEqual([
      { id: first.id, skillOrder: [first.skills[1].id, at.skillId] },
    ]);
    expect(sent(edits.moveEvent(opened, second.id, 0))).toEqual([
      { id: opened.id, eventOrder: [second.id, first.id] },
    ]);
  });

  test('each delete with its own cursor, then the whole scale with its labels and its cursor', () => {
    const scale = { ...opened.scale, max: '3', stepLabels: { 2: ' Fair ', 4: 'Off the scale' } };
    const draft = edits.removeSkill(
      { ...opened, name: 'Finals', scale },
      first.id,
      first.skills[0],
      '1.a',
    );
    const confirmation = { confirmScale: 'clear', confirmedAt: '3.c' };
    expect(sent(edits.removeEvent(draft, second, '2.b'), confirmation)).toEqual([
      { id: opened.id, name: 'Finals' },
      { id: at.skillId, confirmedAt: '1.a' },
      { id: second.id, confirmedAt: '2.b' },
      {
        ...{ id: opened.id, scaleMin: 1, scaleMax: 3, scaleStep: 1, ...confirmation },
        stepLabels: [{ value: 2, label: 'Fair' }],
      },
    ]);
  });
});
