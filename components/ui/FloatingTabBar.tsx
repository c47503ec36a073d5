import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { FLOATING_SHADOW, radius, space, TOUCH_TARGET, widths } from '@/constants/layout';
import { useIsSideways } from '@/hooks/useWindow';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';

interface Props extends BottomTabBarProps {
  /** Each route's icon, by route name. */
  icons: Readonly<Record<string, IconName>>;
  /** The route whose screen has no room to spare, so that a toast lies over this bar. */
  crowdedRoute: string;
}

/** Looks afloat but takes its own room in the layout, so it never covers content. */
// eslint-disable-next-line no-restricted-properties -- `state` is the navigator’s, not a league’s
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  crowdedRoute,
}: Props): ReactElement {
  const isSlim = useIsSideways();
  return (
    <View
      style={[
        styles.dock,
        { paddingBottom: Math.max(insets.bottom, isSlim ? space.xs : space.sm) - space.xs },
      ]}
    >
      <View style={styles.place}>
        <View role="tablist" style={[styles.bar, isSlim && styles.slimBar]}>
          {state.routes.map((route, index) => {
            const selected = index === state.index;
            const title = descriptors[route.key]?.options.title ?? route.name;
            const icon = icons[route.name];

            function open(): void {
              const press = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (!selected && !press.defaultPrevented)
                navigation.navigate(route.name, route.params);
            }

            return (
              <Tappable
                key={route.key}
                // VoiceOver has no trait for a lone tab, and would not say that it can be pressed.
                role={Platform.OS === 'ios' ? 'button' : 'tab'}
                label={title}
                aria-selected={selected}
                onPress={open}
                style={[styles.tab, isSlim && styles.slimTab]}
              >
                {selected && <View style={styles.marker} />}
                {icon && <Icon name={icon} size={22} color={selected ? 'orange' : 'ink'} />}
                <Text
                  variant="caption"
                  color={selected ? 'orangeText' : 'ink'}
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </View>
      {state.routes[state.index]?.name === crowdedRoute && (
        <ToastSlot layer="tabBar" style={styles.overBar} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', backgroundColor: colors.white },
  place: {
    width: '100%',
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  // Over the bar yet in the layout: a toast that is taller than the bar gets room of its own.
  overBar: { width: '100%', marginLeft: '-100%' },
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: widths.dialog,
    minHeight: 60,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.lg,
  },
  slimBar: { minHeight: TOUCH_TARGET },
  slimTab: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
  marker: { position: 'absolute', top: -1, width: 32, height: 3, backgroundColor: colors.orange },
});
