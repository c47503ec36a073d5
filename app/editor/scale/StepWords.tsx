import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Placing } from '@/core/editing/bands';
import { textError } from '@/core/editing/problems';
import { withWords, wordsFor, type ScaleDraft } from '@/core/editing/scaleDraft';
import { scaleValues } from '@/core/skills/scale';

interface Props {
  draft: ScaleDraft;
  placing: Placing;
  onChange: (draft: ScaleDraft) => void;
}

export function StepWords({ draft, placing, onChange }: Props): ReactElement {
  const [isUnfolded, setUnfolded] = useState<boolean>();
  const showsSteps = isUnfolded ?? draft.words.some(({ text }) => text);
  const { scale } = placing;

  function wordField(value: number, endLabel?: string): ReactElement {
    const words = wordsFor(draft, placing, value);
    return (
      <Field
        label={endLabel ?? `Words for ${value}`}
        hideLabel={!endLabel}
        placeholder="Optional"
        value={words}
        error={textError.word(words)}
        onChangeText={(text) => {
          // Emptying the last word must not fold the field away.
          setUnfolded(showsSteps);
          onChange(withWords(draft, placing, value, text));
        }}
        style={styles.field}
      />
    );
  }

  return (
    <View style={styles.words}>
      <View style={styles.line}>
        {wordField(scale.min, 'Low label')}
        {wordField(scale.max, 'High label')}
      </View>
      <LinkButton
        title={showsSteps ? 'Hide the words for each step' : 'Words for each step'}
        icon={showsSteps ? 'chevron-up' : 'chevron-down'}
        onPress={() => setUnfolded(!showsSteps)}
      />
      {showsSteps && (
        <>
          {scaleValues(scale).map((value) => (
            <View key={value} style={styles.line}>
              <Text variant="heading" center aria-hidden style={styles.value}>
                {value}
              </Text>
              {wordField(value)}
            </View>
          ))}
          <Choice
            kind="checkbox"
            title="Words in place of numbers"
            description="Chips show only the word or letter. Averages still use the numbers."
            checked={draft.wordsOnChips}
            onPress={() => onChange({ ...draft, wordsOnChips: !draft.wordsOnChips })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
  value: { minWidth: 36, paddingTop: space.md },
});
