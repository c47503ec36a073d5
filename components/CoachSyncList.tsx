import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useClient } from '@/context/session';
import { showElapsed } from '@/core/text/dates';
import type { MemberRow } from '@/core/league/rows';
import { namedApart } from '@/core/reading/coaches';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsOffline } from '@/hooks/useStatus';
import type { LeagueView } from '@/sync/view/leagueView';
import { Icon, type IconName } from './ui/Icon';
import { Notice } from './ui/Notice';
import { Text } from './ui/Text';

/** An open app with signal syncs twice a minute, so after this it is closed or has no signal. */
const LONG_AGO_MS = 10 * 60_000;
const REDRAW_EVERY_MS = 15_000;

interface Status {
  icon: IconName;
  words: string;
  isWarning?: boolean;
}

function syncStatus(syncedAt: number | undefined, now: number, isUpToDate: boolean): Status {
  const warning = { icon: 'alert-triangle', isWarning: true } as const;
  if (syncedAt === undefined) return { ...warning, words: 'Never synced' };
  const ago = showElapsed(syncedAt, now);
  if (!isUpToDate && now - syncedAt < LONG_AGO_MS) {
    // The server has their ratings, but this device may not.
    return { icon: 'clock', words: `Last online ${ago}` };
  }
  return now - syncedAt < LONG_AGO_MS
    ? { icon: 'check', words: `Synced ${ago}` }
    : { ...warning, words: `Last synced ${ago}. Later ratings may be missing.` };
}

/** Fetches fresh sync times, and gives the time to hold them against. */
export function useSyncedNow(): number {
  const client = useClient();
  const [now, setNow] = useState(() => client.now());
  useEffect(() => {
    void client.syncNow();
    const timer = setInterval(() => setNow(client.now()), REDRAW_EVERY_MS);
    return () => clearInterval(timer);
  }, [client]);
  return now;
}

interface Props {
  view: LeagueView;
  /** More about a coach. A former coach is listed only with one. */
  detail?: (member: MemberRow) => ReactNode;
}

/** Each coach with when they last synced, so that the reader knows whose ratings may be missing. */
export function CoachSyncList({ view, detail }: Props): ReactElement {
  const myId = useClient().user.id;
  const members = useAnswer(view, () => view.members());
  const syncedAt = useAnswer(view, () => view.syncedAt);
  const isUpToDate = useAnswer(view, () => view.copy.isUpToDate);
  const isOffline = useIsOffline();
  const now = useSyncedNow();

  function statusOf({ userId, role }: MemberRow): Status {
    if (userId === myId) return { icon: 'smartphone', words: 'This device' };
    if (role === 'former') return { icon: 'user-x', words: 'No longer in this league' };
    return syncStatus(syncedAt[userId], now, isUpToDate);
  }

  const place = ({ userId, role }: MemberRow): number =>
    userId === myId ? 0 : role === 'former' ? 2 : 1;
  const listed = namedApart(members)
    .filter((member) => member.role !== 'former' || detail?.(member))
    .sort((a, b) => place(a) - place(b));

  return (
    <View style={styles.box}>
      <View role="list" aria-label="When each coach last synced" style={styles.list}>
        {listed.map((member) => (
          <CoachLine
            key={member.userId}
            name={member.displayName}
            status={statusOf(member)}
            detail={detail?.(member)}
          />
        ))}
      </View>
      {isOffline && listed.length > 1 && (
        <Notice plain tone="warning" icon="wifi-off">
          This device is offline, so these times and its ratings from other coaches may be old.
        </Notice>
      )}
    </View>
  );
}

interface LineProps {
  name: string;
  status: Status;
  detail?: ReactNode;
}

function CoachLine({ name, status, detail }: LineProps): ReactElement {
  const color = status.isWarning ? 'orangeText' : 'muted';
  return (
    <View role="listitem" accessible={!detail} style={styles.line}>
      <View style={styles.icon}>
        <Icon name={status.icon} size={18} color={color} />
      </View>
      <View style={styles.texts}>
        <Text variant="smallStrong">{name}</Text>
        <Text variant="small" color={color}>
          {status.words}
        </Text>
        {detail}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.md, padding: space.md, borderRadius: radius.md, backgroundColor: colors.field },
  list: { gap: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 1 },
  texts: { flex: 1 },
});
