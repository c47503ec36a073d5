import type { PlacedSkill, Setup } from '../reading/setup';
import { convertValue, isOnScale, scaleValues, type Scale } from '../scale';
import type { Draft, EventDraft } from './draft';

// What a confirmation must tell the owner.

/** The stored skills that go with an event: those moved into it too, but not those moved out. */
export function skillsLostWith(event: EventDraft, draft: Draft, stored: Setup): PlacedSkill[] {
  const homes = new Map(
    draft.events.flatMap(({ id, skills }) => skills.map((skill) => [skill.id, id])),
  );
  return stored.skills.filter((skill) => (homes.get(skill.id) ?? skill.eventId) === event.id);
}

/** The stored skills that will still exist after saving. */
export function skillsKept({ events, removed }: Draft, stored: Setup): PlacedSkill[] {
  const listed = new Set(events.flatMap(({ skills }) => skills.map(({ id }) => id)));
  return stored.skills.filter(
    ({ id, eventId }) => listed.has(id) || !(id in removed || eventId in removed),
  );
}

export interface StepOutlook {
  value: number;
  ratings: number;
  fits: boolean;
  converted: number;
}

export interface RescaleOutlook {
  from: Scale;
  to: Scale;
  /** Each step of the old scale, lowest first. */
  steps: StepOutlook[];
  ratings: number;
  fitting: number;
  /** The plainest example of a value that would be kept, yet mean something else. */
  shifted: StepOutlook | undefined;
}

export function rescaleOutlook(from: Scale, to: Scale, values: readonly number[]): RescaleOutlook {
  const steps = scaleValues(from).map((value) => ({
    value,
    ratings: values.filter((rated) => rated === value).length,
    fits: isOnScale(to, value),
    converted: convertValue(value, from, to),
  }));
  const fitting = steps.filter(({ fits }) => fits);
  const shift = ({ value, converted }: StepOutlook): number => Math.abs(converted - value);
  return {
    from,
    to,
    steps,
    ratings: values.length,
    fitting: fitting.reduce((sum, step) => sum + step.ratings, 0),
    shifted: fitting.filter((step) => shift(step) > 0).sort((a, b) => shift(b) - shift(a))[0],
  };
}
