import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'dotenv';

export const PROCESSOR_TOO_OLD =
  'This processor cannot run MongoDB, which needs AVX on Intel and AMD, or ARMv8.2 on Arm. ' +
  'On a virtual machine, choose the processor type "host". ' +
  'Otherwise use a newer machine, or set MONGODB_URI to a replica set on one.';

export const textOf = (file: string): string =>
  existsSync(file) ? readFileSync(file, 'utf8') : '';

/** Only Linux says so beforehand. */
export function isProcessorTooOld(root: string = '/'): boolean {
  const features = /^(?:flags|Features)\s*:(.*)/m.exec(textOf(join(root, 'proc/cpuinfo')))?.[1];
  return features !== undefined && !/\b(avx|atomics)\b/.test(features);
}

type Linux = { id: string; release: number };

export function linuxRelease(root: string = '/'): Linux {
  const { ID = '', VERSION_ID } = parse(textOf(join(root, 'etc/os-release')));
  // Debian's next release has no number.
  return { id: ID, release: VERSION_ID ? Number.parseFloat(VERSION_ID) : Infinity };
}

/** Where MongoDB 8.0 has no archive for a system, tells the downloader of one whose archive fits. */
export function nearestArchive(platform: string, arch: string, { id, release }: Linux): object {
  const ubuntu = (release: string): object => ({ os: { os: 'linux', dist: 'ubuntu', release } });
  if (platform === 'win32') return { arch: 'x64' };
  const isTooOld = (id === 'debian' && release < 11) || (id === 'ubuntu' && release < 20);
  if (id === 'alpine' || isTooOld || !['x64', 'arm64'].includes(arch)) {
    throw new Error(`MongoDB makes no build for ${id || platform} on ${arch}, at this release.`);
  }
  if (id === 'debian' && release < 12) return ubuntu('20.04');
  return id === 'debian' && arch === 'arm64' ? ubuntu('22.04') : {};
}
