import { parseDecimal } from '../editing/decimal';
import { csvCells, csvFile, keepingApostrophes, LINE_END, type Cell } from '../export/csv';
import type { Scale } from '../skills/scale';
import type { Measure, RubricBand, SkillKind, StepLabel } from '../skills/skill';
import type { Form, FormEvent, FormSkill } from './form';
import { listIn } from './label';
import type { Row } from './lines';
import { wordsOf, type ReadLine, type Reading } from './reading';
import { inOrder, stepsIn } from './scaleKey';

// The file that Share form writes, and that is read back with no guessing.

/** Stands under "Scored as" in the row that holds the tryout's own scale. */
const TRYOUT_SCALE = 'tryout scale';

type Fields = Partial<
  Omit<Form, 'events' | 'scale'> &
    Omit<FormSkill, 'name' | 'kind' | 'scale' | 'measure' | 'rubric'> &
    Scale &
    Measure
> & { event?: string; skill?: string; optional?: boolean; kind?: SkillKind | typeof TRYOUT_SCALE };
type Field = keyof Fields;

/** How a value stands in a cell. `read` gives `undefined` for a text that it cannot be. */
interface Format<Value> {
  write(value: Value): Cell;
  read(text: string): Value | undefined;
}

const TEXT: Format<string> = { write: keepingApostrophes, read: (text) => text };
const FLAG: Format<boolean> = {
  write: (value) => (value ? 'yes' : 'no'),
  read: (text) =>
    /^(y|yes|true)$/i.test(text) ? true : /^(n|no|false)$/i.test(text) ? false : undefined,
};
const NUMBER: Format<number> = {
  write: (value) => value,
  read(text) {
    const value = parseDecimal(text.replace(/^-/, '')) * (text.startsWith('-') ? -1 : 1);
    return Number.isNaN(value) ? undefined : value;
  },
};
/** A line for each, as "2 = Right", or a plain list. */
const WORDS: Format<StepLabel[]> = {
  write: (words) =>
    keepingApostrophes(words.map(({ value, label }) => `${value} = ${label}`).join('\n')),
  read: (text) =>
    /^[\d.]+ = /.test(text)
      ? text
          .split(/\n(?=[\d.]+ = )/)
          .map((line) => ({
            value: parseFloat(line),
            label: line.slice(line.indexOf('=') + 1).trim(),
          }))
      : listIn(text)?.map((label, at) => ({ value: at + 1, label })),
};
const oneOf = <Word extends string>(...words: Word[]): Format<Word> => ({
  write: (word) => word,
  read: (text) => words.find((word) => word === text.toLowerCase()),
});

type Owner = 'form' | 'skill' | 'scale' | 'measure';

/** A new field of a form, a skill or a measure needs a line here, and the compiler asks for it. */
const COLUMNS: {
  [Name in Field]-?: [
    heading: string,
    format: Format<NonNullable<Fields[Name]>>,
    ...owners: Owner[],
  ];
} = {
  event: ['Event', TEXT],
  skill: ['Skill', TEXT],
  kind: ['Scored as', oneOf('rating', 'measure', 'choice', TRYOUT_SCALE)],
  weight: ['Weight', NUMBER, 'skill'],
  guidance: ['What to look for', TEXT, 'skill'],
  optional: ['Optional event', FLAG],
  min: ['Min', NUMBER, 'scale'],
  max: ['Max', NUMBER, 'scale'],
  step: ['Step', NUMBER, 'scale'],
  lowIsBest: ['Lowest is best', FLAG, 'scale', 'measure'],
  stepLabels: ['Words', WORDS, 'form', 'skill'],
  wordsOnChips: ['Words on chips', FLAG, 'form', 'skill'],
  lowLabel: ['Low label', TEXT, 'form'],
  highLabel: ['High label', TEXT, 'form'],
  total: ['Points sheet', FLAG, 'form'],
  unit: ['Unit', TEXT, 'measure'],
  attempts: ['Attempts', NUMBER, 'measure'],
  take: ['Attempt that counts', oneOf('best', 'mean'), 'measure'],
  worst: ['Worst', NUMBER, 'measure'],
  best: ['Best', NUMBER, 'measure'],
  choices: ['Choices', WORDS, 'skill'],
};
const FIELDS = Object.keys(COLUMNS) as Field[];
const formatOf = (field: Field): Format<unknown> => COLUMNS[field][1];

