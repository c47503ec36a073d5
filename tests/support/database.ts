import { randomUUID } from 'node:crypto';

/** The address of a new, empty database on the MongoDB that this run shares. */
export function freshDatabaseUri() {
  const uri = process.env.TEST_MONGODB_URI;
  if (!uri) throw new Error('Only tests under server/ and tests/ are given a database.');
  return uri.replace(/^(.+?:\/\/[^/?]+)[^?]*/, `$1/test-${randomUUID()}`);
}
