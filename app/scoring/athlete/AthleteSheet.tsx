import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { GUTTER, space } from '@/constants/layout';
import type { ScorePad } from '../pad/scorePad';
import { usePad } from '../pad/usePad';
import { MoveRatings } from './MoveRatings';
import { NoteField } from './NoteField';
import { OtherCoaches } from './OtherCoaches';
import { SkillChips } from './SkillChips';
import { SwipeArea } from './SwipeArea';

interface Props {
  pad: ScorePad;
  /** The room for a row of chips. */
  width: number;
  /** Above the skills, scrolling with them. */
  top?: ReactNode;
}

/** The skills and the note of whoever is up. It stays mounted from one athlete to the next. */
export function AthleteSheet({ pad, width, top }: Props): ReactElement {
  const setup = usePad(pad, (now) => now.setup());
  const { events } = usePad(pad, (now) => now.station());
  const isThere = usePad(pad, (now) => now.athlete() !== undefined);
  const scroller = useRef<ScrollView>(null);
  const noteTop = useRef(0);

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
              {events.map(({ id, name, skills }) => (
                <View key={id} style={styles.event}>
                  <SectionLabel title={name} />
                  {skills.map((skill) => (
                    <SkillChips
                      key={skill.id}
                      pad={pad}
                      setup={setup}
                      skill={skill}
                      width={width}
                    />
                  ))}
                </View>
              ))}
            </View>
          </SwipeArea>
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

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  events: { paddingHorizontal: GUTTER, paddingVertical: space.md, gap: space.md },
  event: { gap: space.sm },
  rest: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
});
