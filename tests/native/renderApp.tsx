import { randomUUID } from 'node:crypto';
import { render } from '@testing-library/react-native';
import { App } from '@/app/App';
import { runSession } from '@/context/runSession';
import { SessionKeeper } from '@/context/sessionKeeper';
import { clearSession, saveSession } from '@/device/sessionStore';
import { Client } from '@/sync/client';
import { memoryApi, testEnvironment } from '../support/environment';
import { submitSampleLeague } from '../support/sampleLeague';

const stops: (() => void)[] = [];
export const stopSessions = () => stops.splice(0).forEach((stop) => stop());
afterEach(stopSessions);

/** What index.ts starts before any screen. */
export function startSession(env) {
  const keeper = new SessionKeeper(env);
  stops.push(runSession(keeper));
  return keeper;
}

export function renderApp(env) {
  return render(<App keeper={startSession(env)} />);
}

/** The whole app over the in-memory server, with nobody signed in. */
export async function renderSignedOut() {
  const api = memoryApi();
  await clearSession();
  renderApp(testEnvironment(api));
  return { api };
}

/** Stores the sign-in of the sample league's owner. `otherDevice` is theirs too. */
export async function signInWithLeague(status: 'draft' | 'open' = 'open') {
  const api = memoryApi();
  const email = `${randomUUID()}@example.org`;
  const session = await api.signUp({
    email,
    password: 'orange cones',
    displayName: 'Sample Owner',
  });
  // It never retries or checks by itself, so it leaves no timer behind: call `syncNow`.
  const otherDevice = await Client.open(
    testEnvironment(api, { setTimer: () => () => {} }),
    session,
  );
  const league = submitSampleLeague(otherDevice, status);
  await otherDevice.syncNow();
  await saveSession(session);
  return { api, otherDevice, ...league };
}

/** The whole app, signed in like that. */
export async function renderWithLeague(status?: 'draft' | 'open') {
  const league = await signInWithLeague(status);
  renderApp(testEnvironment(league.api));
  return league;
}
