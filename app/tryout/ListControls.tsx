import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/constants/layout';
import { countOf } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { NumberAthletes } from '../scoring/NumberAthletes';
import type { ScoringStore } from '../scoring/store/store';
import { useOpenStation } from '../scoring/StationSheet';
import { scoredWords, stationWords } from '../scoring/words';
import type { Filter, Listing } from './listing';
import { SortBy } from './SortBy';

const STATION_WIDTH = 84;
const LARGEST_TEXT = 1.3;

interface Props {
  scoring: ScoringStore;
  listing: Listing;
  filter: Filter;
  query: string;
  onQuery: (query: string) => void;
}

export function ListControls({ scoring, listing, filter, query, onQuery }: Props): ReactElement {
  const { rows, scored, expected } = listing;
  const count =
    filter === 'missed' || filter === 'absent'
      ? countOf(rows.length, 'athlete')
      : scoredWords(scored, expected);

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
      <NumberAthletes scoring={scoring} />
      <SectionLabel title={count} trailing={<SortBy scoring={scoring} />} />
    </>
  );
}

function StationButton({ scoring }: { scoring: ScoringStore }): ReactElement | undefined {
  const station = useAnswer(scoring, (now) => now.station);
  const openStation = useOpenStation();
  const width = STATION_WIDTH * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const ageGroup = useAnswer(scoring, (now) => now.ageGroup);
  const words = stationWords(station, ageGroup);
  return (
    openStation && (
      <CaptionButton
        icon="map-pin"
        title={station.isEverything ? (ageGroup?.name ?? 'My station') : words}
        label={`My station: ${words}`}
        fill="tint"
        onPress={openStation}
        style={{ width, paddingHorizontal: space.xs }}
      />
    )
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  search: { flex: 1 },
});
