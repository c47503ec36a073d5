import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFormFile } from '@/core/forms/readForm';
import { formSummary } from './form';
import expected from '../tests/fixtures/forms/expected.json';

const inLowerCase = (json) => JSON.parse(json.toLowerCase());

test.each(Object.entries(expected))('%s gives its events and skills', (file, { events }) => {
  const { form } = readFormFile(readFileSync(join(__dirname, '../tests/fixtures/forms', file)));
  const read = inLowerCase(formSummary(form)).events;
  // The list does not name an event that has no heading, or give a measure's unit.
  if (!events[0].name) delete read[0].name;
  for (const skill of read.flatMap(({ skills }) => skills)) delete skill.measure;
  expect(read).toEqual(inLowerCase(JSON.stringify(events)));
});
