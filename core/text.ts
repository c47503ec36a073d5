import { z } from 'zod';

function text(label: string, max: number): z.ZodString {
  return z
    .string({
      error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be text.`),
    })
    .trim()
    .max(max, `${label} can have at most ${max} characters.`);
}

export function requiredText(label: string, max: number): z.ZodString {
  return text(label, max).min(1, `${label} is required.`);
}

/** Blank text reads as `null`, which empties the field. */
export function optionalText(
  label: string,
  max: number,
): z.ZodOptional<z.ZodNullable<z.ZodType<string | null>>> {
  return text(label, max)
    .transform((value) => value || null)
    .nullable()
    .optional();
}
