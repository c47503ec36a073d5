import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useClient } from '@/context/session';
import type { LeagueRow } from '@/core/league/rows';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { SignedInApi } from '@/sync/api/api';
import { failureMessage } from '@/sync/api/failure';
import { InviteCard } from './InviteCard';

export function Invites({ league }: { league: LeagueRow }): ReactElement {
  const client = useClient();
  const queries = useQueryClient();
  const isOffline = useIsOffline();
  const queryKey = ['invites', league.id];
  const invites = useQuery({
    queryKey,
    queryFn: () => client.online((api) => api.listInvites(league.id)),
    // Turning on again fetches, so the codes appear by themselves when the signal returns.
    enabled: !isOffline,
  });
  const change = useMutation({
    mutationFn: (call: (api: SignedInApi) => Promise<unknown>) => client.online(call),
    onSuccess: () => queries.invalidateQueries({ queryKey }),
  });
  const error = change.error ?? (isOffline ? null : invites.error);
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
      <ErrorBox message={error && failureMessage(error)} />
      {invites.data?.map((invite) => (
        <InviteCard
          key={invite.code}
          invite={invite}
          leagueName={league.name}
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
