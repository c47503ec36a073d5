import { join } from 'node:path';

export const ROOT = join(__dirname, '..', '..');
/** What the package ships. */
export const DIST = join(ROOT, 'dist');
export const WEB_BUILD = join(DIST, 'web');
export const SERVER_BUNDLE = join(DIST, 'server.js');
/** Work in progress and by-products; safe to delete. */
export const SCRATCH = join(ROOT, 'build');
export const CADDY = join(SCRATCH, 'caddy', 'usr', 'bin', 'caddy');
