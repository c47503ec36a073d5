import type { MouseEvent } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** Attributes that react-native-web passes to the DOM and React Native has no types for. */
export function webProps(props: object): object | undefined {
  return Platform.OS === 'web' ? props : undefined;
}

/**
 * For a control that is pressed again and again. As on a phone, a press leaves the focus where it
 * is, which spares two redraws. A text field still loses it, so that the keyboard closes.
 */
export const takesNoFocus = webProps({
  onMouseDown(event: MouseEvent): void {
    if (!document.activeElement?.matches('input, textarea')) event.preventDefault();
  },
});

function inBrowser(style: object): Pick<ViewStyle, 'position'> {
  return { ...webProps(style) };
}

/** Styles that change no look, and spare a browser work on a page of a hundred chips. */
export const webSpeed = StyleSheet.create({
  /** Out of view, it is neither laid out, painted nor searched for a touch. */
  skippable: inBrowser({
    contentVisibility: 'auto',
    containIntrinsicHeight: 'auto 70px',
    // Room for a focus ring.
    overflowClipMargin: '4px',
  }),
  /** react-native-web would give it a layer of its own, which every touch and paint has to visit. */
  flat: inBrowser({ position: 'static', zIndex: 'auto' }),
  /** It stays painted while it is transparent, so that showing it costs nothing. */
  keptPainted: inBrowser({ willChange: 'opacity' }),
  /**
   * For a column of views with no gap or flex. A browser measures a flex column's children before
   * it places them, so nested columns multiply the cost of one changed word.
   */
  stacked: inBrowser({ display: 'flow-root' }),
});
