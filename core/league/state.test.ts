import { upsert } from '@/scripts/lib/leaguePlan';
import { ruledLeague } from '@/tests/support/ruledLeague';

test('a change reads no more rows for all the walk-ups and deletes before it', () => {
  const { leagueId, state, newId, apply } = ruledLeague();
  const [tryoutId, eventId] = [newId(), newId()];
  const fields = { leagueId, tryoutId, eventId, name: 'Sample', date: '2027-03-14' };
  apply([
    upsert('tryout', { ...fields, id: tryoutId }),
    upsert('event', { ...fields, id: eventId }),
  ]);
  const reads = [jest.spyOn(state, 'all'), jest.spyOn(state, 'under')];

  const rowsRead = ['1', '2', '3'].map((bib) => {
    for (const read of reads) read.mockClear();
    apply([upsert('walkUp', { id: newId(), tryoutId, bib })]);
    for (const entity of ['tryout', 'event', 'skill']) {
      const id = newId();
      apply([upsert(entity, { ...fields, id }), { entity, op: 'delete', payload: { id } }]);
    }
    return reads.flatMap(({ mock }) => mock.results.flatMap(({ value }) => value)).length;
  });
  expect(new Set(rowsRead).size).toBe(1);
});
