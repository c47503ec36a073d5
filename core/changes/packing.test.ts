import { randomUUID } from 'node:crypto';
import { TextTable } from '../textTable';
import { packChange, unpackSent } from './packing';
import { parseChange } from './parseChange';

const time = '2027-03-14T10:00:00.000Z';
const place = { tryoutId: randomUUID(), athleteId: randomUUID(), skillId: randomUUID() };
const rating = (op, fields, rest = {}) => ({
  ...{ id: randomUUID(), entity: 'rating', op, createdAt: time, ...rest },
  payload: { ...place, updatedAt: time, ...fields },
});

function send(changes) {
  const table = new TextTable();
  const packed = JSON.parse(JSON.stringify(changes.map((change) => packChange(change, table))));
  return { packed, ids: table.texts };
}

test('a change comes back as it was packed', () => {
  const changes = [
    rating('upsert', { value: 0, scaleId: randomUUID() }, { leagueId: randomUUID() }),
    rating('upsert', { value: 2.5 }),
    rating('delete', {}),
    rating('upsert', { value: 3, updatedAt: '2027-03-14T09:00:00.000Z' }),
    rating('upsert', { value: null }),
    rating('toggle', {}),
  ];
  const { packed, ids } = send(changes);
  expect(packed.map(Array.isArray)).toEqual([true, true, true, false, false, false]);
  expect(unpackSent(packed, ids)).toEqual(changes);
});

test.each([
  ['a number outside the table', (packed) => packed.with(7, 99)],
  ['a name in place of a number', (packed) => packed.with(4, 'length')],
  ['a missing part', (packed) => packed.slice(0, 7)],
])('a packed rating with %s is refused under its own id', (_, damage) => {
  const { packed, ids } = send([rating('upsert', { value: 4 })]);
  const [broken, sound] = unpackSent([damage(packed[0]), packed[0]], ids);
  expect(broken).toEqual({ id: packed[0][0] });
  expect(() => parseChange(broken)).toThrow();
  expect(parseChange(sound).payload).toMatchObject({ value: 4 });
});
