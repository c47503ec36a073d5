import { pathToFileURL } from 'node:url';
import { stop as stopEsbuild } from 'esbuild';
import build from './build';
import { SERVER_BUNDLE } from './lib/paths';

/** Runs the packaged command in this very process, so that signals have one place to go. */
export default async function start(): Promise<void> {
  await build();
  await stopEsbuild();
  await import(pathToFileURL(SERVER_BUNDLE).href);
}
