import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import { useColumn } from './column';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** What the tabs choose between. */
  label: string;
  tabs: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TAB_PADDING = space.md;

export function TabStrip<Value>({ label, tabs, value, onChange }: Props<Value>): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const column = useColumn();
  return (
    <View style={[styles.strip, { paddingLeft: left, paddingRight: right }]}>
      <ScrollView
        horizontal
        style={column}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {tabs.map((tab) => {
            const selected = tab.value === value;
            return (
              <Tappable
                key={String(tab.value)}
                role="tab"
                label={tab.title}
                aria-selected={selected}
                onPress={() => onChange(tab.value)}
                style={styles.tab}
              >
                <Text variant="label" color={selected ? 'white' : 'onInkMuted'} center>
                  {tab.title}
                </Text>
                {selected && <View style={styles.underline} />}
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.ink },
  tabs: { flexDirection: 'row', paddingHorizontal: GUTTER - TAB_PADDING },
  tab: { justifyContent: 'center', paddingHorizontal: TAB_PADDING, paddingVertical: space.sm },
  underline: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 5,
    backgroundColor: colors.orange,
  },
});
