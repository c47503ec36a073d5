import { parseDecimal } from '../editing/decimal';
import type { Scale } from '../skills/scale';
import type { Measure, StepLabel } from '../skills/skill';
import { headingOf, type Column } from './columns';
import type { Form, FormSkill } from './form';
import { listIn, skillOf, type Label } from './label';
import { traitsIn, type Traits } from './traits';

function withoutGaps<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

function numberIn(text: string): number | undefined {
  const digits = text.replace(/^['x×-]\s*|\s*[x×%]$/gi, '');
  const value = parseDecimal(digits) * (text.startsWith('-') ? -1 : 1);
  return Number.isNaN(value) ? undefined : value;
}

function flagIn(text: string): boolean | undefined {
  if (/^(y|yes|true|x|1|✓|optional)$/i.test(text)) return true;
  return /^(n|no|false|0)$/i.test(text) ? false : undefined;
}

function takeIn(text: string): Measure['take'] {
  if (/^best$/i.test(text)) return 'best';
  return /^(mean|average)$/i.test(text) ? 'mean' : undefined;
}

/** A line for each, as "2 = Right", or a plain list, which is numbered from `first`. */
function wordsIn(text: string, first: number): StepLabel[] | undefined {
  if (!/^[\d.]+ = /.test(text)) {
    return listIn(text)?.map((label, index) => ({ value: first + index, label }));
  }
  return text.split(/\n(?=[\d.]+ = )/).map((line) => ({
    value: parseFloat(line),
    label: line.slice(line.indexOf('=') + 1).trim(),
  }));
}

function scoringIn(text: string): Traits | undefined {
  if (/^(rating|rated|scale|score|points|choice)$/i.test(text)) return {};
  const words = listIn(text);
  return traitsIn(text) ?? (words && !/^[\d\s/]+$/.test(text) ? { words } : undefined);
}

/** One row of a table, read by column. */
export class TableRow {
  /** A sentence for each cell that was asked for and made no sense. */
  readonly faults = new Set<string>();

  constructor(
    private readonly columns: readonly (Column | undefined)[],
    private readonly cells: readonly string[],
  ) {}

  text(column: Column): string | undefined {
    return this.cells[this.columns.indexOf(column)] || undefined;
  }

  flag(column: Column): boolean | undefined {
    return this.read(column, flagIn);
  }

  /** What the cells beside a skill's name say about it. */
  traits(): Traits & Pick<Label, 'guidance'> {
    return withoutGaps({
      ...this.read('kind', scoringIn),
      ...this.read('range', scoringIn),
      ...(this.text('min') ? { scale: this.scale() } : this.read('max', scoringIn)),
      ...withoutGaps({ unit: this.text('unit'), lowIsBest: this.flag('lowIsBest') }),
      weight: this.read('weight', numberIn),
      guidance: this.text('guidance'),
    });
  }

  /** With `isExact`, nothing is assumed: a time is not "lowest is best" unless the row says so. */
  skill(label: Label, isExact: boolean): FormSkill {
    const skill = skillOf(label);
    const choices = this.read('choices', (text) => wordsIn(text, 1));
    if (choices || (!skill.choices && /^choice$/i.test(this.text('kind') ?? ''))) {
      const { name, weight, guidance } = skill;
      return withoutGaps({ name, weight, guidance, kind: 'choice', choices });
    }
    if (skill.measure)
      return { ...skill, measure: { ...(!isExact && skill.measure), ...this.measure() } };
    return skill.scale ? { ...skill, ...this.wordedScale() } : skill;
  }

  tryoutScale(): Omit<Form, 'events'> {
    return withoutGaps({
      ...this.wordedScale(),
      lowLabel: this.text('lowLabel'),
      highLabel: this.text('highLabel'),
      total: this.flag('total'),
    });
  }

  private scale(): Scale | undefined {
    const min = this.read('min', numberIn);
    const max = min === undefined ? undefined : this.read('max', numberIn);
    if (min === undefined || max === undefined) return undefined;
    if (max <= min) this.faults.add('Max must be greater than Min.');
    const step = this.read('step', numberIn) ?? 1;
    return withoutGaps({ min, max, step, lowIsBest: this.flag('lowIsBest') });
  }

  private wordedScale(): Pick<Form, 'scale' | 'stepLabels' | 'wordsOnChips'> {
    const scale = this.scale();
    return withoutGaps({
      scale,
      stepLabels: this.read('stepLabels', (text) => wordsIn(text, scale?.min ?? 1)),
      wordsOnChips: this.flag('wordsOnChips'),
    });
  }

  private measure(): Measure {
    return withoutGaps({
      unit: this.text('unit'),
      lowIsBest: this.flag('lowIsBest'),
      attempts: this.read('attempts', numberIn),
      take: this.read('take', takeIn),
      worst: this.read('worst', numberIn),
      best: this.read('best', numberIn),
    });
  }

  private read<Value>(
    column: Column,
    parse: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = this.text(column);
    if (text === undefined || /^([-–—]|n\/a)$/i.test(text)) return undefined;
    const value = parse(text);
    if (value === undefined)
      this.faults.add(`“${text}” was not understood as ${headingOf(column)}.`);
    return value;
  }
}
