import { mongo } from 'mongoose';

const DUPLICATE_KEY = 11000;

/** Timeouts, shutdowns and elections, as MongoDB numbers them. */
const PASSING_CODES = new Set<unknown>([
  6, 7, 50, 64, 89, 91, 134, 189, 262, 9001, 10107, 11600, 11602, 13435, 13436,
]);

const PASSING_LABELS = [
  'RetryableWriteError',
  'TransientTransactionError',
  'UnknownTransactionCommitResult',
];

const UNREACHABLE = [
  mongo.MongoNetworkError,
  mongo.MongoServerSelectionError,
  mongo.MongoClientClosedError,
  mongo.MongoNotConnectedError,
  mongo.MongoTopologyClosedError,
];

/** Whether the database is away, so that the same request may work in a moment. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof mongo.MongoError)) return false;
  return (
    PASSING_CODES.has(error.code) ||
    PASSING_LABELS.some((label) => error.hasErrorLabel(label)) ||
    UNREACHABLE.some((kind) => error instanceof kind)
  );
}

export function isDuplicateKey(error: unknown): boolean {
  return error instanceof mongo.MongoServerError && error.code === DUPLICATE_KEY;
}
