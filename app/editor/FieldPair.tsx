import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';

/** Two fields side by side, or one above the other on a narrow phone. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  return <View style={pairStyles.pair}>{children}</View>;
}

export const pairStyles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexBasis: 160 },
});
