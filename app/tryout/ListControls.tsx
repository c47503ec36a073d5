import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Option, OptionGroup } from '@/components/ui/Option';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, radius, space } from '@/constants/layout';
import { countOf, joinFacts } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { AgeGroupOptions } from '../scoring/AgeGroupOptions';
import { NumberAthletes } from '../scoring/NumberAthletes';
import type { ScoringStore } from '../scoring/store/store';
import { useOpenStation } from '../scoring/StationSheet';
import { scoredWords, stationWords } from '../scoring/words';
import type { Filter, Listing, RatedBy } from './listing';
import { SortBy } from './SortBy';

const STATION_WIDTH = 84;
const LARGEST_TEXT = 1.3;

interface Props {
  scoring: ScoringStore;
  listing: Listing;
  filter: Filter;
  whose: RatedBy;
  onWhose: (whose: RatedBy) => void;
  query: string;
  onQuery: (query: string) => void;
}

export function ListControls({
  scoring,
  listing,
  filter,
  whose,
  onWhose,
  query,
  onQuery,
}: Props): ReactElement {
  const { rows, scored, expected, absent } = listing;
  const hasCoaches = useAnswer(scoring.view, () => scoring.view.members().length > 1);
  const count =
    filter === 'missed'
      ? countOf(rows.length, 'athlete')
      : joinFacts(scoredWords(scored, expected), absent > 0 && `${absent} absent`);

  return (
    <>
      <View style={styles.line}>
        <SearchField
          label="Search athletes"
          placeholder="Name or bib"
          value={query}
          onChangeText={onQuery}
          style={styles.search}
        />
        <StationButton scoring={scoring} />
      </View>
      <View style={styles.toTheEdge}>
        <AgeGroupOptions
          scoring={scoring}
          leading={
            hasCoaches &&
            filter !== 'missed' && (
              <OptionGroup label="Whose ratings">
                <Option title="Mine" checked={whose === 'mine'} onPress={() => onWhose('mine')} />
                <Option
                  title="Everyone"
                  checked={whose === 'everyone'}
                  onPress={() => onWhose('everyone')}
                />
              </OptionGroup>
            )
          }
        />
      </View>
      <NumberAthletes scoring={scoring} />
      <SectionLabel title={count} trailing={<SortBy scoring={scoring} />} />
    </>
  );
}

function StationButton({ scoring }: { scoring: ScoringStore }): ReactElement {
  const station = useAnswer(scoring, (now) => now.station);
  const openStation = useOpenStation();
  const width = STATION_WIDTH * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const ageGroup = useAnswer(scoring, (now) => now.ageGroup);
  const words = stationWords(station, ageGroup);
  return (
    <Tappable
      label={`My station: ${words}`}
      onPress={openStation}
      style={[styles.station, { width }]}
    >
      <Icon name="map-pin" size={18} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
        {station.isEverything ? (ageGroup?.name ?? 'My station') : words}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  search: { flex: 1 },
  toTheEdge: { marginRight: -GUTTER },
  station: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
});
