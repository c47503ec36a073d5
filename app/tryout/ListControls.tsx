import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { AgeGroupOptions } from '../scoring/AgeGroupOptions';
import { NumberAthletes } from '../scoring/NumberAthletes';
import type { ScoringStore } from '../scoring/store/store';
import { useOpenStation } from '../scoring/StationSheet';
import { scoredWords, stationWords } from '../scoring/words';
import { SortBy } from './SortBy';

const STATION_WIDTH = 84;
const LARGEST_TEXT = 1.3;

interface Props {
  scoring: ScoringStore;
  scored: number;
  total: number;
  query: string;
  onQuery: (query: string) => void;
}

export function ListControls({ scoring, scored, total, query, onQuery }: Props): ReactElement {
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
      <AgeGroupOptions scoring={scoring} />
      <NumberAthletes view={scoring.view} />
      <SectionLabel title={scoredWords(scored, total)} trailing={<SortBy scoring={scoring} />} />
    </>
  );
}

function StationButton({ scoring }: { scoring: ScoringStore }): ReactElement {
  const station = useStore(scoring, (now) => now.station);
  const openStation = useOpenStation();
  const width = STATION_WIDTH * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const words = stationWords(station);
  return (
    <Tappable
      label={`My station: ${words}`}
      onPress={openStation}
      style={[styles.station, { width }]}
    >
      <Icon name="map-pin" size={18} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
        {station.isEverything ? 'My station' : words}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  search: { flex: 1 },
  station: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
});
