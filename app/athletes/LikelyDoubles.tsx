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
import type { Double } from '@/core/roster/doubles';
import { useAnswer } from '@/hooks/useAnswer';
import { usePreference } from '@/hooks/usePreference';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import type { LeagueView } from '@/sync/view/leagueView';
import { bibAndFacts } from './facts';
import { doublesIn, useMerge } from './useMerge';

const SHOWN = 20;

const keyOf = ({ extra, kept }: Double): string => `${extra.id} ${kept.id}`;

/** Points out athletes who may be one child, and lets the owner merge them or tell them apart. */
export function LikelyDoubles({ view }: { view: LeagueView }): ReactElement | null {
  const leagueId = view.id;
  const [different = [], setDifferent] = usePreference<string[]>(`differentChildren/${leagueId}`);
  const dismissed = new Set(different);
  const doubles = useAnswer(view, doublesIn).filter((double) => !dismissed.has(keyOf(double)));
  if (doubles.length === 0) return null;
  return (
    <Review
      {...{ leagueId, doubles }}
      onDifferent={(double) => setDifferent([...different, keyOf(double)])}
    />
  );
}

interface ReviewProps {
  leagueId: string;
  doubles: Double[];
  onDifferent(double: Double): void;
}

function Review({ leagueId, doubles, onDifferent }: ReviewProps): ReactElement {
  const merge = useMerge(leagueId);
  const [isOpen, setIsOpen] = useState(false);
  const title = countOf(doubles.length, 'likely double');
  const identical = doubles.filter(({ alike }) => alike === 'everything');
  const walkUps = doubles.filter(({ alike }) => alike === 'bib');

  return (
    <>
      <Banner
        icon="users"
        text={title}
        action={{ title: 'Review', onPress: () => setIsOpen(true) }}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Text variant="small" color="muted">
          Merging keeps the ratings of both, and can be undone later.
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
