import mongoose from 'mongoose';

/** Every document in the test server's database as one text, to search for what must not be there. */
export async function databaseText() {
  const collections = await mongoose.connection.db.collections();
  return JSON.stringify(await Promise.all(collections.map((rows) => rows.find().toArray())));
}
