import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { webProps } from './web';

interface Props {
  title: string;
  subtitle?: string;
  /** A bib or initials for the round badge. */
  badge?: string;
  /** Fills the badge in place of text. */
  icon?: IconName;
  /** Read-only content at the right, such as a `Pill`. A row that opens defaults to a chevron. */
  trailing?: ReactNode;
  /** Controls at the right, outside the row's own target. */
  actions?: ReactNode;
  onPress?: () => void;
  /** The accessible name, if not the title. */
  label?: string;
  /** What a phone's screen reader says after the name, if more than the subtitle. */
  description?: string;
  /** Marks the row whose detail is open beside the list. */
  selected?: boolean;
  /** For a list that is read on the field, where more rows in sight save scrolling. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Under the subtitle, or along a dense row's lower edge, such as a `ProgressBar`. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  badge,
  icon,
  trailing,
  actions,
  onPress,
  label = title,
  description = subtitle,
  selected,
  isDense,
  style,
  children,
}: Props): ReactElement {
  const id = useId();
  const content = (
    <>
      {!!(badge || icon) && (
        <View id={`${id}badge`}>
          <Badge text={badge} icon={icon} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text id={`${id}subtitle`} variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {!!children && !isDense && <View style={styles.extra}>{children}</View>}
      </View>
      <View id={`${id}trailing`} style={styles.trailing}>
        {trailing ?? (onPress && !actions && <Icon name="chevron-right" color="muted" />)}
      </View>
      {isDense && <View style={styles.edge}>{children}</View>}
    </>
  );

  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      {onPress ? (
        <Tappable
          label={label}
          onPress={onPress}
          accessibilityHint={description}
          accessibilityState={{ selected }}
          {...webProps({
            'aria-current': selected,
            'aria-describedby': `${id}badge ${id}subtitle ${id}trailing`,
          })}
          style={[styles.content, isDense && styles.dense]}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.tint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm + 2,
    borderRadius: radius.md,
  },
  dense: { paddingVertical: 3, paddingLeft: space.xs },
  edge: { position: 'absolute', left: 60, right: 64, bottom: 0, height: 3, overflow: 'hidden' },
  texts: { flex: 1 },
  extra: { marginTop: space.xs },
  trailing: { alignItems: 'flex-end', maxWidth: '40%' },
});
