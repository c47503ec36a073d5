import type { z } from 'zod';
import { eventFields, skillFields, tryoutFields } from '../fields';
import { fold } from '../fold';
import { scaleErrors } from '../scale';
import { isFilledIn, skillCount, skillsIn } from './draft';
import type { Draft, EventDraft, SkillDraft } from './draft';
import { remembered } from './remembered';
import { scaleOf, stepLabelsOf, type ScaleDraft } from './scaleDraft';
import { typedWeight } from './weights';

type Errors<Field extends string> = Partial<Record<Field, string>>;

function errorOf(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

function firstOf(errors: Errors<string>): string | undefined {
  return Object.values(errors).find(Boolean);
}

export function detailErrors(name: string, date: string): Errors<'name' | 'date'> {
  const { shape } = tryoutFields;
  return { name: errorOf(shape.name, name), date: errorOf(shape.date, date) };
}

export const scaleDraftErrors = remembered((draft: ScaleDraft): Errors<keyof ScaleDraft> => {
  const { shape } = tryoutFields;
  const errors = scaleErrors(scaleOf(draft));
  return {
    ...errors,
    lowLabel: errorOf(shape.lowLabel, draft.lowLabel),
    highLabel: errorOf(shape.highLabel, draft.highLabel),
    stepLabels: firstOf(errors) ? undefined : errorOf(shape.stepLabels, stepLabelsOf(draft)),
  };
});

export const skillErrors = remembered(
  (skill: SkillDraft): Errors<'name' | 'weight' | 'guidance'> => ({
    name: errorOf(skillFields.shape.name, skill.name),
    weight: errorOf(skillFields.shape.weight, typedWeight(skill)),
    guidance: errorOf(skillFields.shape.guidance, skill.guidance),
  }),
);

type Named = EventDraft | SkillDraft;

const foldedName = remembered(({ name }: Named) => fold(name));

/** By id, the message for each item that has the name of an earlier one. */
function namesakes(items: readonly Named[], kind: string): ReadonlyMap<string, string> {
  const seen = new Set<string>();
  const messages = new Map<string, string>();
  for (const item of items) {
    const name = foldedName(item);
    if (name && seen.has(name)) {
      const clash = `Two ${kind} are named “${item.name.trim()}”`;
      messages.set(item.id, `${clash} and would share a column in the export. Rename one.`);
    }
    seen.add(name);
  }
  return messages;
}

export const skillNamesakes = remembered((event: EventDraft) =>
  namesakes(skillsIn(event), 'skills'),
);

export const eventNamesakes = remembered((events: readonly EventDraft[]) =>
  namesakes(events, 'events'),
);

export const eventNameError = remembered((event: EventDraft) =>
  isFilledIn(event) ? errorOf(eventFields.shape.name, event.name) : undefined,
);

/** The first of an event's skills that needs correcting. */
export const skillProblem = remembered((event: EventDraft) => {
  for (const [skillIndex, skill] of skillsIn(event).entries()) {
    const message = firstOf(skillErrors(skill)) ?? skillNamesakes(event).get(skill.id);
    if (message) return { skillIndex, message };
  }
  return undefined;
});

/** Why the form cannot be saved, and where to look. */
export interface FormProblem {
  message: string;
  section: 'details' | 'events' | 'scale';
  eventId?: string;
  skillIndex?: number;
}

export function firstProblem(draft: Draft, isOpen: boolean): FormProblem | undefined {
  const ofDetails = firstOf(detailErrors(draft.name, draft.date));
  if (ofDetails) return { section: 'details', message: ofDetails };

  for (const event of draft.events) {
    const ofName = eventNameError(event) ?? eventNamesakes(draft.events).get(event.id);
    const problem = ofName ? { message: ofName } : skillProblem(event);
    if (problem) return { section: 'events', eventId: event.id, ...problem };
  }
  if (isOpen && skillCount(draft.events) === 0) {
    return { section: 'events', message: 'An open tryout needs at least one skill. Add one.' };
  }

  const ofScale = firstOf(scaleDraftErrors(draft.scale));
  return ofScale ? { section: 'scale', message: ofScale } : undefined;
}
