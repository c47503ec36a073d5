import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps a browser's Tab key away from the controls in a view. */
export function useOutOfTabOrder(_view: RefObject<View | null>, _isOut: boolean): void {}
