import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { noteTouch, useGuardedSpot } from '@/hooks/useTouchGuard';

/** The two halves of a double tap land within this many points of each other. */
const SAME_SPOT = 24;

/** Phones take two taps within 300 ms for a double tap. */
const GUARD_MS = 350;

/** A browser aims its click only as the finger lifts, so a cover outlasts a touch that it caught. */
const LINGER_MS = { down: 1000, lifted: 50 };

function onTouch({ nativeEvent }: GestureResponderEvent): boolean {
  noteTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  return false;
}

/** Fills a window, and covers the spot last touched after `guardTouches`. Each overlay has its own. */
export function TouchGuard({ children }: PropsWithChildren): ReactElement {
  return (
    <View onStartShouldSetResponderCapture={onTouch} style={styles.window}>
      {children}
      <SpotCover />
    </View>
  );
}

function SpotCover(): ReactElement | undefined {
  const spot = useGuardedSpot((guard) => guard.spot);
  const place = spot && { ...styles.spot, left: spot.x - SAME_SPOT, top: spot.y - SAME_SPOT };
  return spot && <TouchCover turn={spot} style={place} />;
}

interface CoverProps {
  turn: unknown;
  /** Without one, it covers its parent. */
  style?: ViewStyle;
}

/** An unseen cover that takes touches for a moment, and again at each new `turn`. */
export function TouchCover({ turn, style }: CoverProps): ReactElement | null {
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
      style={style ?? StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  spot: { position: 'absolute', width: 2 * SAME_SPOT, height: 2 * SAME_SPOT },
});
