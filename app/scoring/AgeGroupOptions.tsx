import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Option, OptionGroup } from '@/components/ui/Option';
import type { ScorePad } from './pad/scorePad';
import { usePad } from './pad/usePad';

/** The age-group filter. A roster in which everyone is of one group, or of none, has no use for it. */
export function AgeGroupOptions({ pad }: { pad: ScorePad }): ReactElement | null {
  const groups = usePad(pad, (now) => now.ageGroups());
  const chosen = usePad(pad, (now) => now.ageGroup());
  const everyone = usePad(pad, ({ view }) => view.athletes().length);
  if (!chosen && groups.every(({ athletes }) => athletes.length === everyone)) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <OptionGroup label="Age group">
        <Option title="All ages" checked={!chosen} onPress={() => pad.setAgeGroup(undefined)} />
        {groups.map(({ key, name }) => (
          <Option
            key={key}
            title={name}
            checked={key === chosen?.key}
            onPress={() => pad.setAgeGroup(key)}
          />
        ))}
      </OptionGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 0 } });
