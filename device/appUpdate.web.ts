import type { UpdateApp } from './appUpdate';

/** Resolves once the worker holds every file of its app. */
function installed(worker: ServiceWorker): Promise<void> {
  return until(worker, () => worker.state !== 'installing');
}

async function until(worker: ServiceWorker, isDone: () => boolean): Promise<void> {
  while (worker.state !== 'redundant') {
    if (isDone()) return;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  throw new Error('The new app could not be fetched.');
}

export const updateApp: UpdateApp = async (isSafe) => {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  if (worker) {
    await installed(worker);
    worker.postMessage({ type: 'SKIP_WAITING' });
    await until(worker, () => worker.state === 'activated');
  } else if (!registration && !(await fetch('/index.html')).ok) {
    // With nothing cached, a reload that fails would leave no app at all.
    throw new Error('The new app could not be fetched.');
  }
  if (!(await isSafe())) return 'unsafe';
  location.reload();
  return 'restarting';
};
