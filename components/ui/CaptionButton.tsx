import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** The accessible name, if not the title. */
  label?: string;
  fill?: ColorName;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An icon over a word, for a bar that holds several actions. */
export function CaptionButton(props: Props): ReactElement {
  const { icon, title, label = title, fill, style, ...control } = props;
  return (
    <Tappable
      {...control}
      label={label}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={18} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} adjustsFontSizeToFit>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.md },
});
