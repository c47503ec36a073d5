import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useClient } from '@/context/session';
import type { Invite } from '@/core/league/invites';
import type { LeagueRow } from '@/core/league/rows';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useIsOffline } from '@/hooks/useStatus';
import type { SignedInApi } from '@/sync/api/api';
import { InviteCard } from './InviteCard';

export function Invites({ league }: { league: LeagueRow }): ReactElement {
  const client = useClient();
  const isOffline = useIsOffline();
  const invites = useInvites(league.id);
  const change = useMutation({
    mutationFn: (call: (api: SignedInApi) => Promise<unknown>) => client.online(call),
    onSuccess: () => invites.refetch(),
    onError: () => void invites.refetch(),
  });
  const failure = useFailureMessage(
    change.error ?? (isOffline || invites.isFetching ? null : invites.error),
  );
  const hasCodes = !!invites.data?.length;

  return (
    <View style={styles.list}>
      <SectionLabel title="Invite a coach" />
      {!hasCodes && (
        <Text variant="small" color="muted">
          A code works for 7 days, for any number of coaches. They can see the athletes, rate them
          and export the results.
        </Text>
      )}
      {isOffline && <Notice icon="wifi-off">Invite codes need a connection.</Notice>}
      <ErrorBox message={failure} />
      {invites.data?.map((invite, at, all) => (
        <InviteCard
          key={invite.code}
          invite={invite}
          leagueName={league.name}
          isLatest={at === all.length - 1}
          onRevoke={() => change.mutate((api) => api.revokeInvite(league.id, invite.code))}
        />
      ))}
      <Button
        title="Generate code"
        variant={hasCodes ? 'quiet' : 'orange'}
        busy={change.isPending}
        onPress={() => change.mutate((api) => api.createInvite(league.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });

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
