import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFormFile } from '@/core/forms/readForm';
import { formSummary } from './form';
import expected from '../tests/fixtures/forms/expected.json';

test.each(Object.entries(expected))('%s gives its events and skills', (file, summary) => {
  const { form, unread } = readFormFile(
    readFileSync(join(__dirname, '../tests/fixtures/forms', file)),
  );
  expect(JSON.parse(formSummary(form))).toEqual(summary);
  expect(unread).toEqual([]);
});
