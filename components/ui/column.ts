import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { widths } from '@/constants/layout';

export const columns = StyleSheet.create({
  readable: { width: '100%', maxWidth: widths.readable, alignSelf: 'center' },
  wide: { width: '100%' },
});

export const ColumnContext = createContext<ViewStyle>(columns.wide);

/** The style that lines up a full-width strip's content with its screen's body on a tablet. */
export function useColumn(): ViewStyle {
  return useContext(ColumnContext);
}
