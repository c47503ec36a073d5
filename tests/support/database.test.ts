import mongoose from 'mongoose';
import { freshDatabaseUri } from './database';

test('each fresh database takes transactions and sees no other', async () => {
  const first = await mongoose.createConnection(freshDatabaseUri()).asPromise();
  const second = await mongoose.createConnection(freshDatabaseUri()).asPromise();
  await first.transaction((session) => first.collection('rows').insertOne({}, { session }));
  const counts = await Promise.all(
    [first, second].map((c) => c.collection('rows').countDocuments()),
  );
  await Promise.all([first.close(), second.close()]);
  expect(counts).toEqual([1, 0]);
});
