import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  words: string | undefined;
  style?: StyleProp<TextStyle>;
}

/** A skill's mean. It has its line before it shows, so that the chips below stay put. */
export function Mean({ words, style }: Props): ReactElement {
  return (
    <Text variant="caption" color="muted" numberOfLines={1} aria-hidden={!words} style={style}>
      {words ?? '\u00a0'}
    </Text>
  );
}
