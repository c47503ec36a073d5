import { getIn, setIn, type FormikErrors } from 'formik';
import type { z } from 'zod';

/** Makes formik's `validate` from a schema. Each field gets the first complaint about it. */
export function validateWith<Values>(schema: z.ZodType): (values: Values) => FormikErrors<Values> {
  return (values) => {
    let errors: FormikErrors<Values> = {};
    for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
      const name = path.join('.');
      if (getIn(errors, name) === undefined) errors = setIn(errors, name, message);
    }
    return errors;
  };
}
