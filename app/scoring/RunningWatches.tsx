import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Stopwatch } from '@/components/measure/Stopwatch';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import type { ListedAthlete } from '@/core/reading/athletes';
import type { PlacedSkill } from '@/core/reading/setup';
import { useAnswer } from '@/hooks/useAnswer';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { useTiming, useWatches } from './store/stopwatches';
import type { ScoringState, ScoringStore } from './store/store';

interface Timed {
  athlete: ListedAthlete;
  skill: PlacedSkill;
}

interface Props {
  scoring: ScoringStore;
  /** Whether a watch's own button is on show already. */
  isShown: (timed: Timed, now: ScoringState) => boolean;
}

/** Keeps a stopwatch in sight, and within reach, after the coach has gone on to another child. */
export function RunningWatches({ scoring, isShown }: Props): ReactElement | null {
  const [running = []] = useWatches(scoring);
  const elsewhere = useAnswer(scoring, (now) =>
    running.flatMap(({ athleteId, skillId }) => {
      const athlete = now.find(athleteId);
      const skill = now.setup.skills.find(({ id }) => id === skillId);
      const timed = athlete && skill?.skillKind === 'measure' && { athlete, skill };
      return timed && !isShown(timed, now) ? timed : [];
    }),
  );
  if (elsewhere.length === 0) return null;
  return (
    <ScrollView style={styles.watches}>
      {elsewhere.map((timed) => (
        <Line key={timed.athlete.id + timed.skill.id} scoring={scoring} {...timed} />
      ))}
    </ScrollView>
  );
}

function Line({ scoring, athlete, skill }: Timed & Pick<Props, 'scoring'>): ReactElement {
  // It comes and goes under the finger that works it.
  useTouchGuard();
  const timing = useTiming(scoring, skill, () => athlete);
  const name = `${useAnswer(scoring, (now) => now.naming).who(athlete)}, ${skill.name}`;
  return (
    <View style={styles.line}>
      <Text variant="smallStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Stopwatch {...timing} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  watches: { flexGrow: 0, flexShrink: 0, maxHeight: 130, backgroundColor: colors.field },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 2,
  },
  name: { flex: 8 },
});
