import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import type { DeletableRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { ratingsUnder } from '@/core/reading/deleted';
import { lineageOf } from '@/core/reading/lineage';
import { useAnswer } from '@/hooks/useAnswer';
import { useStoredRatings } from '@/hooks/useLeague';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint } from '@/sync/view/queries';
import { tryoutIdsOf } from './surprises';
import { nameOf, placeOf, ratingsWords, timeLeft } from './words';

const ICONS = { athlete: 'user', tryout: 'clipboard', event: 'flag', skill: 'target' } as const;

interface Props {
  view: LeagueView;
  row: DeletableRow;
  now: number;
  isErasing: boolean;
  onRestore: () => void;
  onErase: () => void;
}

const factsOf = afterPaint((state: LeagueState, row: DeletableRow) => ({
  tryoutIds: tryoutIdsOf(state, [row]),
  count: ratingsUnder(state, row),
  place: placeOf(state, row),
  parents: lineageOf(state, row)
    .filter(({ id, deleted }) => deleted && id !== row.id)
    .map(nameOf)
    .join(' and '),
}));

export function DeletedCard({
  view,
  row,
  now,
  isErasing,
  onRestore,
  onErase,
}: Props): ReactElement {
  const name = nameOf(row);
  const { tryoutIds, count, place, parents } = useAnswer(view, factsOf, row);
  const left = useAnswer(view, timeLeft, row, now);
  const ratings = ratingsWords(count, useStoredRatings(view, tryoutIds));
  return (
    <View role="group" aria-label={name} style={styles.card}>
      <Row title={name} subtitle={place} icon={ICONS[row.kind]}>
        <Text variant="smallStrong">{joinFacts(ratings, left)}</Text>
        {!!parents && <Text variant="small">Restoring it also brings back {parents}.</Text>}
        <View style={styles.actions}>
          <LinkButton
            title="Restore"
            label={`Restore ${name}`}
            icon="rotate-ccw"
            onPress={onRestore}
          />
          <LinkButton
            title="Erase now"
            label={`Erase now: ${name}`}
            icon="trash-2"
            color="muted"
            disabled={isErasing}
            onPress={onErase}
          />
          {isErasing && <ActivityIndicator aria-hidden color={colors.muted} />}
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.sm },
});
