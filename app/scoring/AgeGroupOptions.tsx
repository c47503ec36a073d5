import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Option, OptionGroup } from '@/components/ui/Option';
import { useAnswer } from '@/hooks/useAnswer';
import { setAgeGroup } from './store/place';
import type { ScoringStore } from './store/store';

interface Props {
  scoring: ScoringStore;
  onChange?: () => void;
}

/** A roster in which everyone is of one age group, or of none, has no use for the filter. */
export function useHasAgeGroups(scoring: ScoringStore): boolean {
  return useAnswer(
    scoring,
    ({ ageGroup, ageGroups, roster }) =>
      !!ageGroup || ageGroups.some(({ athletes }) => athletes.length !== roster.length),
  );
}

export function AgeGroupOptions({ scoring, onChange }: Props): ReactElement | null {
  const groups = useAnswer(scoring, (now) => now.ageGroups);
  const chosen = useAnswer(scoring, (now) => now.ageGroup);
  if (!useHasAgeGroups(scoring)) return null;

  function pick(key: string | undefined): void {
    setAgeGroup(scoring, key);
    onChange?.();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <OptionGroup label="Age group">
        <Option title="All ages" checked={!chosen} onPress={() => pick(undefined)} />
        {groups.map(({ key, name }) => (
          <Option key={key} title={name} checked={key === chosen?.key} onPress={() => pick(key)} />
        ))}
      </OptionGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0 },
});
