import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { roundTo } from '@/core/reading/scorecard';
import { measureText } from '@/core/scoring/measures';
import { SECONDS } from '@/core/skills/skill';
import { tick } from '@/device/haptics';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** A stopwatch is only the time at which it started, so a locked screen or a restart cannot slow it. */
export interface Timing {
  startedAt: number | undefined;
  setStartedAt: (at: number | undefined) => void;
}

interface Props extends Timing {
  /** The skill's name. */
  name: string;
  /** Whether the time would replace an attempt. */
  isRedo?: boolean;
  onTime: (seconds: number) => void;
}

/** A press this soon after the last is the second half of a double tap. */
const BOUNCE_MS = 350;
const REDRAW_MS = 100;

function secondsSince(startedAt: number): number {
  return Math.max(0, Date.now() - startedAt) / 1000;
}

export function Stopwatch({ name, startedAt, setStartedAt, isRedo, onTime }: Props): ReactElement {
  const pressedAt = useRef(0);
  const isRunning = startedAt !== undefined;

  function press(): void {
    const now = Date.now();
    if (Math.abs(now - pressedAt.current) < BOUNCE_MS) return;
    pressedAt.current = now;
    if (isRunning) onTime(roundTo(secondsSince(startedAt), 2));
    setStartedAt(isRunning ? undefined : now);
    tick();
  }

  return (
    <Tappable
      label={`${isRunning ? 'Stop' : 'Start'} stopwatch: ${name}`}
      onPress={press}
      style={[styles.button, isRunning && styles.running]}
    >
      <Icon name={isRunning ? 'square' : 'play'} size={18} color="white" />
      <Text variant="heading" color="white" maxFontSizeMultiplier={1.2} style={styles.title}>
        {isRunning ? <Elapsed key={startedAt} startedAt={startedAt} /> : isRedo ? 'Redo' : 'Start'}
      </Text>
    </Tappable>
  );
}

function Elapsed({ startedAt }: { startedAt: number }): string {
  const [seconds, setSeconds] = useState(() => secondsSince(startedAt));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsSince(startedAt)), REDRAW_MS);
    return () => clearInterval(timer);
  }, [startedAt]);
  return measureText({ unit: SECONDS }, seconds, 1);
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
  },
  running: { backgroundColor: colors.orange },
  title: { minWidth: 44, paddingTop: 2 },
});
