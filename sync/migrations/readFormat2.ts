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
  for (const part of into.parts.values()) Object.assign(part, { files: [], rewritesAsked: 1 });
}
