import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TabStrip } from '@/components/ui/TabStrip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import { useAnswer } from '@/hooks/useAnswer';
import { setMode } from './store/place';
import type { Mode, ScoringStore } from './store/store';
import { useOpenStation } from './StationSheet';
import { stationWords } from './words';

const MODES = [
  { value: 'athlete', title: 'By athlete' },
  { value: 'skill', title: 'By skill' },
] as const;

/** Above this text size the station takes a line of its own. */
const LARGE_TEXT = 1.3;

export function ModeBar({ scoring, mode }: { scoring: ScoringStore; mode: Mode }): ReactElement {
  const station = useAnswer(scoring, (now) => now.station);
  const ageGroup = useAnswer(scoring, (now) => now.ageGroup);
  const openStation = useOpenStation();
  const isStacked = useWindowDimensions().fontScale > LARGE_TEXT;
  const words = stationWords(station, ageGroup);
  const isUnset = station.isEverything && !ageGroup;

  return (
    <View style={[styles.bar, !isStacked && styles.inLine]}>
      <TabStrip
        label="Way of scoring"
        tabs={MODES}
        value={mode}
        onChange={(next) => setMode(scoring, next)}
      />
      {openStation && (
        <Tappable
          label={`My station: ${words}`}
          onPress={openStation}
          style={[styles.station, isStacked ? styles.stationBelow : styles.stationBeside]}
        >
          <Icon name="map-pin" size={16} color={isUnset ? 'white' : 'orange'} />
          <Text variant="label" color="white" numberOfLines={1} style={styles.name}>
            {isUnset ? 'My station' : words}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.ink },
  inLine: { flexDirection: 'row' },
  station: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, paddingRight: GUTTER },
  stationBeside: { flex: 1, justifyContent: 'flex-end' },
  stationBelow: { paddingLeft: GUTTER },
  name: { flexShrink: 1 },
});
