import fc from 'fast-check';
import { editedTryout, removed } from '@/tests/support/editedTryout';
import { Refusal } from '../protocol/errors';
import { LIMITS } from '../fields/limits';
import { scaleValues } from '../skills/scale';
import { withBand } from './bands';
import { allSkills, earlierRatingsOf, idsOf, newEvent, scaleFor, skillsIn } from './draft';
import * as edits from './edits';
import { formOf } from './forms';
import { deletedWith } from './removal';
import { undoOfSave } from './undoSave';
import { SCALE_PRESETS, scaleOf, typedSteps, withWords } from './scaleDraft';

/** An Open tryout with events of these sizes, and a rating of each skill. */
function storedTryout(sizes) {
  const events = sizes.map((length, at) => ({
    name: `Event ${at}`,
    skills: Array.from({ length }, (_, nth) => ({ name: `Skill ${at}.${nth}` })),
  }));
  const tryout = editedTryout({ events });
  for (const { name } of tryout.stored().skills) tryout.rate(name, [3]);
  return { ...tryout, ratedSkills: () => tryout.ratings().map(({ skill }) => skill.id) };
}

const skillStep = (edit) => (draft, at) => (at.skill ? edit(draft, at) : draft);

/** What an owner can do. Each is given an event, one of its skills, a number and a new id. */
const STEPS = {
  addEvent: (draft, { newId }) =>
    edits.addEvent(draft, newEvent({ name: newId(), skills: [] }, newId)),
  renameEvent: (draft, { eventId, newId }) => edits.editEvent(draft, eventId, { name: newId() }),
  moveEvent: (draft, { eventId, number }) =>
    edits.moveEvent(draft, eventId, number % draft.events.length),
  duplicateEvent: (draft, { event, newId }) => edits.duplicateEvent(draft, event, newId),
  removeEvent: (draft, { event, opened }) => removed({ opened, draft }, event.id),
  addSkill: (draft, { eventId, newId }) =>
    edits.typeNextSkill(draft, eventId, `${newId()}\n`, newId),
  startSkill: (draft, { eventId, newId }) => edits.typeNextSkill(draft, eventId, newId(), newId),
  renameSkill: skillStep((draft, at) => edits.editSkill(draft, at.skillId, { name: at.newId() })),
  weigh: skillStep((draft, at) =>
    edits.editSkill(draft, at.skillId, { weight: `${at.number % 100}.5` }),
  ),
  guide: skillStep((draft, at) =>
    edits.editSkill(draft, at.skillId, { guidance: at.number % 2 ? 'Low' : '' }),
  ),
  moveSkill: skillStep((draft, at) =>
    edits.moveSkill(draft, at, at.number % at.event.skills.length),
  ),
  moveAcross: skillStep((draft, at) =>
    edits.moveSkillToEvent(draft, at, draft.events[at.number % draft.events.length].id),
  ),
  removeSkill: skillStep((draft, { opened, skillId }) => removed({ opened, draft }, skillId)),
  rescale: (draft, { number }) => ({ ...draft, scale: preset(draft.scale, number) }),
  convert: (draft, { number }) => ({ ...draft, earlierRatings: number % 2 ? 'convert' : 'clear' }),
  convertSkill: skillStep((draft, { skillId, number }) =>
    edits.editSkill(draft, skillId, { earlierRatings: number % 2 ? 'convert' : 'clear' }),
  ),
  word: (draft, at) => ({ ...draft, scale: worded(draft, draft.scale, at) }),
  ownScale: skillStep((draft, at) => {
    const scale = worded(draft, preset(at.skill.scoring.scale, at.number), at);
    const scoring = { ...at.skill.scoring, method: at.number % 3 ? 'own' : 'tryout', scale };
    return edits.editSkill(draft, at.skillId, { scoring });
  }),
  rubric: skillStep((draft, { skill, number, newId }) => {
    const scale = scaleOf(scaleFor(skill, draft.scale)!);
    const from = stepOf(scale, number);
    const band = { from, to: Math.min(from + (number % 3), scale.max), text: newId() };
    const rubric = withBand(
      skill.rubric,
      { earlierRatings: earlierRatingsOf(draft, skill), scale },
      band,
    );
    return edits.editSkill(draft, skill.id, { rubric });
  }),
};

const stepOf = (scale, number) => scaleValues(scale)[number % scaleValues(scale).length];
const preset = (scale, number) => ({
  ...scale,
  steps: typedSteps(SCALE_PRESETS[number % SCALE_PRESETS.length]),
  lowIsBest: number % 5 === 0,
});
const worded = (draft, scale, { number, newId }) =>
  withWords(scale, { ...draft, scale: scaleOf(scale) }, stepOf(scaleOf(scale), number), newId());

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
    const at = { opened, event, skill, eventId: event?.id, skillId: skill?.id, number, newId };
    try {
      draft = STEPS[event ? name : 'addEvent'](draft, at);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return draft;
}

