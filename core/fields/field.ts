import type { z } from 'zod';
import type { fieldParts } from './schemas';

/** The one declaration of a field. Its row, schema, REST answer and words all come from it. */
export interface Field<Schema extends z.ZodType = z.ZodType> {
  label: string;
  /** zod is passed in, so that a start need not load it. */
  schema(parts: typeof fieldParts): Schema;
  /** For text: how many characters it holds. */
  limit?: number;
  /** How "Not saved" tells of an edit, if the label and the value would not do. */
  words?(value: z.output<Schema>): string;
  /** Set on what REST answers leave out. */
  isInternal?: true;
}

export type Fields = Record<string, Field>;

export type ShapeOf<F extends Fields> = { [Name in keyof F]: ReturnType<F[Name]['schema']> };
type ValuesOf<F extends Fields> = { [Name in keyof F]: z.output<ShapeOf<F>[Name]> };
type OptionalIn<V> = { [Name in keyof V]: undefined extends V[Name] ? Name : never }[keyof V];

/** The fields as a row holds them: an empty one is absent. */
export type Stored<F extends Fields, V = ValuesOf<F>> = Omit<V, OptionalIn<V>> & {
  [Name in OptionalIn<V>]?: Readonly<NonNullable<V[Name]>>;
};

export function field<Schema extends z.ZodType>(
  label: string,
  schema: Field<Schema>['schema'],
  more?: Pick<Field<Schema>, 'limit' | 'words' | 'isInternal'>,
): Field<Schema> {
  return { label, schema, ...more };
}

export function requiredField(label: string, limit: number): Field<z.ZodString> {
  return field(label, ({ requiredText }) => requiredText(label, limit), { limit });
}

export function optionalField(
  label: string,
  limit: number,
): Field<ReturnType<typeof fieldParts.optionalText>> {
  return field(label, ({ optionalText }) => optionalText(label, limit), { limit });
}

export function switchField(
  label: string,
  words?: (isOn?: boolean | null) => string,
): Field<z.ZodOptional<z.ZodNullable<z.ZodBoolean>>> {
  return field(label, ({ z }) => z.boolean().nullish(), { words });
}

export function namesOf<F extends Fields>(fields: F): (keyof F & string)[] {
  return Object.keys(fields);
}

/** What a row or a payload has for these fields. */
export function valuesOf<F extends Fields, From extends object>(
  fields: F,
  from: From,
): Pick<From, keyof F & keyof From> {
  const values: Record<string, unknown> = {};
  for (const name in fields) values[name] = (from as typeof values)[name];
  return values as Pick<From, keyof F & keyof From>;
}
