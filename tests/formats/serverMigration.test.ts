import { readFileSync } from 'node:fs';
import { mongo } from 'mongoose';
import { closeDatabase, openDatabase } from '@/server/config/database';
import { Installation } from '@/server/models/Installation';
import { leagueRows } from '@/server/models/LeagueRow';
import { freshDatabaseUri } from '../support/database';

const saved = mongo.BSON.EJSON.parse(readFileSync(`${__dirname}/v1/database.json`, 'utf8'));

async function savedDatabase() {
  const uri = freshDatabaseUri();
  const client = new mongo.MongoClient(uri);
  for (const name of ['installations', 'leaguerows'])
    await client.db().collection(name).insertMany(saved[name]);
  await client.close();
  return uri;
}

async function opened(uri) {
  try {
    await openDatabase(uri);
    return [await Installation.findOne().lean(), await leagueRows().find().sort('_id').toArray()];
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
  const whole = await opened(await savedDatabase());
  expect(whole[0]).toEqual({ ...saved.installations[0], formatVersion: 2 });
  expect(whole[1]).toHaveLength(saved.leaguerows.length);

  let writes = 0;
  for (; ; writes++) {
    const uri = await savedDatabase();
    killAfter(writes);
    const ending = await opened(uri).catch(({ message }) => message);
    if (ending !== 'Killed') break;
    expect(await opened(uri)).toEqual(whole);
  }
  expect(writes).toBeGreaterThan(10);
}, 180_000);
