import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space, widths } from '@/constants/layout';
import { useIsSideways } from '@/hooks/useWindow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: Props): ReactElement {
  const isSideways = useIsSideways();
  return (
    <View style={styles.empty}>
      {icon && !isSideways && (
        <View style={styles.disc}>
          <Icon name={icon} size={32} color="orangeText" />
        </View>
      )}
      <Text role="heading" variant="heading" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center style={styles.message}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: widths.dialog,
    gap: space.xs,
    paddingVertical: space.lg,
  },
  disc: {
    alignSelf: 'center',
    marginBottom: space.md,
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  message: { paddingHorizontal: space.xl },
  actions: { gap: space.sm, marginTop: space.xl },
});
