import { randomBytes } from 'node:crypto';
import type { Api } from '@/sync/api/api';
import { MemoryApi } from '@/sync/api/memoryApi';
import type { Environment } from '@/sync/environment';
import { memoryStorage } from './memoryStorage';

export const memoryApi = (now = () => Date.now()) => new MemoryApi({ now, randomBytes });

/** A device with a right clock and a sound disk. `faults` holds what it would have reported. */
export function testEnvironment(api: Api, overrides: Partial<Environment> = {}) {
  const faults: unknown[] = [];
  const env: Environment = {
    api,
    storage: memoryStorage(),
    now: () => Date.now(),
    randomBytes,
    setTimer(action, afterMs) {
      const timer = setTimeout(action, afterMs);
      return () => clearTimeout(timer);
    },
    reportFault: (error) => faults.push(error),
    ...overrides,
  };
  return { ...env, faults };
}
