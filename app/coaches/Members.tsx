import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RolePill } from '@/components/RolePill';
import { initials } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/constants/layout';
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { showDay, showElapsed } from '@/core/dates';
import { isCurrent } from '@/core/league/members';
import type { MemberRow } from '@/core/league/rows';
import { useViewValue, type OpenLeague } from '@/hooks/useLeague';
import { failureMessage } from '@/sync/api/failure';

export function Members({ view, isOwner }: OpenLeague): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const members = useViewValue(view, (v) => v.members());
  const removal = useMutation({
    mutationFn: ({ userId }: MemberRow) =>
      client.online((api) => api.removeMember(view.id, userId)),
    onSuccess: (_, { displayName }) => toast(`${displayName} removed`, 'success'),
    onError: (error) => toast(failureMessage(error), 'error'),
  });

  async function askToRemove(member: MemberRow): Promise<void> {
    const syncedAt = view.syncedAt[member.userId];
    const lastSync = syncedAt
      ? `They last synced ${showElapsed(syncedAt, client.now())}.`
      : 'They have not synced yet.';
    const isAgreed = await confirm({
      title: 'Remove coach?',
      message: `${member.displayName} loses access to this league. ${lastSync} Their ratings stay and count, but any still waiting on their device are refused.`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isAgreed) removal.mutate(member);
  }

  const byJoining = members.filter(isCurrent).sort((one, other) => one.since - other.since);
  return (
    <View style={styles.list}>
      <SectionLabel title="Members" />
      {byJoining.map((member) => (
        <Row
          key={member.id}
          title={member.displayName}
          subtitle={`Joined ${showDay(member.since)}`}
          badge={initials(member.displayName)}
          actions={
            isOwner &&
            member.role === 'coach' && (
              <IconButton
                icon="user-x"
                label={`Remove ${member.displayName}`}
                disabled={removal.isPending}
                onPress={() => void askToRemove(member)}
              />
            )
          }
        >
          <View style={styles.role}>
            <RolePill isOwner={member.role === 'owner'} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm }, role: { alignSelf: 'flex-start' } });
