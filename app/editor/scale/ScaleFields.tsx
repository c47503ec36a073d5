import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Option, OptionGroup } from '@/components/ui/Option';
import { space } from '@/constants/layout';
import type { EarlierRatings } from '@/core/editing/bands';
import { isSame } from '@/core/editing/isSame';
import {
  SCALE_PRESETS,
  scaleName,
  scaleOf,
  validScaleOf,
  withPreset,
  withWordPreset,
  WORD_PRESETS,
  type ScaleDraft,
} from '@/core/editing/scaleDraft';
import { isSameScale, scaleErrors } from '@/core/skills/scale';
import { useEditor } from '../editor';
import { OptionField } from '../OptionField';
import { ScaleErrors } from './ScaleErrors';
import { StepWords } from './StepWords';

const STEPS = [1, 0.5].map((value) => ({ value, title: `${value}`, label: `Step ${value}` }));

interface Props {
  draft: ScaleDraft;
  earlierRatings: EarlierRatings;
  onChange: (draft: ScaleDraft) => void;
  /** The owner has taken the offer to type a scale of too many steps as a number. */
  onMeasure: () => void;
  /** The preview, under the steps. */
  children: ReactNode;
}

/** A scale, the tryout's or a skill's own. */
export function ScaleFields(props: Props): ReactElement {
  const { draft, earlierRatings, onChange, onMeasure, children } = props;
  const { offerUndo } = useEditor();
  const scale = validScaleOf(draft);
  const errors = scaleErrors(scaleOf(draft));
  const wordPreset = Object.values(WORD_PRESETS).find((preset) =>
    isSame(withWordPreset(draft, preset), draft),
  );

  function setSteps(steps: Partial<ScaleDraft['steps']>): void {
    onChange({ ...draft, steps: { ...draft.steps, ...steps } });
  }

  function chooseWords(preset: ScaleDraft): void {
    onChange(withWordPreset(draft, preset));
    const hasWords = draft.lowLabel || draft.highLabel || draft.words.some(({ text }) => text);
    if (hasWords && !wordPreset) offerUndo('Your words were replaced', () => onChange(draft));
  }

  const endField = (end: 'min' | 'max', label: string): ReactElement => (
    <Field
      label={label}
      value={draft.steps[end]}
      error={draft.steps[end] ? errors[end] : undefined}
      hideError
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={(text) => setSteps({ [end]: text })}
      style={styles.field}
    />
  );

  return (
    <View style={styles.fields}>
      <OptionGroup label="Presets">
        {SCALE_PRESETS.map((preset) => (
          <Option
            key={scaleName(preset)}
            title={scaleName(preset)}
            checked={!wordPreset && isSameScale(preset, scaleOf(draft))}
            onPress={() => onChange(withPreset(draft, preset))}
          />
        ))}
        {Object.entries(WORD_PRESETS).map(([title, preset]) => (
          <Option
            key={title}
            title={title}
            checked={preset === wordPreset}
            onPress={() => chooseWords(preset)}
          />
        ))}
      </OptionGroup>
      <View style={styles.line}>
        {endField('min', 'Min')}
        {endField('max', 'Max')}
        <OptionField
          label="Step"
          options={STEPS}
          value={draft.steps.step}
          onChange={(step) => setSteps({ step })}
        />
      </View>
      <ScaleErrors draft={draft} onMeasure={onMeasure} />
      {children}
      {scale && <StepWords draft={draft} placing={{ scale, earlierRatings }} onChange={onChange} />}
      <Choice
        kind="checkbox"
        title="Lowest is best"
        checked={draft.lowIsBest}
        onPress={() => onChange({ ...draft, lowIsBest: !draft.lowIsBest })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  line: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
});
