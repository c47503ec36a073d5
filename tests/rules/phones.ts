import { upsert } from '@/scripts/lib/leaguePlan';
import { NoConnection } from '@/sync/api/api';
import { Client } from '@/sync/client';
import { rating } from '@/sync/newChanges';
import { newAccount } from '@/tests/support/bothServers';
import { testEnvironment } from '@/tests/support/environment';
import { memoryStorage } from '@/tests/support/memoryStorage';
import { openEveryTryout } from '@/tests/support/openEveryTryout';
import { submitSampleLeague } from '@/tests/support/sampleLeague';

export const noSignal = () => Promise.reject(new NoConnection('unreachable'));

/** The real `Client`, with timers that fire only when told and calls that a test can intercept. */
export async function openPhone(api, session, { storage = memoryStorage(), skew = 0 } = {}) {
  const timers = new Map<() => void, number>();
  const phone = {
    session,
    storage,
    skew,
    isOffline: false,
    /** By the name of an `Api` call: what runs in its place, given the real call and its inputs. */
    intercept: {},
    client: undefined as Client,
    /** The wait, in milliseconds, of each timer that is set. */
    timers,
    fireTimers: () => [...timers.keys()].forEach((action) => timers.delete(action) && action()),
    async sync() {
      phone.isOffline = false;
      await phone.client.syncNow();
    },
    async restart() {
      await phone.client?.close();
      phone.client = await Client.open(env, session);
      await openEveryTryout(phone.client);
    },
  };
  const as = (token) =>
    new Proxy(api.as(token), {
      get:
        (real, name) =>
        (...inputs) => {
          if (phone.isOffline) return noSignal();
          const call = () => real[name](...inputs);
          return phone.intercept[name] ? phone.intercept[name](call, ...inputs) : call();
        },
    });
  const env = testEnvironment(
    { ...api, as },
    {
      storage,
      now: () => Date.now() + phone.skew,
      setTimer: (action, afterMs) => (timers.set(action, afterMs), () => timers.delete(action)),
    },
  );
  await phone.restart();
  return phone;
}

/** An owner and a coach, both synced with the sample league's Open tryout. */
export async function tryoutDay(api) {
  const [owner, coach] = await Promise.all(
    ['Owner', 'Coach'].map(async (name) => openPhone(api, await newAccount(api, name))),
  );
  const ids = submitSampleLeague(owner.client);
  const { leagueId, tryoutId, athleteIds, skillIds } = ids;
  const { code } = await owner.client.online((server) => server.createInvite(leagueId));
  await coach.client.online((server) => server.join(code));
  await owner.sync();

  const view = (phone) => phone.client.league(leagueId);
  const submit = (phone, ...changes) => phone.client.submit(leagueId, changes);
  const shown = (phone, athleteId = athleteIds[0]) =>
    view(phone).scorecard(tryoutId, athleteId).means;
  return {
    ...{ ...ids, owner, coach, view, submit, shown },
    tap: (phone, skill, value, athleteId = athleteIds[0]) =>
      submit(phone, rating({ tryoutId, athleteId }, skillIds[skill], value)),
    editTryout: (fields) => submit(owner, upsert('tryout', { id: tryoutId, ...fields })),
    /** What a newly installed phone is given. */
    async onServer(athleteId?) {
      const phone = await openPhone(api, owner.session);
      await phone.sync();
      return shown(phone, athleteId);
    },
  };
}

export const reasons = (phone) => phone.client.notSaved().map(({ problem }) => problem.code);
export const sendAllAgain = (phone) =>
  phone.client.sendAgain(phone.client.notSaved().map(({ change }) => change.id));
export const diskText = (phone) => [...phone.storage.values.values()].join();
export const NONE = undefined;
export const DAY_MS = 24 * 3_600_000;
