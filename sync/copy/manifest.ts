import { commitOf } from '@/core/league/cursor';
import { LEAGUE_PART } from '@/core/league/parts';
import type { SharedRow } from '@/core/league/rows';
import { pack } from '@/core/packing/pack';
import { fromFile } from '../storage/files';
import type { PulledRows, Part } from './pulledRows';

export const MANIFEST_ENDING = '.manifest';

export interface PartRecord extends Pick<Part, 'files' | 'gaps' | 'rowsToCome'> {
  name: string;
  /** A few rows that are not worth a file yet, so that the usual page costs one small write. */
  unfiled: SharedRow[];
}

/** Says which files make up a stored copy, and at which cursor. It is written after them. */
export interface Manifest extends Pick<PulledRows, 'cursor' | 'pending' | 'syncedAt'> {
  parts: PartRecord[];
}

export function manifestText(manifest: Manifest): string {
  return JSON.stringify(pack([manifest]));
}

/**
 * Of the manifests that a kill or a second tab has left, oldest first, the place of the one to use:
 * one that has its roster and set-up, the furthest on, and then the most complete.
 */
export function bestManifest(
  texts: readonly (string | null)[],
  hasFile: (key: string) => boolean,
): { manifest: Manifest; place: number } | undefined {
  return texts
    .flatMap((text, place) => {
      const manifest = fromFile<Manifest>(text)?.[0];
      const broken = manifest?.parts?.filter(
        ({ files }) => !files.every(({ key }) => hasFile(key)),
      );
      if (!manifest || !broken || broken.some(({ name }) => name === LEAGUE_PART)) return [];
      return { manifest, place, commit: commitOf(manifest.cursor), broken: broken.length };
    })
    .sort((a, b) => a.commit - b.commit || b.broken - a.broken || a.place - b.place)
    .at(-1);
}
