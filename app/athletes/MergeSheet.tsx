import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { AthleteRow } from '@/core/league/rows';
import { athletesOf } from '@/core/reading/athletes';
import { fullName } from '@/core/reading/names';
import { byName } from '@/core/scoring/athleteOrder';
import { useAnswer } from '@/hooks/useAnswer';
import type { LeagueView } from '@/sync/view/leagueView';
import { badgeOf } from '../scoring/AthleteLine';
import { bibAndFacts, factsOf } from './facts';
import { athletesMatching } from './search';
import { doublesIn, useMerge } from './useMerge';

const SHOWN = 20;

interface Props {
  view: LeagueView;
  athlete: AthleteRow;
  onClose(): void;
  onMerged(): void;
}

/** Picks whom an athlete really is. */
export function MergeSheet({ view, athlete, onClose, onMerged }: Props): ReactElement {
  const merge = useMerge(view.id);
  const [query, setQuery] = useState('');
  const athletes = useAnswer(view, athletesOf);
  const likely = new Set(
    useAnswer(view, doublesIn)
      .map(({ extra, kept }) => [extra.id, kept.id])
      .filter((ids) => ids.includes(athlete.id))
      .flat(),
  );
  const others = athletes
    .filter(({ id }) => id !== athlete.id)
    .sort((a, b) => Number(likely.has(b.id)) - Number(likely.has(a.id)) || byName(a, b));
  const found = athletesMatching(others, query);

  return (
    <Sheet
      title={athlete.walkUp ? `Who is #${athlete.walkUp.bib}?` : 'Merge into'}
      onClose={onClose}
    >
      <Text variant="small" color="muted">
        The athlete you choose keeps their name and details, and gets the ratings of both. You can
        undo this later.
      </Text>
      <SearchField label="Search the roster" value={query} onChangeText={setQuery} />
      <View style={styles.matches}>
        {found.slice(0, SHOWN).map((kept) => (
          <Row
            key={kept.id}
            title={fullName(kept)}
            subtitle={factsOf(kept)}
            description={bibAndFacts(kept)}
            badge={badgeOf(kept)}
            trailing={likely.has(kept.id) ? <Pill text="Likely" tone="ink" /> : undefined}
            onPress={() => merge([{ extra: athlete, kept }]) && onMerged()}
          />
        ))}
        <Text variant="small" color="muted" center>
          {found.length === 0 && 'Nobody else matches.'}
          {found.length > SHOWN && `Search to find the other ${found.length - SHOWN}.`}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  matches: { gap: space.sm },
});
