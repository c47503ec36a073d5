import type { NewChange } from '@/core/changes/change';
import type { AthleteRow } from '@/core/league/rows';
import type { Scorecard } from '@/core/reading/scorecard';
import type { PlacedSkill, Setup } from '@/core/reading/setup';
import { bibAndName } from '@/core/scoring/bibs';
import type { Entry } from '@/core/scoring/entries';
import type { LeagueView } from '@/sync/view/leagueView';
import { note, rating } from '@/sync/newChanges';
import { Signal } from '@/sync/signal';

/** Makes the edits and says whether it did. */
export type Submit = (changes: readonly NewChange[]) => boolean;

interface Sheets {
  view: LeagueView;
  tryoutId: string;
  setup(): Setup;
  card(athleteId: string): Scorecard;
}

export interface Step {
  /** Whose rating Undo restores. */
  who: string;
  /** What Undo does to it. */
  what: string;
  scaleId: string;
  restores: readonly Entry[];
}

const MOST_STEPS = 50;

/** Enters my ratings, and remembers how to take the latest ones back. */
export class Marker {
  readonly changed = new Signal();
  private steps: Step[] = [];

  constructor(private readonly sheets: Sheets) {}

  /** Sets a rating, or clears it if it has that value now, whatever the screen has yet drawn. */
  tap(athlete: AthleteRow, skillId: string, value: number, submit: Submit): boolean {
    const skill = this.skill(skillId);
    if (!skill) return false;
    const before = this.sheets.card(athlete.id).mine[skill.index];
    const entry = { athleteId: athlete.id, skillId, value: before === value ? undefined : value };
    return this.enter([entry], athlete, `${skill.name} back to ${before ?? 'unrated'}`, submit);
  }

  move(entries: readonly Entry[], from: AthleteRow, submit: Submit): boolean {
    return this.enter(entries, from, 'Moved ratings back', submit);
  }

  /** What Undo would take back. Values from another scale would mean something else today. */
  lastStep(): Step | undefined {
    const scaleId = this.sheets.setup().scale.id;
    for (let index = this.steps.length - 1; index >= 0; index--) {
      const step = this.steps[index]!;
      if (step.scaleId !== scaleId) return undefined;
      if (step.restores.some(this.hasSubject)) return step;
    }
    return undefined;
  }

  undo(submit: Submit): Step | undefined {
    const step = this.lastStep();
    if (!step || !submit(step.restores.filter(this.hasSubject).map(this.toNewChange)))
      return undefined;
    this.keep(this.steps.slice(0, this.steps.indexOf(step)));
    return step;
  }

  private enter(
    entries: readonly Entry[],
    whose: AthleteRow,
    what: string,
    submit: Submit,
  ): boolean {
    const restores = entries.map(this.asItStands);
    if (!submit(entries.map(this.toNewChange))) return false;
    const step = { who: bibAndName(whose), what, scaleId: this.sheets.setup().scale.id, restores };
    this.keep([...this.steps, step].slice(-MOST_STEPS));
    return true;
  }

  private keep(steps: Step[]): void {
    this.steps = steps;
    this.changed.emit();
  }

  private skill(skillId: string): PlacedSkill | undefined {
    return this.sheets.setup().skills.find(({ id }) => id === skillId);
  }

  /** Whether its athlete and skill still exist. */
  private readonly hasSubject = (entry: Entry): boolean =>
    !!this.sheets.view.athlete(entry.athleteId) && ('text' in entry || !!this.skill(entry.skillId));

  private readonly asItStands = (entry: Entry): Entry => {
    const card = this.sheets.card(entry.athleteId);
    if ('text' in entry) return { ...entry, text: card.myNote };
    const skill = this.skill(entry.skillId);
    return { ...entry, value: skill && card.mine[skill.index] };
  };

  private readonly toNewChange = (entry: Entry): NewChange => {
    const sheet = { tryoutId: this.sheets.tryoutId, athleteId: entry.athleteId };
    return 'text' in entry ? note(sheet, entry.text) : rating(sheet, entry.skillId, entry.value);
  };
}
