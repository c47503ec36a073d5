import fc from 'fast-check';
import { scaleValues } from '../skills/scale';
import { TEMPLATES } from '../templates/templates';
import { formCsv } from './formCsv';
import { readFormFile } from './readForm';

function readBack(shared) {
  const { form, lines } = readFormFile(new TextEncoder().encode(formCsv(shared)));
  return { form, leftOut: lines.flatMap((line) => line.leftOut) };
}

const pieces = [...'=+-@",;|\'\n\t aé😀1', 'Total', ' (20)', 'Skill', 'Name', '1. ', 'n/a', 'yes'];
const text = fc
  .string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 6 })
  .map((typed) => typed.trim())
  .filter(Boolean);
const some = (fields, requiredKeys = []) =>
  fc.record(fields, { requiredKeys, noNullPrototype: true });
const number = fc.integer({ min: -99_999, max: 99_999 }).map((hundredths) => hundredths / 100);
const scale = fc
  .tuple(
    fc.nat(80),
    fc.integer({ min: 1, max: 10 }),
    some({ step: fc.constantFrom(1, 0.5), lowIsBest: fc.boolean() }, ['step']),
  )
  .map(([min, span, rest]) => ({ min, max: min + span, ...rest }));
const labelled = (values) =>
  fc.tuple(...values.map((value) => text.map((label) => ({ value, label }))));
const stepsOf = (on) => fc.subarray(scaleValues(on), { minLength: 1 });
const words = (on) => ({ stepLabels: stepsOf(on).chain(labelled), wordsOnChips: fc.boolean() });
const rubric = (on) =>
  stepsOf(on)
    .chain(labelled)
    .map((starts) =>
      starts.map(({ value, label }, index) => ({
        from: value,
        to: starts[index + 1] ? starts[index + 1].value - on.step : value,
        text: label,
      })),
    );

const scoring = (shared) =>
  fc.oneof(
    some({ rubric: rubric(shared) }),
    scale.chain((own) =>
      some({ scale: fc.constant(own), ...words(own), rubric: rubric(own) }, ['scale']),
    ),
    some({
      unit: fc.oneof(text, fc.constant('s')),
      lowIsBest: fc.boolean(),
      attempts: fc.integer({ min: 1, max: 5 }),
      take: fc.constantFrom('best', 'mean'),
      worst: number,
      best: number,
      bands: fc.array(some({ limit: number, value: fc.nat(20) }, ['limit', 'value']), {
        minLength: 1,
      }),
      byPlace: fc.boolean(),
    }).map((measure) => ({ kind: 'measure', measure })),
    fc
      .uniqueArray(fc.nat(30), { minLength: 1, maxLength: 5 })
      .chain(labelled)
      .chain((choices) =>
        some({ several: fc.boolean() }).map((more) => ({ kind: 'choice', choices, ...more })),
      ),
  );
const skill = (shared) =>
  fc
    .tuple(
      some({ name: text, weight: fc.double({ min: 0, max: 100, noNaN: true }), guidance: text }, [
        'name',
        'weight',
      ]),
      scoring(shared),
    )
    .map(([named, scored]) => ({ ...named, ...scored }));
const events = (shared) =>
  fc
    .uniqueArray(
      some(
        { name: text, optional: fc.boolean(), skills: fc.array(skill(shared), { maxLength: 3 }) },
        ['name', 'skills'],
      ),
      { selector: ({ name }) => name, maxLength: 4 },
    )
    .filter((all) => all.some(({ skills }) => skills.length > 0));
const form = scale.chain((shared) =>
  some(
    {
      scale: fc.constant(shared),
      ...words(shared),
      lowLabel: text,
      highLabel: text,
      total: fc.boolean(),
      events: events(shared),
    },
    ['scale', 'events'],
  ),
);

test('any form reads back exactly as it was shared', () => {
  fc.assert(
    fc.property(form, (shared) => {
      expect(readBack(shared)).toEqual({ form: shared, leftOut: [] });
    }),
    { seed: 13, numRuns: 400 },
  );
});

test.each(TEMPLATES)('the $sport template reads back', ({ events }) => {
  expect(readBack({ events })).toEqual({ form: { events }, leftOut: [] });
});

test('a simple form has only the columns that it uses', () => {
  const skills = [{ name: 'Speed', weight: 2 }];
  expect(
    formCsv({ scale: { min: 1, max: 5, step: 1 }, events: [{ name: 'Running', skills }] }),
  ).toBe(
    '\ufeffEvent,Skill,Scored as,Weight,Min,Max,Step\r\n,,tryout scale,,1,5,1\r\nRunning,Speed,rating,2,,,\r\n',
  );
});
