import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Option, OptionGroup } from '@/components/ui/Option';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { SortOrder } from '@/core/scoring/lineup';
import { AgeGroupOptions } from '../scoring/AgeGroupOptions';
import { NumberAthletes } from '../scoring/NumberAthletes';
import type { ScorePad } from '../scoring/pad/scorePad';
import { usePad } from '../scoring/pad/usePad';
import { StationSheet } from '../scoring/StationSheet';
import { scoredWords, stationWords } from '../scoring/words';

const SORTS: readonly { order: SortOrder; title: string }[] = [
  { order: 'bib', title: 'Bib' },
  { order: 'name', title: 'Name' },
  { order: 'average', title: 'Average' },
];

interface Props {
  pad: ScorePad;
  scored: number;
  total: number;
}

export function ListControls({ pad, scored, total }: Props): ReactElement {
  const sort = usePad(pad, (now) => now.sort());
  const station = usePad(pad, (now) => now.station());
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View style={styles.controls}>
      <AgeGroupOptions pad={pad} />
      <View style={styles.sorts}>
        <Text variant="smallStrong" color="muted" aria-hidden>
          Sort by
        </Text>
        <OptionGroup label="Sort by">
          {SORTS.map(({ order, title }) => (
            <Option
              key={order}
              title={title}
              checked={order === sort}
              onPress={() => pad.setSort(order)}
            />
          ))}
        </OptionGroup>
      </View>
      <NumberAthletes view={pad.view} />
      <SectionLabel
        title={scoredWords(scored, total)}
        trailing={
          <LinkButton
            icon="map-pin"
            title={`My station: ${stationWords(station)}`}
            onPress={() => setIsChoosing(true)}
          />
        }
      />
      <StationSheet pad={pad} visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space.xs },
  sorts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
