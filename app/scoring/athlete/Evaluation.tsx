import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { webSpeed } from '@/components/ui/web';
import { GUTTER, space } from '@/constants/layout';
import type { PlacedSkill } from '@/core/reading/setup';
import { useAnswer } from '@/hooks/useAnswer';
import { useFieldInSight } from '@/hooks/useFieldInSight';
import { watchAthlete } from '../store/place';
import type { ScoringStore } from '../store/store';
import { AthleteGone } from './AthleteGone';
import { MoveRatings } from './MoveRatings';
import { NoteField } from './NoteField';
import { OtherCoaches } from './OtherCoaches';
import { SkillRow } from './SkillRow';

/** The least height of a skill, of its rubric, and of the bars above and below the skills. */
const LEAST = { skill: 76, rubric: 48, bars: 185 };

interface Props {
  scoring: ScoringStore;
  /** The room for a row of chips. */
  width: number;
  /** Above the skills, scrolling with them. */
  top?: ReactNode;
}

/** The skills and the note of whoever is up. It stays mounted from one athlete to the next. */
export function Evaluation({ scoring, width, top }: Props): ReactElement {
  const isThere = useAnswer(scoring, (now) => now.athlete !== undefined);
  const scroller = useRef<ScrollView>(null);
  const noteInSight = useFieldInSight(scroller);
  // The chips come first, and what lies under them a frame later.
  const hasPainted = useDeferredValue(true, false);

  useEffect(
    () =>
      watchAthlete(scoring, () => {
        // Typing must not run on into the next athlete's note.
        Keyboard.dismiss();
        scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [scoring],
  );

  return (
    <ScrollView
      ref={scroller}
      {...noteInSight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isThere && webSpeed.stacked]}
    >
      {top}
      {isThere ? (
        <>
          <View style={[styles.events, webSpeed.stacked]}>
            <Events scoring={scoring} width={width} hasPainted={hasPainted} />
          </View>
          {hasPainted && (
            <View style={styles.rest}>
              <NoteField scoring={scoring} />
              <OtherCoaches scoring={scoring} />
              <MoveRatings scoring={scoring} />
            </View>
          )}
        </>
      ) : (
        <AthleteGone scoring={scoring} />
      )}
    </ScrollView>
  );
}

interface EventsProps extends Omit<Props, 'top'> {
  hasPainted: boolean;
}

/** An athlete opens at the top, so the skills that lie below the window can follow a frame later. */
function Events({ scoring, width, hasPainted }: EventsProps): ReactElement[] {
  const station = useAnswer(scoring, (now) => now.station);
  const inWindow = skillsWithin(station.skills, useWindowDimensions().height - LEAST.bars);
  const firstShared = station.skills.find(({ isOnTryoutsScale }) => isOnTryoutsScale);

  return station.events.map((event) => (
    <View key={event.id} style={[styles.event, webSpeed.stacked]}>
      {event.skills.map(
        (skill, place) =>
          (inWindow.has(skill) || hasPainted) && (
            <SkillRow
              key={skill.id}
              {...{ scoring, skill, width }}
              event={place === 0 ? event : undefined}
              isInWindow={inWindow.has(skill)}
              isRepeat={skill.isOnTryoutsScale && skill !== firstShared}
            />
          ),
      )}
    </View>
  ));
}

function skillsWithin(skills: readonly PlacedSkill[], height: number): Set<PlacedSkill> {
  const within = new Set<PlacedSkill>();
  let top = 0;
  for (const skill of skills) {
    if (top < height) within.add(skill);
    top += LEAST.skill + (skill.rubric.length > 0 ? LEAST.rubric : 0);
  }
  return within;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  events: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  event: { paddingTop: space.xs },
  rest: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
});
