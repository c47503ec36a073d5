import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { fromSeconds, measureText } from '@/core/scoring/measures';
import { secondsBetween, type Moment } from '@/core/scoring/stopwatch';
import { SECONDS, type Measure } from '@/core/skills/skill';
import { tick } from '@/device/haptics';
import { momentOf } from '@/device/moment';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** A stopwatch is only the moment at which it started, so a busy screen cannot slow it. */
export interface Timing {
  /** A time is given in its unit. */
  measure: Measure;
  startedAt: Moment | undefined;
  setStartedAt: (at: Moment | undefined) => void;
  /** Set while nothing can be rated. It takes the time in place of `onTime`. */
  onLateTime?: (time: number) => void;
}

interface Props extends Timing {
  /** The skill's name. */
  name: string;
  /** Whether the time would replace an attempt. */
  isRedo?: boolean;
  onTime: (time: number) => void;
}

/** A press this soon after the last is the second half of a double tap. */
const BOUNCE_MS = 350;
const REDRAW_MS = 100;

export function Stopwatch(props: Props): ReactElement {
  const { name, startedAt, setStartedAt, isRedo, onTime, onLateTime = onTime } = props;
  const landedAt = useRef<number>(undefined);
  const pressedAt = useRef(-Infinity);
  const toast = useToast();
  const isRunning = startedAt !== undefined;

  /** It acts as the finger lifts, so that a scroll stops nothing, but times it as it landed. */
  function press(): void {
    const at = momentOf(landedAt.current);
    landedAt.current = undefined;
    if (at.steady - pressedAt.current < BOUNCE_MS) return;
    pressedAt.current = at.steady;
    tick();
    if (!isRunning) return setStartedAt(at);
    const seconds = secondsBetween(startedAt, at);
    // Two buttons may show one watch, so a double tap can also begin on the other.
    if (seconds !== undefined && seconds * 1000 < BOUNCE_MS) return;
    if (seconds) onLateTime(fromSeconds(props.measure, seconds));
    else toast('No time was saved: the clock changed, or it ran too long. Time it again.', 'error');
    setStartedAt(undefined);
  }

  return (
    <Tappable
      label={`${isRunning ? 'Stop' : 'Start'} stopwatch: ${name}`}
      onPress={press}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        landedAt.current = nativeEvent.timestamp;
        return false;
      }}
      style={[styles.button, isRunning && styles.running]}
    >
      <Icon name={isRunning ? 'square' : 'play'} size={18} color="white" />
      <Text variant="heading" color="white" maxFontSizeMultiplier={1.2} style={styles.title}>
        {isRunning ? (
          <Elapsed key={startedAt.wall} startedAt={startedAt} />
        ) : isRedo ? (
          'Redo'
        ) : (
          'Start'
        )}
      </Text>
    </Tappable>
  );
}

function Elapsed({ startedAt }: { startedAt: Moment }): string {
  const [seconds, setSeconds] = useState(() => secondsBetween(startedAt, momentOf()));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsBetween(startedAt, momentOf())), REDRAW_MS);
    return () => clearInterval(timer);
  }, [startedAt]);
  return seconds === undefined ? 'Stop' : measureText({ unit: SECONDS }, seconds, 1);
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
  },
  running: { backgroundColor: colors.orange },
  title: { minWidth: 44, paddingTop: 2 },
});
