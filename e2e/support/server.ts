import { mongo } from 'mongoose';
import { mailFolder } from '@/server/utils/mailer';

/** The server that this run's tests share. It is also Playwright's `baseURL`. */
export const serverUrl = () => process.env.E2E_URL!;

/** Where that server saves its mail, one .eml file each. */
export const serverMailFolder = () => mailFolder(process.env.E2E_DATA_DIR!);

/** For what no user can do, such as making an invite eight days old. */
export async function withServerDatabase<T>(work: (database: mongo.Db) => Promise<T>) {
  const client = new mongo.MongoClient(process.env.E2E_MONGODB_URI!);
  return work(client.db()).finally(() => client.close());
}
