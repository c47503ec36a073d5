import { commitOf, makeCursor } from '@/core/league/cursor';
import { CopyFiles } from '../copy/copyFiles';
import type { PulledRows } from '../copy/pulledRows';
import type { Environment } from '../environment';
import { IdMaker } from '../ids';

/** Reads every part of a copy, from its files by key. They are laid out as today's are. */
export async function readFiles(
  env: Environment,
  prefix: string,
  files: ReadonlyMap<string, string>,
  into: PulledRows,
): Promise<void> {
  const read = async (keys: readonly string[]): Promise<string[]> =>
    keys.map((key) => files.get(key) ?? '');
  const old = new CopyFiles({ ...env.storage, read }, prefix, new IdMaker(env), into);
  await old.load([...files.keys()]);
  await old.loadParts([...into.parts.keys()], () => {});
  into.dropPending();
  // Format 2 erased by the device's clock, which may have been wrong. With a cursor that the server
  // does not know, such a copy is pulled afresh at the next sync.
  if ((into as { erasedAt?: number }).erasedAt)
    into.cursor = makeCursor(commitOf(into.cursor), '0');
  for (const part of into.parts.values()) Object.assign(part, { files: [], rewritesAsked: 1 });
}
