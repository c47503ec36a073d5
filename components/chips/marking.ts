import type { Ref } from 'react';
import type { View } from 'react-native';
import { colors } from '@/constants/colors';

export interface Choice {
  value: number | undefined;
  /** Keep it the same function, so that a tap redraws two chips and no more. */
  onChoose: (value: number) => void;
  /** Says that `onChoose` will refuse, so that no chip is marked ahead of it. */
  isLocked?: boolean;
}

/** What a row of chips needs to show which one is chosen. */
export interface Marking {
  /** For the view around the chips. */
  ref?: Ref<View>;
  /** The step that React is to draw as chosen. */
  marked?: number;
  choose: (value: number) => void;
}

/** Light against dark, with an outline: it reads in glare, and without colour. */
export const MARKED = {
  chip: { borderColor: colors.ink, backgroundColor: colors.orange },
  numeral: { color: colors.white },
};
