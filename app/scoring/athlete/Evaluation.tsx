import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { GUTTER, space, TOUCH_TARGET } from '@/constants/layout';
import { step, watchAthlete } from '../store/place';
import type { ScoringStore } from '../store/store';
import { MoveRatings } from './MoveRatings';
import { NoteField } from './NoteField';
import { OtherCoaches } from './OtherCoaches';
import { SkillChips } from './SkillChips';
import { SwipeArea } from './SwipeArea';

/** The least height of a skill, and of the bars and the title above and below the skills. */
const LOWEST_SKILL = 2 * TOUCH_TARGET;
const BARS = 272;

interface Props {
  scoring: ScoringStore;
  /** The room for a row of chips. */
  width: number;
  /** Above the skills, scrolling with them. */
  top?: ReactNode;
}

/** The skills and the note of whoever is up. It stays mounted from one athlete to the next. */
export function Evaluation({ scoring, width, top }: Props): ReactElement {
  const isThere = useStore(scoring, (now) => now.athlete !== undefined);
  const scroller = useRef<ScrollView>(null);
  const noteTop = useRef(0);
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
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {top}
      {isThere ? (
        <>
          {/* The note is outside it, since a drag there selects text. */}
          <SwipeArea onSwipe={(way) => step(scoring, way)}>
            <View style={styles.events}>
              <Events scoring={scoring} width={width} hasPainted={hasPainted} />
            </View>
          </SwipeArea>
          {hasPainted && (
            <View
              onLayout={({ nativeEvent }) => (noteTop.current = nativeEvent.layout.y)}
              style={styles.rest}
            >
              <NoteField
                scoring={scoring}
                onKeyboard={() => scroller.current?.scrollTo({ y: noteTop.current })}
              />
              <OtherCoaches scoring={scoring} />
              <MoveRatings scoring={scoring} />
            </View>
          )}
        </>
      ) : (
        <EmptyState
          icon="user-x"
          title="Athlete removed"
          message="Go on to the next one, or jump to a bib."
        />
      )}
    </ScrollView>
  );
}

interface EventsProps extends Omit<Props, 'top'> {
  hasPainted: boolean;
}

/** An athlete opens at the top, so the skills that lie below the window can follow a frame later. */
function Events({ scoring, width, hasPainted }: EventsProps): ReactElement[] {
  const setup = useStore(scoring, (now) => now.setup);
  const station = useStore(scoring, (now) => now.station);
  const { height } = useWindowDimensions();
  const inWindow = new Set(station.skills.slice(0, Math.ceil((height - BARS) / LOWEST_SKILL)));

  return station.events.map(({ id, name, skills }) => (
    <View key={id} style={styles.event}>
      <SectionLabel title={name} />
      {skills.map((skill) => {
        const isInWindow = inWindow.has(skill);
        return (
          (isInWindow || hasPainted) && (
            <SkillChips
              key={skill.id}
              scoring={scoring}
              setup={setup}
              skill={skill}
              width={width}
            />
          )
        );
      })}
    </View>
  ));
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  events: { paddingHorizontal: GUTTER, paddingVertical: space.md, gap: space.md },
  event: { gap: space.sm },
  rest: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
});
