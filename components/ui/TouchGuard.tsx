import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGuardCount } from '@/hooks/useTouchGuard';

/** Phones take two taps within 300 ms for a double tap. */
const GUARD_MS = 350;
/** A browser aims its click only as the finger lifts, so a cover outlasts a touch that it caught. */
const LINGER_MS = { down: 1000, lifted: 50 };

/** Covers a window after `guardTouches`. Mount it last: once in the app, and once in each overlay. */
export function TouchGuard(): ReactElement {
  return <TouchCover turn={useGuardCount()} />;
}

/** An unseen cover that takes its parent's touches for a moment, and again at each new `turn`. */
export function TouchCover({ turn }: { turn: unknown }): ReactElement | null {
  const [endedTurn, setEndedTurn] = useState<unknown>();
  const [finger, setFinger] = useState<keyof typeof LINGER_MS>();

  useEffect(() => {
    const timer = setTimeout(() => setEndedTurn(turn), GUARD_MS);
    return () => clearTimeout(timer);
  }, [turn]);
  useEffect(() => {
    if (!finger) return;
    const timer = setTimeout(() => setFinger(undefined), LINGER_MS[finger]);
    return () => clearTimeout(timer);
  }, [finger]);

  if (endedTurn === turn && !finger) return null;
  return (
    <View
      testID="touch-cover"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setFinger('down')}
      onResponderRelease={() => setFinger('lifted')}
      onResponderTerminate={() => setFinger('lifted')}
      style={StyleSheet.absoluteFill}
    />
  );
}
