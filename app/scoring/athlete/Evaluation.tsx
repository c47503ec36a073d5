import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { webSpeed } from '@/components/ui/web';
import { GUTTER, space } from '@/constants/layout';
import { useAnswer } from '@/hooks/useAnswer';
import { useFieldInSight } from '@/hooks/useFieldInSight';
import { watchAthlete } from '../store/place';
import type { PickAthlete, ScoringStore } from '../store/store';
import { AthleteGone } from './AthleteGone';
import { MoveRatings } from './MoveRatings';
import { NoteField } from './NoteField';
import { OtherCoaches } from './OtherCoaches';
import { Pages } from './Pages';
import { SkillRow } from './SkillRow';

/** About a phone's screen of them. The rest follow in the background, so that a start is quick. */
const FIRST_SKILLS = 8;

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
  const drawsRest = useDeferredValue(true, false);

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
          <Pages scoring={scoring}>{(shows) => <Events {...{ scoring, width, shows }} />}</Pages>
          {drawsRest && (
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

function Events(row: Omit<Props, 'top'> & { shows: PickAthlete }): ReactElement {
  const station = useAnswer(row.scoring, (now) => now.station);
  const drawn = station.skills.slice(0, useDeferredValue(Infinity, FIRST_SKILLS));
  const firstShared = station.skills.find(({ isOnTryoutsScale }) => isOnTryoutsScale);

  return (
    <View style={[styles.events, webSpeed.stacked]}>
      {station.events.map((event) => (
        <View key={event.id} style={[styles.event, webSpeed.stacked]}>
          {event.skills
            .filter((skill) => drawn.includes(skill))
            .map((skill, place) => (
              <SkillRow
                key={skill.id}
                {...row}
                skill={skill}
                event={place === 0 ? event : undefined}
                isRepeat={skill.isOnTryoutsScale && skill !== firstShared}
              />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  events: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  event: { paddingTop: space.xs },
  rest: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
});
