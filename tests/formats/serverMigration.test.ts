import { mongo } from 'mongoose';
import { isShared } from '@/core/league/rows';
import { closeDatabase, openDatabase } from '@/server/config/database';
import { migrate } from '@/server/config/migrate';
import { Installation } from '@/server/models/Installation';
import { leagueRows } from '@/server/models/LeagueRow';
import { saved } from './saved';

/** What was stored, without the commits that it took. */
async function opened(uri, meanwhile = async () => {}) {
  try {
    await openDatabase(uri).catch(async (error) => {
      jest.restoreAllMocks();
      if ((await meanwhile()) === undefined) throw error;
    });
    const rows = await leagueRows().find().project({ commit: 0, cursor: 0 }).sort('_id').toArray();
    const shared = rows
      .filter(isShared)
      .map((row) => ({ ...row, body: JSON.parse(row.body ?? 0) }));
    return [await Installation.findOne().lean(), shared];
  } finally {
    jest.restoreAllMocks();
    await closeDatabase();
  }
}

/** Lets so many documents or commits be written, even in the middle of a batch, and fails the rest. */
function killAfter(writes) {
  for (const [{ prototype }, name] of [
    [mongo.Collection, 'updateOne'],
    [mongo.MongoClient, 'bulkWrite'],
  ]) {
    const write = prototype[name];
    jest.spyOn(prototype, name).mockImplementation(async function (...call) {
      if (writes-- <= 0) throw new Error('Killed');
      return write.apply(this, call);
    });
  }
  jest.spyOn(mongo.Collection.prototype, 'bulkWrite').mockImplementation(async function (batch) {
    for (const { updateOne: one } of batch) await this.updateOne(one.filter, one.update);
  });
}

describe.each([
  ['v1', 10, 0],
  ['v2seasons', 2, 3],
])('the database %s', (version, fewestWrites, lists) => {
  const { database, loadDatabase } = saved(version);
  let whole;
  beforeAll(async () => void (whole = await opened(await loadDatabase())));

  test('comes out the same when its migration is killed at any write', async () => {
    expect(whole[0]).toEqual({ ...database.installations[0], formatVersion: 3 });
    expect(whole[1]).toHaveLength(database.leaguerows.filter(isShared).length + lists);

    let writes = 0;
    for (; ; writes++) {
      const uri = await loadDatabase();
      killAfter(writes);
      const ending = await opened(uri).catch(({ message }) => message);
      if (ending !== 'Killed') break;
      expect(await opened(uri)).toEqual(whole);
    }
    expect(writes).toBeGreaterThan(fewestWrites);
  }, 180_000);

  test('comes out the same when three servers migrate it at once, and one more late', async () => {
    const uri = await loadDatabase();
    const [found] = database.installations;
    killAfter(0);
    const together = async () => {
      await Promise.all([found, found, found].map(migrate));
      return migrate(found).then(() => true);
    };
    expect(await opened(uri, together)).toEqual(whole);
  });
});