const contentOf = (draft) => [
  formOf(draft),
  draft.events.map((event) => [event.id, idsOf(skillsIn(event))]),
];

function expectSavedExactly(sizes, steps) {
  const tryout = storedTryout(sizes);
  const opened = tryout.open();
  const draft = play(opened, steps, tryout.newId);
  tryout.apply(tryout.changes(opened, draft));

  expect(contentOf(tryout.open())).toEqual(contentOf(draft));
  const kept = allSkills(draft)
    .filter(({ isStored }) => isStored)
    .map(({ id }) => id)
    .sort();
  expect(tryout.ratedSkills().sort()).toEqual(kept);
}

test('Save stores exactly what the form holds, and only deleted skills lose ratings', () => {
  fc.assert(fc.property(smallSizes, session(), expectSavedExactly), { seed: 4, numRuns: 300 });
});

test('Undo takes back the whole of any save, and every rating with it', () => {
  fc.assert(
    fc.property(smallSizes, session(), (sizes, steps) => {
      const tryout = storedTryout(sizes);
      const [before, opened] = [tryout.stored(), tryout.open()];
      const ratings = () => tryout.ratings().map(({ skill, value }) => `${skill.id} ${value}`);
      const rated = ratings();
      const changes = tryout.changes(opened, play(opened, steps, tryout.newId));
      tryout.apply(changes);
      tryout.apply(undoOfSave(tryout.state, before, changes));
      expect(contentOf(tryout.open())).toEqual(contentOf(opened));
      expect(ratings()).toEqual(rated);
    }),
    { seed: 8, numRuns: 200 },
  );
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
      const shown = tryout.follow(mine, myDraft);
      tryout.apply(tryout.changes(shown.opened, shown.draft));
      expect(contentOf(tryout.open())).toEqual(contentOf(shown.draft));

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

test('an event’s confirmation counts every rating that its deletion hides', () => {
  const keeping = session(Object.keys(STEPS).filter((name) => !/remove|scale/i.test(name)));
  fc.assert(
    fc.property(smallSizes, keeping, keeping, fc.nat(), (sizes, mySteps, theirSteps, pick) => {
      const tryout = storedTryout(sizes);
      const [mine, theirs] = [tryout.open(), tryout.open()];
      tryout.apply(tryout.changes(theirs, play(theirs, theirSteps, tryout.newId)));
      const { opened, draft } = tryout.follow(mine, play(mine, mySteps, tryout.newId));
      const event = draft.events[pick % draft.events.length];
      const counted = [...deletedWith({ opened, draft }, event.id).values()].flat();
      const before = tryout.ratedSkills();

      tryout.apply(tryout.changes(opened, removed({ opened, draft }, event.id)));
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
  const sent = (draft) =>
    JSON.parse(JSON.stringify(tryout.changes(opened, draft).map(({ payload }) => payload)));

  test('nothing for the same values typed differently, or an event left blank', () => {
    const retyped = edits.editSkill({ ...opened, name: ` ${opened.name} ` }, at.skillId, {
      weight: '1,0',
    });
    const blank = newEvent({ name: '', skills: [] }, tryout.newId);
    expect(sent(edits.addEvent(retyped, blank))).toEqual([]);
  });

  test('Rule 13: one field for an edit, and the whole order for a move', () => {
    expect(sent(edits.editSkill(opened, at.skillId, { weight: '2,5' }))).toEqual([
      { id: at.skillId, weight: 2.5 },
    ]);
    expect(sent(edits.moveSkill(opened, at, 1))).toEqual([
      { id: first.id, skillOrder: [first.skills[1].id, at.skillId] },
    ]);
    expect(sent(edits.moveEvent(opened, second.id, 0))).toEqual([
      { id: opened.id, eventOrder: [second.id, first.id] },
    ]);
  });

  test('a scale with the words that were edited, apart from the name', () => {
    const scale = worded(opened, preset(opened.scale, 7), { number: 1, newId: () => ' Fair ' });
    expect(sent({ ...opened, name: 'Finals', scale })).toEqual([
      { id: opened.id, name: 'Finals' },
      {
        ...{ id: opened.id, scaleMin: 1, scaleMax: 3, scaleStep: 1, lowIsBest: false },
        ...{ stepLabels: [{ value: 2, label: 'Fair' }], confirmScale: 'clear', ratingsShown: 0 },
      },
    ]);
  });

  test('one save that deletes a skill and then its event counts each rating once', () => {
    const lessSkill = removed({ opened, draft: opened }, at.skillId, tryout.ratings());
    expect(sent(removed({ opened, draft: lessSkill }, first.id, tryout.ratings()))).toEqual([
      { id: at.skillId, ratingsShown: 1 },
      { id: first.id, ratingsShown: 1 },
    ]);
  });

  test('nothing for a delete that was undone', () => {
    const less = removed({ opened, draft: opened }, first.id);
    expect(sent(edits.putBack(less, opened, first.id, less.removed))).toEqual([]);
  });
});
