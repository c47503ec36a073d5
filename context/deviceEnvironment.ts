import { reportFault } from '@/device/crashReports';
import { randomBytes } from '@/device/random';
import { serverAddress } from '@/device/serverAddress';
import { storage } from '@/device/storage';
import { httpApi } from '@/sync/api/httpApi';
import type { Environment } from '@/sync/environment';

/** The real world, for `sync/`. */
export function deviceEnvironment(): Environment {
  return {
    api: httpApi(serverAddress()),
    storage,
    now: Date.now,
    randomBytes,
    setTimer(action, afterMs) {
      const timer = setTimeout(action, afterMs);
      return () => clearTimeout(timer);
    },
    reportFault: (error) => reportFault('sync', error),
  };
}
