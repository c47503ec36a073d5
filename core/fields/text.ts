import { z } from 'zod';

/** Spaces, control and format characters, lone accents, and the blank Hangul and Braille letters. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

const isVisible = (value: string): boolean => VISIBLE.test(value);

function text(label: string, max: number): z.ZodString {
  return z
    .string({
      error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be text.`),
    })
    .trim()
    .max(max, `${label} can have at most ${max} characters.`);
}

export function requiredText(label: string, max: number): z.ZodString {
  return text(label, max).refine(isVisible, `${label} is required.`);
}

/** Blank text reads as `null`, which empties the field. */
export function optionalText(
  label: string,
  max: number,
): z.ZodOptional<z.ZodNullable<z.ZodType<string | null>>> {
  return text(label, max)
    .transform((value) => (isVisible(value) ? value : null))
    .nullable()
    .optional();
}
