import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { fonts } from '@/constants/typography';
import { useToast } from '@/context/toasts';
import { sameItems } from '@/core/utils/lists';
import {
  doubtAbout,
  doubtAboutPoint,
  isFeet,
  isTimed,
  measureText,
  UNFINISHED_TEXT,
} from '@/core/scoring/measures';
import { outOfWords, readAttempt, worthWords, type Counting } from '@/core/scoring/worth';
import type { Measure } from '@/core/skills/skill';
import { useIsSideways } from '@/hooks/useWindow';
import { guardTouches } from '@/hooks/useTouchGuard';
import { CHIP_GAP } from '../ChipGrid';
import { Key, Keypad } from '../Keypad';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Attempts, boxCount, nextAttempt } from './Attempts';
import { Stopwatch, type Timing } from './Stopwatch';
import { UnitKeys } from './UnitKeys';

interface Props {
  name: string;
  measure: Measure;
  counting: Counting;
  /** As they stood when the pad opened. */
  attempts: readonly number[];
  /** The attempt to begin on, if not the next one. */
  first?: number;
  timing: Timing;
  /** What the other athletes measured. */
  others?: () => number[];
  /** Called at every key, so that nothing typed waits on a button. Says whether it saved. */
  onChange: (attempts: number[]) => boolean;
  doneTitle?: string;
  onDone: () => void;
}

/** Why an attempt needs another look. */
interface Objection {
  index: number;
  text: string;
  canKeep?: boolean;
}

/** Types or times one athlete's attempts. */
export function MeasurePad(props: Props): ReactElement {
  const { name, measure, counting, attempts, first = Infinity, timing, doneTitle = 'Done' } = props;
  const [before] = useState(attempts);
  const [current, setCurrent] = useState(Math.min(first, nextAttempt(measure, before)));
  const [typed, setTyped] = useState<Partial<Record<number, string>>>({});
  // As on a calculator, the first key replaces a finished number.
  const [isFinished, setIsFinished] = useState(true);
  const [objection, setObjection] = useState<Objection>();
  const isSettled = useRef(false);
  const toast = useToast();
  const isSideways = useIsSideways();
  const { height } = useWindowDimensions();

  /** Text that is no number leaves its attempt as it was. */
  function valuesOf(texts: typeof typed): (number | undefined)[] {
    return Array.from({ length: boxCount(measure, before) }, (_, index) =>
      texts[index] === ''
        ? undefined
        : (readAttempt(measure, counting, texts[index] ?? '').value ?? before[index]),
    );
  }

  const values = valuesOf(typed);
  const text = typed[current] ?? (current in before ? measureText(measure, before[current]!) : '');
  // A second run fills an empty attempt, and leaves the first alone.
  const empty = values[current] === undefined ? current : values.indexOf(undefined);
  const timed = empty === -1 ? current : empty;

  function write(next: string, index = current): void {
    const texts = { ...typed, [index]: next };
    const changed = valuesOf(texts);
    if (
      !sameItems(changed, values) &&
      !props.onChange(changed.filter((value) => value !== undefined))
    )
      return;
    setTyped(texts);
    setIsFinished(false);
    setObjection(undefined);
  }

  const press = (key: string): void =>
    write(isFinished || text === UNFINISHED_TEXT ? key : text + key);

  function moveTo(index: number): void {
    setCurrent(index);
    setIsFinished(true);
    setObjection(undefined);
  }

  function takeTime(time: number): void {
    write(measureText(measure, time), timed);
    moveTo(timed);
  }

  /** Left running, the watch could only be stopped on a time that nobody ran. */
  function markUnfinished(): void {
    write(UNFINISHED_TEXT, timing.startedAt ? timed : current);
    if (!timing.startedAt) return;
    timing.setStartedAt(undefined);
    moveTo(timed);
  }

  function objectionTo(index: number): Objection | undefined {
    if (!typed[index]) return undefined;
    const { value, error } = readAttempt(measure, counting, typed[index]);
    if (value === undefined) return { index, text: `Not saved. ${error}` };
    const own = values.filter((_, other) => other !== index).filter((each) => each !== undefined);
    const doubt =
      doubtAboutPoint(measure, typed[index]) ??
      doubtAbout(measure, value, [...own, ...(props.others?.() ?? [])]);
    return doubt ? { index, text: doubt, canKeep: true } : undefined;
  }

  const firstObjection = (): Objection | undefined =>
    [...values.keys()].map(objectionTo).find(Boolean);

  function finish(): void {
    const found = objection?.canKeep ? undefined : firstObjection();
    isSettled.current = !found;
    // A double tap must neither pass over the next child nor answer a question unread.
    guardTouches();
    if (!found) return props.onDone();
    moveTo(found.index);
    setObjection(found);
  }

  // A pad that is swiped away or closed can no longer ask, so a toast does.
  const onLeave = useEffectEvent(() => {
    const found = isSettled.current ? undefined : firstObjection();
    if (found) toast(found.text, found.canKeep ? 'info' : 'error');
  });
  useEffect(() => () => onLeave(), []);

  const lastLine = (
    <View style={styles.line}>
      <UnitKeys {...{ measure, text, press, write }} onUnfinished={markUnfinished} />
      <Button
        oneLine
        title={objection?.canKeep ? 'Keep it' : doneTitle}
        onPress={finish}
        style={styles.done}
      />
    </View>
  );

  return (
    <View style={[styles.part, isSideways && styles.sideBySide]}>
      <View style={[styles.part, isSideways && styles.half]}>
        {values.length > 1 && (
          <Attempts {...{ name, measure, current }} attempts={values} onPress={moveTo} />
        )}
        <View style={styles.line}>
          <View style={styles.display}>
            <TextInput
              aria-label={name}
              // The keys below stand in for the phone's keyboard. A real one, and pasting, still work.
              inputMode="none"
              selectTextOnFocus
              maxFontSizeMultiplier={1.2}
              value={text}
              onChangeText={(next) => write(next)}
              onSubmitEditing={finish}
              style={styles.input}
            />
            <Text variant="strong" color="muted" maxFontSizeMultiplier={1.2}>
              {outOfWords(counting) ?? (isFeet(measure) ? '' : measure.unit)}
            </Text>
            <IconButton icon="x-circle" label="Clear" color="muted" onPress={() => write('')} />
          </View>
          {isTimed(measure) && (
            <Stopwatch name={name} {...timing} isRedo={empty === -1} onTime={takeTime} />
          )}
        </View>
        <Text
          role="status"
          variant="smallStrong"
          color={objection ? 'error' : 'ink'}
          style={styles.objection}
        >
          {objection?.text ??
            worthWords(measure, counting, values) ??
            (text === UNFINISHED_TEXT && 'Did not finish')}
        </Text>
        {isSideways && lastLine}
      </View>
      <View style={[styles.part, isSideways && styles.half]}>
        <Keypad
          keyHeight={Math.max(TOUCH_TARGET, Math.min(height / 13, 68))}
          onDigit={press}
          onErase={() => write(text === UNFINISHED_TEXT ? '' : text.slice(0, -1))}
          corner={<Key title="." label="Decimal point" onPress={() => press('.')} />}
        />
        {!isSideways && lastLine}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: CHIP_GAP },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1 },
  line: { flexDirection: 'row', gap: CHIP_GAP },
  display: {
    flex: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    fontFamily: fonts.display,
    fontSize: 36,
    color: colors.ink,
  },
  // Two lines are kept, so that the keys stay put.
  objection: { minHeight: 40 },
  done: { flex: 2 },
});
