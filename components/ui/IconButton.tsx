import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Use white in a header. */
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, color, ...control }: Props): ReactElement {
  return (
    <Tappable {...control} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
