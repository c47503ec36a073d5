import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { webSpeed } from '@/components/ui/web';
import { space } from '@/constants/layout';
import type { PlacedEvent, PlacedSkill } from '@/core/reading/setup';
import { useTextScale } from '@/hooks/useWindow';
import { Guidance } from '../Guidance';
import { Mean } from '../Mean';
import { SkillControl } from '../SkillControl';
import type { ScoringStore, PickAthlete } from '../store/store';

/** Room for "Average 4.0…" at the usual text size. It never takes more than the name leaves. */
const MEAN_WIDTH = 84;
/** In a window lower than this, the skills close up so that five are in sight. */
const LOW_WINDOW = 760;

/** On a busy phone, a press can land on a page that has just gone behind. */
const whoIsUp: PickAthlete = (now) => now.athlete;

interface Props {
  scoring: ScoringStore;
  skill: PlacedSkill;
  /** Set on an event's first skill, whose line the event's heading shares. */
  event?: PlacedEvent;
  width: number;
  /** Picks the athlete, so that a new one redraws only what differs. */
  shows: PickAthlete;
  isRepeat: boolean;
}

/** One skill on one of the pages. */
export const SkillRow = memo(function SkillRow({ event, ...control }: Props): ReactElement {
  const { scoring, skill, shows } = control;
  const { height } = useWindowDimensions();
  const fontScale = useTextScale();

  return (
    <View style={[height < LOW_WINDOW ? styles.tight : styles.skill, webSpeed.skippable]}>
      <View style={[styles.line, webSpeed.flat]}>
        <View style={[styles.names, webSpeed.flat]}>
          {event && (
            <Text role="heading" variant="label" color="orangeText" style={styles.event}>
              {event.name}
            </Text>
          )}
          {event?.optional && (
            <Text variant="caption" color="muted">
              Optional
            </Text>
          )}
          <Text variant="strong" style={[styles.name, webSpeed.flat]}>
            {skill.name}
          </Text>
        </View>
        <Mean
          scoring={scoring}
          skill={skill}
          whose={shows}
          style={[styles.mean, webSpeed.flat, { minWidth: MEAN_WIDTH * fontScale }]}
        />
      </View>
      <Guidance skill={skill} />
      <SkillControl {...control} whose={whoIsUp} />
    </View>
  );
});

const styles = StyleSheet.create({
  skill: { marginBottom: space.md },
  tight: { marginBottom: 6 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  names: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  event: { maxWidth: '100%', paddingTop: 2, lineHeight: 20 },
  name: { maxWidth: '100%' },
  mean: { flex: 1, textAlign: 'right' },
});
