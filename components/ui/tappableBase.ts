import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';

export interface TappableProps extends ViewProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** In a browser, a tap acts as the finger lifts and leaves the focus alone, as on a phone. */
  quick?: boolean;
  children?: ReactNode;
}

export const tappableStyles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.4 },
});
