import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { joinFacts } from '@/core/facts';
import { useClientValue } from '@/hooks/useClientValue';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { awaitsOthers } from '@/sync/steps/notSaved';
import { enteredText, skillText, subjectText } from './describe';
import { placeOf } from './place';
import type { NotSavedActions } from './useNotSavedActions';

const AWAITS_OTHERS =
  'The server was restored from a backup. This is sent again by itself as the other coaches sync.';

interface Props {
  entry: RefusedChange;
  actions: NotSavedActions;
}

export function NotSavedCard({ entry, actions }: Props): ReactElement {
  const { change, label, problem } = entry;
  const place = useClientValue((client) => joinFacts(...placeOf(client, change)));
  const subject = subjectText(entry);
  const entered = [skillText(entry), enteredText(entry)].filter(Boolean).join(': ');
  const time = format(change.payload.updatedAt, 'MMM d, p');

  return (
    <View role="group" aria-label={`${subject}, ${entered}`} style={styles.card}>
      <View style={styles.top}>
        {label.bib ? (
          <Badge text={label.bib} />
        ) : (
          <Badge icon={'athleteId' in change.payload ? 'user' : 'edit-2'} />
        )}
        <View style={styles.texts}>
          <Text variant="strong">{subject}</Text>
          <Text numberOfLines={6}>{entered}</Text>
          <Text variant="small" color="muted">
            {joinFacts(place, time)}
          </Text>
        </View>
      </View>
      <Notice plain tone="error">
        {problem.message}
      </Notice>
      {awaitsOthers(entry) && (
        <Notice plain icon="refresh-cw">
          {AWAITS_OTHERS}
        </Notice>
      )}
      <View style={styles.actions}>
        <LinkButton title="Send again" icon="send" onPress={() => actions.sendAgain([entry])} />
        <LinkButton title="Export" color="ink" onPress={() => actions.share([entry])} />
        <LinkButton title="Discard" color="ink" onPress={() => actions.discard([entry])} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
    maxWidth: 320,
  },
});
