import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useClient } from '@/context/session';
import { dropInvite } from '@/device/inviteLink';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsOffline } from '@/hooks/useStatus';
import type { Client } from '@/sync/client';
import { useShowList } from '../navigation/useShowList';

/** On a weak signal a league's tryouts come some time after the joining. */
function isWaitOver(client: Client, leagueId: string): boolean {
  const { hasCaughtUp, connection } = client.status();
  return client.isSavedForOffline(leagueId) || hasCaughtUp || connection === 'offline';
}

/**
 * Leaves Join once the user is in the code's league, and returns whether they are. A link goes on
 * to its tryout, if just one is open.
 */
export function useArrival(code: string, joinedId: string | undefined, isByLink: boolean): boolean {
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  // At the field, the link is how a volunteer opens the app again, and there is no server to ask.
  const usedFor = (id: string): string => `invite/${id}/${code}`;
  const known = client.leagues().find(({ id }) => client.preferences.get(usedFor(id)));
  const leagueId = useIsOffline() ? (joinedId ?? known?.id) : joinedId;
  const isDue = useAnswer(client, () => !!leagueId && (!isByLink || isWaitOver(client, leagueId)));

  // Not on unmounting: the invite must outlast a sign-in that turns out to have expired.
  useEffect(() => navigation.addListener('beforeRemove', dropInvite), [navigation]);

  const arrive = useEffectEvent((id: string) => {
    client.preferences.set(usedFor(id), true);
    const tryouts = isByLink ? (client.league(id)?.tryouts() ?? []) : [];
    const [only, another] = tryouts.filter(({ status }) => status === 'open');
    if (only && !another) showList('Tryout', { leagueId: id, tryoutId: only.id });
    else showList('League', { leagueId: id });
  });
  useEffect(() => {
    if (leagueId && isDue) arrive(leagueId);
  }, [leagueId, isDue]);
  return !!leagueId;
}
