import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { countOf, joinFacts } from '@/core/text/phrases';
import { fullName } from '@/core/reading/names';
import { doublesIn, type Double } from '@/core/roster/doubles';
import { tellingApart } from '@/core/roster/merging';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
import { afterPaint } from '@/sync/view/queries';
import { useAnswer } from '@/hooks/useAnswer';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import type { LeagueView } from '@/sync/view/leagueView';
import { bibAndFacts } from './facts';
import { useMerge } from './useMerge';

const SHOWN = 20;

const keyOf = ({ extra, kept }: Double): string => `${extra.id} ${kept.id}`;

export const shownDoubles = afterPaint(doublesIn);

/** Points out athletes who may be one child, and lets the owner merge them or tell them apart. */
export function LikelyDoubles({ view }: { view: LeagueView }): ReactElement | null {
  const doubles = useAnswer(view, shownDoubles);
  return doubles.length > 0 ? <Review {...{ view, doubles }} /> : null;
}

function Review({ view, doubles }: { view: LeagueView; doubles: Double[] }): ReactElement {
  const merge = useMerge(view);
  const submit = useSubmit(view.id);
  const offerUndo = useUndoToast(view.id);
  const [isOpen, setIsOpen] = useState(false);
  const title = countOf(doubles.length, 'likely double');
  const identical = doubles.filter(({ alike }) => alike === 'everything');
  const walkUps = doubles.filter(({ alike }) => alike === 'bib');

  function onDifferent({ extra, kept }: Double): void {
    if (submit([tellingApart(extra.id, kept.id, 'upsert')]))
      offerUndo('They stay two children', [tellingApart(extra.id, kept.id, 'delete')]);
  }

  return (
    <>
      <Banner
        icon="users"
        text={title}
        action={{ title: 'Review', onPress: () => setIsOpen(true) }}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Text variant="small" color="muted">
          Merging keeps the details, notes and ratings of both, and can be undone later.
        </Text>
        {identical.length > 1 && (
          <Button
            title={`Merge ${identical.length} identical pairs`}
            onPress={() => merge(identical)}
          />
        )}
        {walkUps.length > 1 && (
          <Button
            title={`Match ${walkUps.length} walk-ups by bib`}
            onPress={() => merge(walkUps)}
          />
        )}
        {doubles.slice(0, SHOWN).map((double) => (
          <DoubleRow
            key={keyOf(double)}
            double={double}
            onMerge={() => merge([double])}
            onDifferent={() => onDifferent(double)}
          />
        ))}
        {doubles.length > SHOWN && (
          <Text variant="small" color="muted" center>
            {doubles.length - SHOWN} more will follow these.
          </Text>
        )}
      </Sheet>
    </>
  );
}

interface RowProps {
  double: Double;
  onMerge(): void;
  onDifferent(): void;
}

function DoubleRow({
  double: { extra, kept, alike },
  onMerge,
  onDifferent,
}: RowProps): ReactElement {
  // The next pair moves up under the finger when this one goes.
  useTouchGuard();
  const name = fullName(kept);
  return (
    <Row title={name} subtitle={bibAndFacts(kept)}>
      <Text variant="small">
        {alike === 'everything'
          ? 'Also on the roster with the same details.'
          : `May also be: ${joinFacts(fullName(extra), bibAndFacts(extra))}`}
      </Text>
      <View style={styles.links}>
        <LinkButton title="Merge" label={`Merge: ${name}`} onPress={onMerge} />
        <LinkButton
          title="Different children"
          label={`Different children: ${name}`}
          onPress={onDifferent}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
