import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RolePill } from '@/components/pills';
import { initials } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useClient } from '@/context/session';
import { showDay } from '@/core/text/dates';
import { isCurrent } from '@/core/league/members';
import type { MemberRow } from '@/core/league/rows';
import { useAnswer } from '@/hooks/useAnswer';
import type { OpenLeague } from '@/hooks/useLeague';
import { useIsOffline } from '@/hooks/useStatus';
import { RemoveCoachDialog } from './RemoveCoachDialog';
import { SetAsideDialog } from './SetAsideDialog';

export function Members({ view, isOwner }: OpenLeague): ReactElement {
  const client = useClient();
  const members = useAnswer(view, () => view.members());
  const [removing, setRemoving] = useState<MemberRow>();
  const [isSettingAside, setIsSettingAside] = useState(false);
  const byJoining = members.filter(isCurrent).sort((one, other) => one.since - other.since);
  // Emails are not in the league's copy, which every coach holds.
  const { data } = useQuery({
    queryKey: ['members', view.id, byJoining.map(({ userId }) => userId)],
    queryFn: () => client.online((api) => api.listMembers(view.id)),
    enabled: !useIsOffline(),
    placeholderData: (earlier) => earlier,
  });
  const emailOf = ({ userId }: MemberRow): string | undefined =>
    data?.members.find((one) => one.userId === userId)?.email;

  return (
    <View style={styles.list}>
      <SectionLabel title="Members" />
      {byJoining.map((member) => (
        <Row
          key={member.id}
          title={member.displayName}
          subtitle={emailOf(member)}
          badge={initials(member.displayName)}
          actions={
            isOwner &&
            member.role === 'coach' && (
              <IconButton
                icon="user-x"
                label={`Remove ${member.displayName}`}
                onPress={() => setRemoving(member)}
              />
            )
          }
        >
          <View style={styles.role}>
            <RolePill isOwner={member.role === 'owner'} />
            <Text variant="small" color="muted">{`Joined ${showDay(member.since)}`}</Text>
          </View>
        </Row>
      ))}
      {isOwner && members.length > 1 && (
        <LinkButton title="Set aside a coach’s entries" onPress={() => setIsSettingAside(true)} />
      )}
      {isSettingAside && <SetAsideDialog view={view} onClose={() => setIsSettingAside(false)} />}
      {removing && (
        <RemoveCoachDialog
          view={view}
          member={removing}
          email={emailOf(removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  role: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
