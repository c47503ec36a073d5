import { mongo } from 'mongoose';
import { closeDatabase, openDatabase } from '@/server/config/database';
import { Installation } from '@/server/models/Installation';
import { leagueRows } from '@/server/models/LeagueRow';
import { saved } from './saved';

const { database, loadDatabase } = saved('v1');
// MongoDB removes receipts by itself once they are old.
const LASTING = { kind: { $ne: 'receipt' } };

async function opened(uri) {
  try {
    await openDatabase(uri);
    return [
      await Installation.findOne().lean(),
      await leagueRows().find(LASTING).sort('_id').toArray(),
    ];
  } finally {
    jest.restoreAllMocks();
    await closeDatabase();
  }
}

/** Lets so many documents be written, even in the middle of a batch, and fails every write after. */
function killAfter(writes) {
  const { prototype } = mongo.Collection;
  const { updateOne } = prototype;
  jest.spyOn(prototype, 'updateOne').mockImplementation(async function (...call) {
    if (writes-- <= 0) throw new Error('Killed');
    return updateOne.apply(this, call);
  });
  jest.spyOn(prototype, 'bulkWrite').mockImplementation(async function (batch) {
    for (const { updateOne: one } of batch) await this.updateOne(one.filter, one.update);
  });
}

test('a format 1 database comes out the same when its migration is killed at any write', async () => {
  const whole = await opened(await loadDatabase());
  expect(whole[0]).toEqual({ ...database.installations[0], formatVersion: 2 });
  expect(whole[1]).toHaveLength(
    database.leaguerows.filter(({ kind }) => kind !== 'receipt').length,
  );

  let writes = 0;
  for (; ; writes++) {
    const uri = await loadDatabase();
    killAfter(writes);
    const ending = await opened(uri).catch(({ message }) => message);
    if (ending !== 'Killed') break;
    expect(await opened(uri)).toEqual(whole);
  }
  expect(writes).toBeGreaterThan(10);
}, 180_000);
