import { newcomer } from '@/scripts/lib/apiCaller';
import { Client } from '@/sync/client';
import { memoryApi, testEnvironment } from './environment';
import { submitSampleLeague } from './sampleLeague';

/** The sample league's owner, on a device that hears no news by itself. */
export async function sampleOwner() {
  const api = memoryApi();
  const session = await api.signUp(newcomer('Owner'));
  const openDevice = async () => {
    const client = await Client.open(testEnvironment(api, { setTimer: () => () => {} }), session);
    await client.syncNow();
    return client;
  };
  const client = await openDevice();
  const league = submitSampleLeague(client);
  await client.syncNow();
  return { client, openDevice, view: client.league(league.leagueId)!, ...league };
}