function eventRows({
  name: event,
  optional,
  skills,
}: FormEvent): (Fields & Pick<FormSkill, 'rubric'>)[] {
  if (skills.length === 0) return [{ event, optional }];
  return skills.map(({ name, kind = 'rating', scale, measure, ...rest }) => ({
    ...rest,
    ...(kind === 'measure' ? measure : scale),
    event,
    optional,
    skill: name,
    kind,
  }));
}

/** A spreadsheet would turn "9-10" into a date. */
const bandHeading = ({ from, to }: RubricBand): string =>
  from === to ? String(from) : `${from} to ${to}`;

/** A row for the tryout's scale, then one per skill, with only the columns that the form uses. */
export function formCsv({ events, scale, ...words }: Form): string {
  const rows = events.flatMap(eventRows);
  rows.unshift({ ...words, ...scale, event: '', skill: '', kind: TRYOUT_SCALE });
  const fields = FIELDS.filter((field) => rows.some((row) => row[field] !== undefined));
  const bands = [...new Set(inOrder(rows.flatMap(({ rubric = [] }) => rubric)).map(bandHeading))];
  const lines = rows.map((row) => {
    const cells = fields.map((field) =>
      row[field] === undefined ? '' : formatOf(field).write(row[field]),
    );
    const texts = bands.map(
      (steps) => row.rubric?.find((band) => bandHeading(band) === steps)?.text ?? '',
    );
    return csvCells([...cells, ...texts.map(TEXT.write)]) + LINE_END;
  });
  return csvFile([...fields.map((field) => COLUMNS[field][0]), ...bands], lines);
}

/** `undefined` unless the rows, header first, are of a shared form. */
export function readShared([header, ...rows]: readonly Row[]): Reading | undefined {
  const headings = header!.cells;
  const columns = headings.map((heading) => FIELDS.find((field) => COLUMNS[field][0] === heading));
  if (!rows.some(({ cells }) => cells[columns.indexOf('kind')] === TRYOUT_SCALE)) return undefined;
  const steps = headings.map((heading) => stepsIn(heading)[0]);
  const form: Form = { events: [] };
  const lines: ReadLine[] = [];
  let event: FormEvent | undefined;

  for (const { line, cells } of rows) {
    const unread = new Map([...cells.entries()].filter(([, text]) => text));
    const show = (part: ReadLine['part'], text: string, skill?: FormSkill): number =>
      lines.push({
        line,
        text,
        part,
        skill,
        marker: '',
        indent: 0,
        style: '',
        gap: 0,
        isLeftOut: part === 'leftOut',
        leftOut: part === 'leftOut' ? wordsOf(text) : [],
      });
    /** Reads these fields, and so takes their cells off `unread`. */
    const take = (fields: Field[]): Fields =>
      Object.fromEntries(
        fields.flatMap((field) => {
          const text = unread.get(columns.indexOf(field));
          const value = text && formatOf(field).read(text);
          return value !== undefined && unread.delete(columns.indexOf(field))
            ? [[field, value]]
            : [];
        }),
      );
    const takeFor = (owner: Owner): Fields =>
      take(FIELDS.filter((field) => COLUMNS[field].includes(owner)));
    const takeScale = (): Pick<Form, 'scale'> =>
      cells[columns.indexOf('max')]
        ? { scale: { min: 0, max: 0, step: 1, ...takeFor('scale') } }
        : {};

    const {
      event: eventName,
      skill: name,
      kind = 'rating',
      ...flags
    } = take(['event', 'skill', 'kind', 'optional']);
    if (eventName ? eventName !== event?.name : name && !event) {
      event = form.events.find((other) => other.name === eventName) ?? {
        name: eventName ?? 'Skills',
        ...flags,
        skills: [],
      };
      if (!form.events.includes(event)) form.events.push(event);
      show('event', event.name);
    }
    if (name) {
      const rubric = steps.flatMap((band, at) =>
        band && unread.delete(at) ? [{ ...band, text: cells[at]! }] : [],
      );
      const scoring =
        kind === 'measure'
          ? { kind, measure: takeFor('measure') }
          : kind === 'choice'
            ? { kind }
            : takeScale();
      const skill = {
        weight: 1,
        ...takeFor('skill'),
        name,
        ...scoring,
        ...(rubric[0] && { rubric: inOrder(rubric) }),
      } as FormSkill;
      event!.skills.push(skill);
      show('skill', name, skill);
    } else if (kind === TRYOUT_SCALE) Object.assign(form, takeFor('form'), takeScale());
    for (const [at, text] of unread) show('leftOut', `${headings[at] ?? ''}: ${text}`);
  }
  return { form, lines, warnings: [], isExact: true };
}
