import { execFileSync } from 'node:child_process';
import { isRunning } from '@/server/database/isRunning';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const WATCH_MS = 250;

/** Resolves on Ctrl-C or its like, and when the npm that launched us is gone. */
export function stopRequest(): Promise<void> {
  return new Promise((resolve) => {
    // Never removed: npm forwards a Ctrl-C that we already had, and a second must not cut us short.
    for (const signal of SIGNALS) process.on(signal, () => resolve());
    const launchers = npmLaunchers();
    const parent = process.ppid;
    if (launchers.length === 0) return;
    setInterval(() => {
      if (process.ppid !== parent || !launchers.every(isRunning)) resolve();
    }, WATCH_MS).unref();
  });
}

/** Killing `npm start` kills only npm, which would leave us holding the port and the data. */
function npmLaunchers(): number[] {
  if (!process.env.npm_lifecycle_event) return [];
  try {
    const parent = execFileSync('ps', ['-o', 'ppid=,args=', '-p', String(process.ppid)]);
    // Some shells stay between npm and its script, and others step aside.
    const npm = /^\s*(\d+) \S*sh -c /.exec(parent.toString())?.[1];
    return npm ? [process.ppid, Number(npm)] : [process.ppid];
  } catch {
    return [process.ppid];
  }
}
