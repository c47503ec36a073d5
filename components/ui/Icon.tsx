import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
}
