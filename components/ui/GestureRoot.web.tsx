import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A browser's gestures need no root, which keeps their library out of the first download. */
export function GestureRoot({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.root}>{children}</View>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
