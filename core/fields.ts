import { z } from 'zod';
import { LIMITS } from './limits';
import { optionalText, requiredText } from './text';

// What users type, for the forms and the server alike. The scale's own rules are in scale.ts.

export const leagueFields = z.object({
  name: requiredText('Name', LIMITS.name),
  sport: optionalText('Sport', LIMITS.name),
  season: optionalText('Season', LIMITS.name),
});

export const tryoutFields = z.object({
  name: requiredText('Name', LIMITS.name),
  date: z.iso.date('Date must be a day, such as 2027-03-14.'),
  lowLabel: optionalText('Low label', LIMITS.label),
  highLabel: optionalText('High label', LIMITS.label),
  stepLabels: z
    .array(z.unknown())
    .max(LIMITS.scaleSteps + 1)
    .pipe(
      z.array(
        z.object({
          value: z.number().min(0).max(LIMITS.scaleValue),
          label: requiredText('A step’s label', LIMITS.label),
        }),
      ),
    )
    .nullish(),
});

export const eventFields = z.object({ name: requiredText('Event name', LIMITS.name) });

const WEIGHT_RULE = `Weight must be a number from 0 to ${LIMITS.weight}.`;

export const skillFields = z.object({
  name: requiredText('Skill name', LIMITS.name),
  weight: z.number(WEIGHT_RULE).min(0, WEIGHT_RULE).max(LIMITS.weight, WEIGHT_RULE).optional(),
  guidance: optionalText('What to look for', LIMITS.guidance),
});
