import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';

const COST = 10;

/** Well formed, so that it costs a full comparison, but no password gives it. */
const NOBODYS_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

/** bcrypt reads 72 bytes at most, and keyboards differ in how they spell "é". */
function condense(password: string): string {
  return createHmac('sha256', 'tryout password')
    .update(password.normalize('NFKC'))
    .digest('base64');
}

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(condense(password), COST);
}

/** Takes as long without a hash as with one, so that timing doesn't tell who has an account. */
export function passwordMatches(password: string, hash: string = NOBODYS_HASH): Promise<boolean> {
  return bcrypt.compare(condense(password), hash);
}
