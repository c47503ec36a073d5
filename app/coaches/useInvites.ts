import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useClient } from '@/context/session';
import type { Invite } from '@/core/league/invites';
import { useIsOffline } from '@/hooks/useStatus';

/** The league's codes that still work, oldest first. */
export function useInvites(leagueId: string): UseQueryResult<Invite[]> {
  const client = useClient();
  return useQuery({
    queryKey: ['invites', leagueId],
    queryFn: () => client.online((api) => api.listInvites(leagueId)),
    // Turning on again fetches, so the codes appear by themselves when the signal returns.
    enabled: !useIsOffline(),
  });
}
