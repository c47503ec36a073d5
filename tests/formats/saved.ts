import { readFileSync } from 'node:fs';
import { mongo } from 'mongoose';
import { noSignal } from '../rules/phones';
import { freshDatabaseUri } from '../support/database';
import { testEnvironment } from '../support/environment';
import { memoryStorage } from '../support/memoryStorage';

const realNow = Date.now;
const noServer = new Proxy(
  { listen: () => () => {} },
  { get: (api, name) => api[name] ?? noSignal },
);

/** A database and one user's device as a release wrote them. Never edit those files. */
export function saved(version: string, usersEmail = 'coach@example.org') {
  const fixture = (name) => readFileSync(`${__dirname}/${version}/${name}.json`, 'utf8');
  const database = mongo.BSON.EJSON.parse(fixture('database'));
  const { _id: id, email, displayName } = database.users.find((one) => one.email === usersEmail);

  function device(api = { as: () => noServer }) {
    const storage = memoryStorage(new Map(Object.entries(JSON.parse(fixture('device')))));
    return testEnvironment(api, { storage, setTimer: () => () => {} });
  }

  /** Returns the address of a fresh copy. */
  async function loadDatabase() {
    const uri = freshDatabaseUri();
    const client = new mongo.MongoClient(uri);
    for (const [name, documents] of Object.entries(database)) {
      if (documents.length > 0) await client.db().collection(name).insertMany(documents);
    }
    await client.close();
    return uri;
  }

  /** Thirty days on, what was deleted would be erased. */
  function setClock() {
    const shift = database.users[0].createdAt.getTime() + 60_000 - realNow();
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
  }

  return { database, user: { id, email, displayName }, fixture, device, loadDatabase, setClock };
}
