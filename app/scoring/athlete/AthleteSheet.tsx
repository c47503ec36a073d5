import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { GUTTER, space, TOUCH_TARGET } from '@/constants/layout';
import type { ScorePad } from '../pad/scorePad';
import { usePad } from '../pad/usePad';
import { MoveRatings } from './MoveRatings';
import { NoteField } from './NoteField';
import { OtherCoaches } from './OtherCoaches';
import { SkillChips } from './SkillChips';
import { SwipeArea } from './SwipeArea';

/** The least height of a skill, and of the bars and the title above and below the skills. */
const LOWEST_SKILL = 2 * TOUCH_TARGET;
const BARS = 272;

interface Props {
  pad: ScorePad;
  /** The room for a row of chips. */
  width: number;
  /** Above the skills, scrolling with them. */
  top?: ReactNode;
}

/** The skills and the note of whoever is up. It stays mounted from one athlete to the next. */
export function AthleteSheet({ pad, width, top }: Props): ReactElement {
  const isThere = usePad(pad, (now) => now.athlete() !== undefined);
  const scroller = useRef<ScrollView>(null);
  const noteTop = useRef(0);
  // The chips come first, and what lies under them a frame later.
  const hasPainted = useDeferredValue(true, false);

  useEffect(
    () =>
      pad.watchAthlete(() => {
        // Typing must not run on into the next athlete's note.
        Keyboard.dismiss();
        scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [pad],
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
          <SwipeArea onSwipe={(way) => pad.step(way)}>
            <View style={styles.events}>
              <Events pad={pad} width={width} hasPainted={hasPainted} />
            </View>
          </SwipeArea>
          {hasPainted && (
            <View
              onLayout={({ nativeEvent }) => (noteTop.current = nativeEvent.layout.y)}
              style={styles.rest}
            >
              <NoteField
                pad={pad}
                onKeyboard={() => scroller.current?.scrollTo({ y: noteTop.current })}
              />
              <OtherCoaches pad={pad} />
              <MoveRatings pad={pad} />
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
function Events({ pad, width, hasPainted }: EventsProps): ReactElement[] {
  const setup = usePad(pad, (now) => now.setup());
  const station = usePad(pad, (now) => now.station());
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
              pad={pad}
              setup={setup}
              skill={skill}
              isInWindow={isInWindow}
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
